import type { Department } from '../../domain/department';

/** Major appliances and car care. */
export const APPLIANCES: Department[] = [
  // Major appliances
  {
    categories: ['hardware'],
    entries: [
      'appliances',
      'refrigerator, fridge, freezer, ice maker, wine cooler, wine fridge, beverage cooler',
      'washing machine, dryer, tumble dryer',
      'dishwasher',
      'oven, stove, range, cooker, cooktop, hob, drip pans',
      'range hood, cooker hood, hood',
      'microwave',
      'vacuum, vacuum cleaner, Hoover, vacuum bags, steam cleaner, Dyson, Bissell, Roomba',
      'Whirlpool, Maytag, Frigidaire, Kenmore, GE, Amana, Electrolux, Hotpoint, Miele',
      'range cord, range knob, stove knob, stove cover, burner grate, oven rack, oven element, dryer belt, dryer cord, washer hose, washer pan, laundry pedestal, laundry center, stacking kit, front load, top load, side by side, wall oven, warming drawer, ice machine, kegerator, mini fridge, vacuum belt, vacuum filter, carpet sweeper, sweeper, steam mop, floor scrubber, KitchenAid dishwasher, Speed Queen, Haier, Beko, Indesit, Zanussi, Midea, ZLINE, Thermador, Eureka, Oreck',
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
      'ice scraper, snow brush, de-icer',
      'diesel, fuel additive, injector cleaner, octane booster, stop leak, ATF, two stroke, engine flush, Lucas Oil, STP, Prestone, Quaker State, Rotella, Fram, Chemical Guys, Autoglym, clay bar, rubbing compound, scratch remover, wash mitt, tire foam, tire plug, valve stem, valve caps, tire chains, snow chains, headlight, tail light, brake pads, brake rotors, battery maintainer, trickle charger, battery terminals, OBD2, oil pan, oil can, drip tray, siphon pump, hitch ball, ball mount, trailer jack, car cover, car mats, bike pump, puncture repair, road flares, warning triangle, auto parts',
    ],
  },
];
