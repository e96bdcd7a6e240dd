import type { Department } from '../../domain/department';

/** Prepared meals, frozen foods and international dishes. */
export const MEALS: Department[] = [
  // Prepared meals
  {
    categories: ['grocery'],
    entries: [
      'food, groceries',
      'breakfast, lunch, dinner, supper, brunch',
      'meals, ready meals, meal kit, entrées, appetizers, ingredients',
      '🥪 sandwiches, panini, Uncrustables',
      'coleslaw, slaw',
      'quiche, frittata, omelette, omelet',
      "casserole, pot pie, shepherd's pie, hotpot",
      'pasties, sausage rolls, Scotch eggs, pigs in blankets, Yorkshire puddings',
      'calzone, stromboli, bruschetta, antipasto, arancini',
      'goulash, stroganoff, ratatouille, moussaka, paella, jambalaya',
      '🥟 pierogi, pelmeni, latkes, knishes, blintzes',
      'Hamburger Helper, sloppy joes, Manwich',
      'kosher, halal, gluten free, vegan',
    ],
  },
  // Latin American, African and Middle Eastern
  {
    categories: ['grocery'],
    entries: [
      '🌮 tacos, taco shells, taco kit, tostadas, taquitos',
      '🌯 burritos, enchiladas, fajitas, quesadillas, chimichangas',
      'tamales, corn husks',
      'empanadas, pupusas',
      'nachos',
      'ceviche, pozole, tostones',
      '🧆 falafel',
      'shawarma, gyros, doner',
      'tabbouleh, shakshuka, tagine, spanakopita, borek, kibbeh',
      'fufu, garri, egusi, jollof, ackee',
    ],
  },
  // Asian
  {
    categories: ['grocery'],
    entries: [
      '🍛 curry, korma, tikka, vindaloo, jalfrezi, tandoori, rendang, saag',
      'biryani',
      'samosas, pakoras, bhajis',
      'poppadoms, papad',
      'dosa, idli, puri',
      'ladoo, gulab jamun, barfi',
      '🍣 sushi, sashimi, onigiri, poke',
      '🥟 dumplings, gyoza, potstickers, wontons, dim sum, bao, mandu',
      'spring rolls, egg rolls, lumpia',
      'wonton wrappers, dumpling wrappers, rice paper',
      'nori, seaweed, kombu, wakame, kelp',
      'tempura, katsu, yakitori, yakisoba',
      '🍜 pad thai, pho, laksa, tom yum, chow mein, lo mein',
      'satay, bulgogi, bibimbap, tteokbokki, char siu',
      'mochi',
      'umeboshi, konjac, pandan',
    ],
  },
  // Frozen
  {
    categories: ['grocery'],
    entries: [
      'frozen food',
      '🍟 fries, French fries, oven chips, potato wedges',
      'tater tots, hash browns, croquettes',
      'onion rings, mozzarella sticks, fritters',
      "🍕 pizza rolls, Bagel Bites, Hot Pockets, DiGiorno, Totino's, Red Baron",
      '🍨 gelato, sorbet, sherbet, froyo, sundae, kulfi',
      '🍦 popsicles, ice lollies, ice pops, ice cream bars, ice cream cones, waffle cones',
      "🍨 Ben and Jerry's, Häagen-Dazs, Breyers, Talenti, Halo Top, Klondike, Cornetto, Blue Bell",
      '🧊 ice, ice cubes',
      "Stouffer's, Lean Cuisine, Healthy Choice, Marie Callender's, Birds Eye, Ore-Ida, McCain, Amy's, MorningStar, Gardein, Aunt Bessie's",
    ],
  },
];
