import type { Department } from '../../domain/department';

/** Toys, sports, books, music and crafts, which no store category sells. */
export const LEISURE: Department[] = [
  // Toys and games
  {
    categories: ['other'],
    entries: [
      '🧸 toys, teddy bear, teddy, stuffed animals, plush, plushie, Squishmallows',
      'dolls, dollhouse, Barbie, action figure, figure, Funko, puppet',
      'Lego, Duplo, building blocks, toy blocks, wooden blocks, building set, magnetic tiles, Playmobil, playset',
      'toy car, Hot Wheels, RC car, train set, model train, model kit, toy truck, diecast, robot, dinosaur',
      "🧩 puzzle, jigsaw puzzle, Rubik's cube",
      '🎲 games, board games, chess, chess board, checkers, backgammon, dominoes, dice, mahjong, Monopoly, Scrabble, Jenga, Uno',
      'playing cards, trading cards, flash cards, tarot cards, poker chips, Pokémon',
      'Play-Doh, play dough, slime, Silly Putty, kinetic sand, modeling clay',
      'Nerf, water gun, water pistol, toy gun, blaster',
      'kite, yo-yo, frisbee, boomerang, hula hoop, jump rope, skipping rope, pogo stick, fidget spinner, spinning top',
      'rattle, rocking horse, play mat, play kitchen, play food, playhouse, swing, swing set, sandbox, trampoline, ball pit, pool float, pool noodles, piñata',
      'Fisher-Price, Hasbro, Mattel, Melissa and Doug, VTech, Disney, Marvel, Star Wars',
      "toy train, toy boat, toy plane, toy soldiers, toy kitchen, toy tools, toy drill, toy phone, toy food, bath toys, rubber duck, rubber ducky, stacking rings, stacking cups, shape sorter, activity cube, activity gym, baby gym, crib mobile, jack in the box, pull toy, ride-on, Power Wheels, wagon, balance bike, go kart, race track, train track, slot car, model car, model airplane, airplane, helicopter, spaceship, fire truck, dump truck, monster truck, truck, Matchbox, Tonka, Brio, K'Nex, Meccano, Lincoln Logs, Magna-Tiles, Mega Bloks, marble run, minifigure, miniatures, Warhammer, Beyblade, Bakugan, Tamagotchi, Furby, Hatchimals, Shopkins, LOL Surprise, My Little Pony, Polly Pocket, Calico Critters, Sylvanian Families, American Girl, Beanie Babies, Jellycat, Care Bears, Paw Patrol, Peppa Pig, Bluey, Hello Kitty, Harry Potter, Spider-Man, Batman, Mr Potato Head, unicorn, bear, lightsaber, sword, magic wand, magic kit, science kit, chemistry set, kaleidoscope, Slinky, Etch A Sketch, Spirograph, Lite-Brite, pop it, fidget, stress ball, squishy, pinwheel, bubble wand, bubble machine, sidewalk chalk, water balloons, Super Soaker, slingshot, bounce house, bouncy castle, climbing frame, jungle gym, seesaw, play tent, teepee, water slide, Slip 'N Slide, paddling pool, kiddie pool, water table, Little Tikes, Step2, LeapFrog, Crayola",
      'card game, deck of cards, chess set, chess pieces, cribbage, bingo, Catan, Cluedo, Yahtzee, Connect 4, Battleship, Twister, Pictionary, Trivial Pursuit, Candy Land, Dungeons and Dragons, Magic the Gathering, Pokémon cards, baseball cards, booster pack, card sleeves, sudoku, crossword, brain teaser, foosball, air hockey, pinball, cornhole, croquet, bocce, ring toss',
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
      'skateboard, skates, roller skates, rollerblades',
      'skis, ski poles, snowboard, sled, snowshoes, ski goggles',
      'surfboard, paddle board, kayak, canoe, snorkel, swim goggles, swimming goggles, fins, life jacket',
      'dumbbells, kettlebell, barbell, weights, weight plates, resistance bands, pull up bar, foam roller, yoga mat, yoga block, exercise mat',
      'treadmill, elliptical, rowing machine',
      '⛺ tent, sleeping bag, sleeping pad, camping, cooler, compass, trekking poles',
      '🎣 fishing rod, fishing pole, fishing reel, fishing line, fish hooks, lures, tackle box',
      'darts, dartboard, pool cue, pool table, archery, trophy, medal',
      'sports, sporting goods, cricket, hockey, soccer, bowling, billiards, snooker, boxing, karate, yoga, pilates, fitness, gym, skiing, cycling, hiking, hunting, fishing',
      "basketball hoop, backboard, goal post, batting tee, batting gloves, goalkeeper gloves, catcher's mitt, mitt, elbow pads, wrist guards, chest protector, hand wraps, sweatband, wristband, golf driver, golf cart, golf tees, cue, racket grip, ski wax, ski bindings, surf wax, longboard, wakeboard, bodyboard, boogie board, balance board, flippers, scuba, diving mask, snorkel mask, kickboard, armbands, oars, raft, dinghy, boat, buoy",
      'weight bench, squat rack, power rack, ab roller, ab wheel, medicine ball, gym mat, chin up bar, curl bar, stepper, Peloton, pedometer, stopwatch',
      'bike lock, bike light, bike seat, bike bell, kickstand, panniers, derailleur, training wheels, unicycle, camp stove, camping stove, camp bed, tent pegs, tent stakes, bivy, canteen, hydration pack, CamelBak, Coleman, crampons, climbing rope, climbing harness, chalk bag, reel, tackle, bobbers, sinkers, fly rod, spinning rod, crossbow, arrows, quiver, airsoft, paintball',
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
      'storybook, audiobook, hardback, memoir, biography, encyclopedia, thesaurus, anthology, guidebook, yearbook, poetry, map, coloring book, sketch pad, drawing pad, legal pad, writing pad, ink pad, stamp pad, construction paper, cardstock, copy paper, graph paper, poster board, cork board, bulletin board, chalkboard, dry erase board, hole punch, pencil sharpener, fountain pen, file folders, business cards, school supplies, office supplies',
      'bass guitar, guitar strap, guitar pedal, guitar amp, mandolin, fiddle, harp, accordion, trombone, tuba, oboe, bassoon, French horn, bagpipes, kazoo, ocarina, kalimba, tambourine, maracas, bongos, cajón, snare, metronome, music stand, mouthpiece, rosin, LP, soundtrack, box set',
      'knitting, crochet, sewing, quilting, cross stitch, needlepoint, bobbins, thimble, pin cushion, seam ripper, sewing pattern, sewing kit, elastic, interfacing, fat quarters, felt, tulle, sequins, rhinestones, pom poms, googly eyes, pipe cleaners, washi tape, polymer clay, pottery, loom, gouache, pastels, oil paints, paint by numbers, diamond painting, Mod Podge, calligraphy, art supplies, craft supplies, crafts',
    ],
  },
  // Services that contain a store term
  {
    categories: ['other'],
    entries: [
      'dry cleaning, dry cleaner, haircut, hair appointment, oil change, gas station, gasoline, petrol, email, voicemail, blog post, library',
    ],
  },
  // Chores
  {
    categories: ['other'],
    entries: [
      'do laundry',
      'fold laundry',
      'wash clothes',
      'wash dishes',
      'wash car',
      'water plants',
      'water garden',
      'water lawn',
      'feed cat',
      'feed dog',
      'walk dog',
      'take out trash',
      'make bed',
      'change sheets',
      'homework',
      'workout',
      'meeting',
      'appointment',
      'dentist',
      'hairdresser',
      'vet',
    ],
  },
];
