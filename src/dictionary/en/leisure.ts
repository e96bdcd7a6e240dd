import type { Department } from '../../domain/department';

/** Toys, sports, books, music and crafts, which no store category sells. */
export const LEISURE: Department[] = [
  // Toys and games
  {
    categories: ['other'],
    entries: [
      '🧸 toys, teddy bear, teddy, stuffed animals, plush, plushie, Squishmallows',
      'dolls, dollhouse, doll house, Barbie, action figure, figure, Funko, puppet',
      'Lego, Duplo, building blocks, toy blocks, wooden blocks, building set, magnetic tiles, Playmobil, playset, play set',
      'toy car, Hot Wheels, RC car, train set, model train, model kit, toy truck, diecast, robot, dinosaur',
      "🧩 puzzle, jigsaw puzzle, Rubik's cube",
      '🎲 games, board games, chess, chess board, checkers, backgammon, dominoes, dice, mahjong, Monopoly, Scrabble, Jenga, Uno',
      'playing cards, trading cards, flash cards, tarot cards, poker chips, Pokémon',
      'Play-Doh, play dough, playdough, slime, Silly Putty, kinetic sand, modeling clay',
      'Nerf, water gun, water pistol, toy gun, blaster',
      'kite, yo-yo, frisbee, boomerang, hula hoop, jump rope, skipping rope, pogo stick, fidget spinner, spinning top',
      'rattle, rocking horse, play mat, play kitchen, play food, playhouse, swing, swing set, sandbox, trampoline, ball pit, pool float, pool noodles, piñata',
      'Fisher-Price, Hasbro, Mattel, Melissa and Doug, VTech, Disney, Marvel, Star Wars',
    ],
  },
  // Sports and outdoors
  {
    categories: ['other'],
    entries: [
      '⚽ ball, soccer ball, football, basketball, baseball, softball, volleyball, rugby, tennis balls, golf balls',
      'bat, racket, racquet, paddle, hockey stick, puck, shuttlecock, pickleball, badminton, tennis, ping pong, lacrosse',
      'golf, golf clubs, golf bag, golf glove, putter',
      'baseball glove, boxing gloves, punching bag, shin guards, shoulder pads, helmet, whistle, goal, net',
      '🚲 bike, bicycle, tricycle, scooter, saddle, pedals, handlebars, hoverboard',
      'skateboard, skates, roller skates, rollerblades, roller blades',
      'skis, ski poles, snowboard, sled, snowshoes, ski goggles',
      'surfboard, paddle board, kayak, canoe, snorkel, swim goggles, swimming goggles, fins, life jacket',
      'dumbbells, kettlebell, barbell, weights, weight plates, resistance bands, pull up bar, foam roller, yoga mat, yoga block, exercise mat',
      'treadmill, elliptical, rowing machine',
      '⛺ tent, sleeping bag, sleeping pad, camping, cooler, compass, trekking poles',
      '🎣 fishing rod, fishing pole, fishing reel, fishing line, fish hooks, lures, tackle box',
      'darts, dartboard, dart board, pool cue, pool table, archery, trophy, medal',
    ],
  },
  // Books, music and crafts
  {
    categories: ['other'],
    entries: [
      '📚 books, novel, paperback, hardcover, textbook, cookbook, workbook, dictionary, atlas, bible, comics, manga, bookmark',
      'notebook, journal, diary, planner, calendar, binder, folders, clipboard, whiteboard, pencil case, eraser, stationery, printer paper',
      'DVD, Blu-ray, CD, album, vinyl record, records, cassette, movie',
      '🎸 guitar, guitar strings, guitar picks, ukulele, banjo, violin, cello, capo',
      '🎹 piano, synthesizer, drums, drum kit, cymbals, trumpet, saxophone, flute, clarinet, harmonica, xylophone, sheet music',
      '🧶 yarn, wool, knitting needles, crochet hook, fabric, thread, embroidery, embroidery floss, sewing machine, sewing needles, zipper, buttons, ribbon, beads',
      'crayons, colored pencils, watercolors, acrylic paint, finger paint, easel, sketchbook, scrapbook, stickers, glitter, rubber stamp, origami, craft kit, Cricut',
      'gifts, birthday present, tickets',
      'leash, collar, aquarium, fish tank, cat tree, scratching post, dog bed, dog crate, birdcage',
    ],
  },
];
