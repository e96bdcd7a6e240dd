import type { Department } from '../../domain/department';

/** Furniture, home textiles, decor and kitchenware, which no store category sells. */
export const FURNITURE: Department[] = [
  // Furniture
  {
    categories: ['other'],
    entries: [
      'furniture, IKEA',
      '🛋️ sofa, couch, loveseat, sectional, settee, futon, chaise, sleeper sofa',
      '🪑 chair, armchair, recliner, rocking chair, office chair, lounger, bean bag, seat',
      'stool, barstool, bench, ottoman, footstool, pouf, footrest',
      'table, coffee table, dining table, dining set, side table, console, kitchen island, bar cart',
      'desk, standing desk, workstation, filing cabinet, file cabinet',
      '🛏️ bed, bed frame, bunk bed, daybed, headboard, footboard, box spring, bedroom set',
      'mattress, mattress topper, mattress pad, mattress protector, air mattress',
      'nightstand, dresser, chest, chest of drawers, drawers, wardrobe, armoire, dressing table',
      'bookcase, bookshelf, sideboard, buffet, credenza, hutch, china cabinet, display cabinet, TV stand, TV cabinet, TV unit, entertainment center',
      'coat rack, hall tree, wine rack, magazine rack, room divider',
      'hammock',
      'crib, cot, bassinet, cradle, high chair, playpen, changing pad',
      'stroller, pram, pushchair, buggy, car seat, booster seat, baby carrier, baby walker, bouncer',
      "davenport, divan, chesterfield, wingback, papasan, glider, rocker, hassock, banquette, seating, dinette, table set, chair set, furniture set, living room set, bedside table, bedside cabinet, trundle, Murphy bed, bedstead, bed base, bed slats, platform bed, chifforobe, tallboy, bureau, étagère, curio, curio cabinet, accent cabinet, bar cabinet, shoe cabinet, media cabinet, media console, console table, baker's rack, clothes rack, garment rack, coat stand, umbrella stand, cube organizer, storage cube, toy box, toy chest, hope chest, folding screen, lectern, podium, cubicle, chair mat, desk mat, desk pad, desk organizer, changing table, Moses basket, travel cot, Pack 'n Play, playard, baby swing, baby gate, baby monitor, potty, La-Z-Boy, Wayfair",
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
      'sheet set, comforter set, quilt set, duvet set, duvet insert, bed skirt, eiderdown, afghan, weighted blanket, throw pillow, bolster, pillow insert, pillow cover, pillow protector, couch cover, chair cover, seat cover, table cover, table runner, table mat, cloth napkins, beach towel, hand towel, face cloth, bath sheet, rug pad, sheepskin, wall hanging, wall decal, wall clock, canvas print, portrait, collage, shadow box, plaque, globe, centerpiece, candelabrum, dream catcher, macramé, knick knacks, trinket, keepsake, souvenir, music box, hourglass, artificial flowers, artificial plant, silk flowers, baubles, tinsel, Christmas stocking, nativity, menorah, bunting, banner, ashtray',
    ],
  },
  // Kitchenware
  {
    categories: ['other'],
    entries: [
      'cookware, bakeware, frying pan, saucepan, skillet, wok, Dutch oven, stockpot, pan, baking sheet, baking dish, cookie sheet, cake tin, muffin tin',
      'dishes, dinnerware, plates, bowls, platter, mugs, teapot, teacup, pitcher, carafe, wine glasses, glassware, tumbler',
      "cutlery, flatware, silverware, forks, spoons, chef's knife, steak knives, knife block",
      'spatula, whisk, ladle, tongs, colander, grater, rolling pin, cutting board, chopping board, measuring cups, cookie cutter, oven mitt, garlic press, salad spinner',
      'water bottle, thermos, flask, lunch box',
      'blender, toaster, kettle, coffee maker, coffee machine, espresso machine, coffee grinder, French press, air fryer, food processor, stand mixer, hand mixer, juicer, slow cooker, rice cooker, pressure cooker, Instant Pot, Crock-Pot, waffle maker, toaster oven',
      'tableware, crockery, drinkware, stemware, serveware, utensils, serving tray, tray, saucer, ramekins, tureen, gravy boat, butter dish, cake stand, egg cups, tea set, decanter, goblet, champagne flutes, shot glasses, pint glasses, cocktail shaker, travel mug, Stanley cup, Hydro Flask, Yeti, bento box, cookie jar, canister, bread box, bread bin, spice rack, dish rack, drying rack, salt shaker, pepper mill, trivet, pot holder, casserole dish, roasting tin, loaf tin, springform, baking tray, baking mat, cooling rack, pizza stone, pizza cutter, cake mold, sieve, sifter, zester, masher, mandoline, mortar and pestle, nutcracker, cleaver, paring knife, bread knife, kitchen knife, kitchen scale, food scale, measuring spoons, ice cream scoop, cooking pot, moka pot, percolator, AeroPress, Keurig, milk frother, frother, mixer, bread maker, bread machine, ice cream maker, popcorn maker, panini press, deep fryer, fryer, steamer, dehydrator, sous vide, hot plate, Vitamix, NutriBullet, KitchenAid, Cuisinart, Le Creuset, Pyrex, Tefal',
    ],
  },
];
