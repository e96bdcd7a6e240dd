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
      "Ritz, saltines, Triscuits, Wheat Thins, Cheez-It, Goldfish, Jacob's",
      'rice cakes, oatcakes, crispbread, Ryvita, rusks',
      "cheese puffs, veggie straws, Pirate's Booty",
      'pork rinds, chicharrones, pork scratchings',
      'snack mix, Chex Mix, Bombay mix',
      '🍿 kernels, SkinnyPop, Smartfood, Orville Redenbacher',
      'granola bars, cereal bars, snack bars, energy bars, breakfast bars, fruit bars, nut bars, fig bars',
      'Clif Bar, Kind bars, Larabar, RXBAR, Nature Valley, Nutri-Grain, belVita',
      'fruit snacks, Fruit Roll-Ups, fruit leather, Gushers',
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
      "🍫 Hershey's, Reese's, Snickers, Twix, Kit Kat, KitKat, M&M's, Milky Way, Mars bar, Butterfinger, Almond Joy, Maltesers",
      '🍫 Cadbury, Lindt, Lindor, Ghirardelli, Godiva, Toblerone, Ferrero Rocher, Kinder, Milka, Nestlé, Quality Street',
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
];
