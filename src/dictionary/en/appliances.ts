import type { Department } from '../../domain/department';

/** Major appliances and car care. */
export const APPLIANCES: Department[] = [
  // Major appliances
  {
    categories: ['hardware'],
    entries: [
      'appliances',
      'refrigerator, fridge, freezer, ice maker, wine cooler, wine fridge, beverage cooler',
      'washing machine, dryer, tumble dryer, washer and dryer',
      'dishwasher',
      'oven, stove, range, cooker, cooktop, hob, drip pans',
      'range hood, cooker hood, hood',
      'microwave',
      'vacuum, vacuum cleaner, Hoover, vacuum bags, steam cleaner, Dyson, Bissell, Roomba',
      'Whirlpool, Maytag, Frigidaire, Kenmore, GE, Amana, Electrolux, Hotpoint, Miele',
    ],
  },
  // Car care
  {
    categories: ['hardware'],
    emoji: '🚗',
    entries: [
      'motor oil, engine oil, synthetic oil, gear oil, car oil, 5W-30, 10W-30, 0W-20, Castrol, Mobil 1, Pennzoil, Valvoline',
      'oil filter, fuel filter, cabin filter',
      'antifreeze, coolant',
      'washer fluid, wiper fluid, screenwash, brake fluid, transmission fluid, steering fluid, starting fluid, fluid',
      'wiper blades, windshield wipers, wipers',
      "car wash, car wax, car shampoo, car polish, tire shine, chamois, Armor All, Turtle Wax, Meguiar's, Rain-X, brake cleaner, carburetor cleaner",
      'jumper cables, jump leads, jump starter, car battery',
      'tires, tyres, inner tube, tire gauge, tire repair, Fix-a-Flat',
      'car jack, floor jack, bottle jack, jack stands, wheel chocks, creeper',
      'trailer, hitch, tow strap',
      'gas can, fuel can, jerry can, fuel stabilizer, Sta-Bil, Sea Foam',
      'spark plugs, carburetor, V-belt, drive belt',
      'ice scraper, snow brush, de-icer, deicer',
    ],
  },
];
