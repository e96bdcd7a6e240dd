import type { Department } from '../../domain/department';

/** Savoury snacks, cookies and confectionery. */
export const SNACKS: Department[] = [
  // Savoury snacks
  {
    categories: ['grocery'],
    entries: [
      'potato chips, tortilla chips, salt and vinegar chips, salt and vinegar crisps, sour cream and onion chips, cheese and onion crisps',
      "Doritos, Lay's, Pringles, Cheetos, Fritos, Ruffles, Tostitos, Takis, Funyuns, SunChips, Walkers crisps, Wotsits, Quavers, Utz, PopCorners",
      "🥨 pretzels, Snyder's",
      'Ritz, saltines, Triscuits, Wheat Thins, Cheez-It, Goldfish',
      'rice cakes, oatcakes, crispbread, Ryvita, rusks',
      "cheese puffs, veggie straws, Pirate's Booty",
      'pork rinds, chicharrones, pork scratchings',
      'snack mix, Chex Mix, Bombay mix',
      '🍿 kernels, SkinnyPop, Smartfood, Orville Redenbacher',
      'granola bars, cereal bars, snack bars, energy bars, breakfast bars, fruit bars, nut bars, fig bars',
      'Clif Bar, Kind bars, Larabar, RXBAR, Nature Valley, Nutri-Grain, belVita',
      'fruit snacks, Fruit Roll-Ups, fruit leather, Gushers',
      "Cape Cod chips, Miss Vickie's, Popchips, Bugles, Gardetto's, Munchies, Corn Nuts, Cracker Jack, Hippeas, Harvest Snaps, Bamba, Rold Gold, Pop Secret, Act II, Butterkist, Boomchickapop",
      "Hula Hoops crisps, Monster Munch, McCoy's, Tyrrells, Twiglets, Mini Cheddars, Pom-Bear, Nik Naks",
      "Town House crackers, Carr's, Wasa, Melba toast, Nut Thins, Simple Mills",
      'Blue Diamond, Wonderful Pistachios, mixed nuts, nut mix, party mix, pub mix, sesame sticks, pretzel sticks, pretzel rods, cheese straws, cheese curls, cheese twists, nibbles',
      'oat bars, muesli bars, peanut bars, almond bars, coconut bars, chewy bars, brownie bars, cookie bars, lemon bars, Luna bars, Nakd, Rice Krispies Treats, GoMacro, MadeGood',
    ],
  },
  // Cookies
  {
    categories: ['grocery'],
    emoji: '🍪',
    entries: [
      'Oreos, Chips Ahoy, Nutter Butter, Fig Newtons, Keebler, Nabisco',
      'graham crackers, Teddy Grahams',
      "digestives, Hobnobs, Jaffa Cakes, custard creams, Jammie Dodgers, McVitie's, Tim Tams",
      'shortbread, gingerbread, gingersnaps, snickerdoodles',
      'wafers, stroopwafels, Pocky',
      'biscotti, amaretti, ladyfingers',
      "Milano, Famous Amos, Nilla, Lorna Doone, Rich Tea, bourbon creams, Garibaldi, Tunnock's, Wagon Wheels, Penguin bars, Loacker, Leibniz, Bahlsen, Hello Panda, florentines, s'mores",
    ],
  },
  // Confectionery
  {
    categories: ['grocery'],
    emoji: '🍬',
    entries: [
      'caramels, toffee, fudge, butterscotch, nougat, taffy, brittle',
      'licorice, liquorice, Twizzlers, Red Vines',
      'gummy bears, gummy worms, jelly beans, Haribo, Jelly Belly, wine gums, Swedish Fish, Sour Patch Kids',
      '🍭 lollipops, lollies, Chupa Chups, Dum Dums',
      "Skittles, Starburst, Jolly Rancher, Nerds, Airheads, Life Savers, Smarties, Werther's, Tootsie Roll, Mike and Ike",
      'candy canes, Peeps, Turkish delight',
      '🍫 chocolate bar, candy bar, truffles, pralines, bonbons',
      "🍫 Hershey's, Reese's, Snickers, Twix, Kit Kat, M&M's, Milky Way, Mars bar, Butterfinger, Almond Joy, Maltesers",
      '🍫 Cadbury, Lindt, Lindor, Ghirardelli, Godiva, Toblerone, Ferrero Rocher, Kinder, Milka, Nestlé, Quality Street',
      'confectionery, candy corn, cotton candy, candyfloss, jawbreakers, gobstoppers, gumdrops, gumballs, lemon drops, pear drops, humbugs, jelly babies, fruit pastilles, fruit chews, dolly mixture, allsorts, turrón, peanut butter cups, chocolate buttons, chocolate coins, Easter eggs',
      "Hi-Chew, Trolli, Warheads, Pop Rocks, Ring Pop, Pez, Laffy Taffy, SweeTarts, Hot Tamales, Mamba, Maoam, Rowntree's, Percy Pig, Hubba Bubba",
      "🍫 3 Musketeers, Baby Ruth, PayDay bar, Milk Duds, Whoppers, Rolo, Junior Mints, Raisinets, Hershey's Kisses, Russell Stover, Ritter Sport, Tony's Chocolonely, Green and Black's, Dairy Milk, Crunchie, Wispa, Yorkie, After Eight, Thorntons, Dove chocolate, Galaxy chocolate",
      'peach rings, gummy rings, candy necklace, fruit basket, pineapple rings, apple rings, calamari rings',
      'peppermint bark, almond bark, chocolate bark, chocolate rocks',
    ],
  },
  {
    categories: ['grocery', 'pharmacy'],
    emoji: '🍬',
    entries: [
      'candy, sweets',
      "gum, chewing gum, bubble gum, Trident, Wrigley's",
      'breath mints, Tic Tacs, Altoids, Mentos',
    ],
  },
  // Wafers
  {
    categories: ['grocery'],
    entries: ['pappadums'],
  },
];
