import type { Department } from '../../domain/department';

/** Cleaning, laundry, paper goods and kitchen consumables. */
export const HOUSEHOLD: Department[] = [
  // Laundry
  {
    categories: ['grocery', 'pharmacy'],
    emoji: '🧺',
    entries: [
      'detergent, laundry, laundry soap, laundry pods, laundry powder, laundry liquid, washing liquid, laundry capsules, laundry sanitizer',
      'fabric conditioner, softener, dryer sheets, scent boosters, scent beads, dryer balls',
      'Tide, Tide Pods, Gain, Persil, Ariel, Downy, Snuggle, Purex, Woolite, Dreft, Lenor, Suavitel, Arm and Hammer',
      "stain remover, OxiClean, Shout, Vanish, Spray 'n Wash",
      'color catcher, colour catcher, spray starch, wrinkle releaser',
      'laundry sheets, detergent sheets, laundry tabs, laundry tablets, laundry gel, washing gel, washing capsules, washing pods, detergent pods, detergent powder, laundry booster, fabric spray, linen spray, static guard, bluing, Unstopables, Bounce sheets, Fels-Naptha, Zote, Daz, Surf Excel, Xtra, Carbona, Calgon, Dylon, Rit dye',
    ],
  },
  // Dishwashing
  {
    categories: ['grocery', 'pharmacy'],
    entries: [
      'dishwasher tablets, dishwasher tabs, dishwasher pods, dishwasher soap, dishwasher salt, dishwashing, dish liquid, dish spray',
      'rinse aid, Jet-Dry',
      "Dawn, Palmolive, Cascade, Fairy Liquid, Ecover, Seventh Generation, Mrs Meyer's",
    ],
  },
  // Cleaning products
  {
    categories: ['grocery', 'hardware'],
    entries: [
      'cleaner, cleaning supplies, cleaning products, cleaning spray, cleaning, all-purpose cleaner, surface spray, kitchen spray, bathroom spray, shower spray',
      'glass cleaner, window cleaner, Windex',
      'toilet cleaner, toilet bowl cleaner, Harpic, Toilet Duck, Domestos',
      'disinfectant, disinfectant spray, disinfecting wipes, disinfectant wipes, cleaning wipes, Clorox wipes, Lysol wipes, Lysol spray',
      'Clorox, Lysol, Pine-Sol, Fabuloso, Mr Clean, Ajax, Comet, Cif, Dettol, Zoflora, Mr Muscle, Formula 409, Scrubbing Bubbles, Soft Scrub, Bar Keepers Friend, Bon Ami, Tilex',
      'oven cleaner, Easy-Off',
      'drain cleaner, drain unblocker, drain opener, clog remover, Drano, Liquid-Plumr',
      'descaler, limescale remover, CLR, Lime-A-Way, Affresh',
      'mold remover, mildew remover, mould remover',
      'furniture polish, wood polish, silver polish, metal polish, Pledge, Brasso, Weiman, Murphy Oil Soap',
      'carpet cleaner, carpet shampoo, floor cleaner, Bona',
      'ammonia, borax, washing soda, soda crystals',
      'air freshener, freshener, room spray, deodorizer, odor eliminator, Febreze, Glade, Air Wick, Poo-Pourri',
      'mothballs',
      'cleaning powder, scouring powder, cleaning paste, cleaning gel, cleaning solution, cleaning tablets, bleach tablets, toilet tablets, toilet gel, toilet blocks, rim block, bleach spray, bleach wipes, surface wipes, floor wipes, glass wipes, furniture wipes, antibacterial wipes, dusting spray, carpet powder, odor remover, odour remover, odor absorber, spot remover, soap scum remover, floor polish, floor wax, leather conditioner, saddle soap, descaling solution',
      "Cillit Bang, Viakal, Astonish, Pink Stuff, Flash spray, Fantastik, Spic and Span, Kaboom, Lestoil, Mop and Glo, Old English, Sprayway, Cerama Bryte, OdoBan, Microban, Folex, Resolve carpet, Nature's Miracle, Scotchgard, Renuzit, Ambi Pur, Little Trees, Lemi Shine, Green Gobbler",
      'plug-in refill, scented oil, reed diffuser, potpourri',
    ],
  },
  // Cleaning equipment
  {
    categories: ['grocery', 'hardware'],
    entries: [
      '🧽 scourers, scouring pads, scrubbers, Brillo, Scotch-Brite, Scrub Daddy, Magic Eraser',
      'scrub brush, dish brush, toilet brush, bottle brush',
      '🧹 broom, dustpan, dustpan and brush',
      'mop, mop head, mop pads, mop refills, Swiffer, O-Cedar, Libman, Vileda',
      'duster, microfiber cloths, microfibre cloths, cleaning cloths, dishcloths, J cloths',
      '🧤 rubber gloves, dish gloves, cleaning gloves, Marigolds',
      'spray bottle',
      'clothespins, clothes pegs',
      'Hefty, Glad, recycling bags, compost bags, compostable bags, rubbish bags, can liners, refuse sacks',
      'water filter, Brita, Brita filter, ZeroWater',
      'mason jars, canning jars, canning lids, Kilner jars',
      'matches, lighter, lighter fluid, firelighters, fire starters',
      'charcoal, briquettes, Kingsford',
      'firewood, fire logs, kindling, Duraflame',
      'cleaning brush, scrubbing brush, washing up brush, dish wand, toilet wand, scrub pads, cleaning pads, SOS pads, Swiffer pads, Swiffer refills, WetJet, dusting cloths, cloths, wet cloths, Spontex, household gloves, washing up gloves, kitchen gloves',
      'kitchen bags, drawstring bags, trash liners, waste bags, caddy liners, black bags',
    ],
  },
  // Disposables and food storage
  {
    categories: ['grocery'],
    entries: [
      '🧻 Charmin, Cottonelle, Angel Soft, Quilted Northern, Andrex, Bounty, Brawny, Viva, kitchen paper',
      'Ziploc, Ziploc bags, ziplock, ziplock bags, zip bags, sandwich bags, freezer bags, snack bags, food bags, storage bags, baggies, oven bags, lunch bags, paper bags, plastic bags, grocery bags, reusable bags',
      'parchment, parchment paper, baking paper, wax paper, greaseproof paper, freezer paper, butcher paper',
      "cling wrap, food wrap, Reynolds Wrap, Press'n Seal",
      'paper plates, plastic plates, disposable plates, paper bowls, Dixie, Chinet',
      'paper cups, plastic cups, disposable cups, Solo cups, coffee cups',
      'plastic forks, plastic spoons, plastic knives, plastic cutlery, plastic utensils, chopsticks',
      'straws, stirrers',
      'toothpicks, cocktail sticks, skewers',
      'cupcake liners, muffin liners, baking cups, cake cases, piping bags, doilies',
      'foil pans, aluminum pans, foil trays, slow cooker liners',
      'food containers, food storage, Tupperware',
      "cheesecloth, kitchen twine, butcher's twine",
      '🕯️ birthday candles, cake topper',
      'can opener, tin opener, bottle opener, corkscrew, peeler',
      'ice cube tray',
      'SodaStream',
      'paper products, paper goods, tissue box, Scott towels, Puffs tissues, Scotties, Cushelle',
      'baking liners, air fryer liners, parchment sheets, foil sheets, deli paper, beeswax wraps, vacuum seal bags, FoodSaver, produce bags, bread bags, treat bags, ice bags, tea filters, bag clips, chip clips',
      'disposable bowls, plastic bowls, foam plates, foam cups, party cups, portion cups, disposable cutlery, takeout containers, deli containers, meal prep containers, GladWare, pie tins, lollipop sticks, popsicle sticks',
      'garbage liners, oven liners, cake boards, roasting bags, steamer bags',
    ],
  },
  // General merchandise
  {
    categories: ['grocery', 'pharmacy'],
    entries: [
      '🕯️ candles, tea lights, wax melts, incense',
      'lint roller',
      '👞 shoe polish',
      "greeting card, birthday card, thank you cards, Christmas cards, sympathy card, anniversary card, wedding card, get well card, Mother's Day card, Father's Day card, Valentine's card, Hallmark",
      '🎁 gift card',
      '🎁 wrapping paper, gift wrap, gift bags, tissue paper',
      '🎈 balloons, streamers, party supplies',
      'magazine',
      'Scotch tape, Sellotape, sticky tape',
      '🖊️ pens, ballpoint, biro, Sharpie, highlighters, markers',
      '✏️ pencils',
      'sticky notes, Post-it notes, index cards, notepad',
      'rubber bands, elastic bands, paper clips',
      "glue stick, school glue, Elmer's",
    ],
  },
  {
    categories: ['grocery', 'hardware', 'pharmacy'],
    emoji: '🔋',
    entries: [
      'AA batteries, AAA batteries, 9V battery, button cell, coin cell, CR2032, LR44',
      'Duracell, Energizer, Rayovac',
    ],
  },
  // Kitchen utensils
  {
    categories: ['grocery'],
    entries: [
      'cake pan',
      'loaf pan',
      'pie dish',
      'muffin pan',
      'potato peeler',
      'basting brush',
      'meat thermometer',
      'oven thermometer',
      'tea strainer',
      'tea infuser',
      'wooden spoon',
      'egg timer',
      'kitchen timer',
      'ice lolly molds',
      'dish towels',
      'dish drainer',
      'sink strainer',
      'jar opener',
      'bottle stopper',
    ],
  },
  // Bins
  {
    categories: ['grocery', 'hardware'],
    entries: ['rubbish bin, pedal bin'],
  },
  {
    categories: ['grocery', 'hardware'],
    entries: ['409, 409 cleaner', '20 Mule Team'],
  },
  // Barbecue fuel and pests
  {
    categories: ['grocery', 'hardware'],
    entries: ['mouse problem'],
  },
];
