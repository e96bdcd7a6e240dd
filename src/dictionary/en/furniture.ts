import type { Department } from '../../domain/department';

/** Furniture, home textiles, decor and kitchenware, which no store category sells. */
export const FURNITURE: Department[] = [
  // Furniture
  {
    categories: ['other'],
    entries: [
      'furniture, IKEA',
      '🛋️ sofa, couch, loveseat, sectional, settee, futon, chaise, sleeper sofa',
      '🪑 chair, armchair, recliner, rocking chair, office chair, lounger, bean bag, beanbag, seat',
      'stool, barstool, bench, ottoman, footstool, pouf, footrest',
      'table, coffee table, dining table, dining set, side table, console, kitchen island, bar cart',
      'desk, standing desk, workstation, filing cabinet, file cabinet',
      '🛏️ bed, bed frame, bunk bed, daybed, headboard, footboard, box spring, bedroom set',
      'mattress, mattress topper, mattress pad, mattress protector, air mattress',
      'nightstand, night stand, dresser, chest, chest of drawers, drawers, wardrobe, armoire, dressing table',
      'bookcase, bookshelf, bookshelves, sideboard, buffet, credenza, hutch, china cabinet, display cabinet, TV stand, TV cabinet, TV unit, entertainment center',
      'coat rack, hall tree, wine rack, magazine rack, room divider',
      'hammock',
      'crib, cot, bassinet, cradle, high chair, highchair, playpen, changing pad',
      'stroller, pram, pushchair, buggy, car seat, booster seat, baby carrier, baby walker, bouncer',
    ],
  },
  // Textiles and decor
  {
    categories: ['other'],
    entries: [
      'bedding, sheets, bed sheets, fitted sheet, linens, pillowcases, shams',
      'duvet, duvet cover, comforter, quilt, bedspread, coverlet',
      'blanket, throw, swaddle',
      'pillow, cushion, cushion cover, slipcover, sofa cover, chair pad',
      'towels, bath towel, tea towel, washcloth, bath mat',
      'curtains, drapes',
      'rug, area rug, runner, tapestry',
      'tablecloth, placemats, coasters, napkin rings',
      'mirror',
      '🖼️ picture frame, photo frame, frame, poster, wall art, artwork, art print, canvas, oil painting, photo album',
      'clock, alarm clock',
      'vase, figurine, statue, sculpture, ornaments, decor, decorations, snow globe, bookends, candle holder, candlestick',
      'floor lamp, table lamp, desk lamp, bedside lamp, lava lamp',
      'basket, hamper, laundry basket, clothes hangers, coat hangers, ironing board, steam iron, clothes iron, garment steamer',
      'piggy bank',
    ],
  },
  // Kitchenware
  {
    categories: ['other'],
    entries: [
      'cookware, bakeware, pots and pans, frying pan, saucepan, skillet, wok, Dutch oven, stockpot, stock pot, pan, baking sheet, baking dish, cookie sheet, cake tin, muffin tin',
      'dishes, dinnerware, plates, bowls, platter, mugs, teapot, teacup, pitcher, carafe, wine glasses, glassware, tumbler',
      "cutlery, flatware, silverware, forks, spoons, chef's knife, steak knives, knife block",
      'spatula, whisk, ladle, tongs, colander, grater, rolling pin, cutting board, chopping board, measuring cups, cookie cutter, oven mitt, garlic press, salad spinner',
      'water bottle, thermos, flask, lunch box, lunchbox',
      'blender, toaster, kettle, coffee maker, coffee machine, espresso machine, coffee grinder, French press, air fryer, food processor, stand mixer, hand mixer, juicer, slow cooker, rice cooker, pressure cooker, Instant Pot, Crock-Pot, waffle maker, toaster oven',
    ],
  },
];
