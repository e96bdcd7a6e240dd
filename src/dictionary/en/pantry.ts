import type { Department } from '../../domain/department';

/** Dry goods, canned goods, oils and spreads. */
export const PANTRY: Department[] = [
  // Pasta
  {
    categories: ['grocery'],
    emoji: '🍝',
    entries: [
      'penne, rigatoni, ziti',
      'macaroni, elbow macaroni, cavatappi, ditalini',
      'fusilli, rotini, gemelli',
      'linguine, fettuccine, tagliatelle, pappardelle, bucatini, angel hair, capellini',
      'farfalle, orecchiette, conchiglie, pasta shells',
      'lasagna, lasagne, lasagna sheets, lasagne sheets, cannelloni, manicotti',
      'ravioli, tortellini, tortelloni',
      'gnocchi, spaetzle',
      'orzo, pastina',
      'Barilla, De Cecco, Ronzoni, Banza, Buitoni',
    ],
  },
  // Noodles, grains and pulses
  {
    categories: ['grocery'],
    entries: [
      '🍜 noodles, ramen, udon, soba, vermicelli, shirataki',
      '🍜 Maruchan, Nissin, Indomie, Nongshim, Pot Noodle, Maggi',
      '🍚 basmati, jasmine rice, brown rice, arborio, risotto, pilaf',
      "🍚 Rice-A-Roni, Ben's Original, Uncle Ben's, Tilda",
      'quinoa',
      'couscous',
      'barley, farro, bulgur, freekeh, spelt',
      'millet, buckwheat, amaranth, sorghum, teff, kasha',
      'wheat, wheat germ, bran, grains',
      'poha, sago',
      'lentils, dal, dhal, daal, moong, toor, urad, masoor',
      'chickpeas, garbanzos, chana',
      'black beans, kidney beans, pinto beans, cannellini, borlotti, fava, adzuki, soybeans',
      'baked beans, refried beans, pork and beans',
      'split peas, pulses, legumes',
      'hominy',
      'stuffing, Paxo',
    ],
  },
  // Breakfast
  {
    categories: ['grocery'],
    emoji: '🥣',
    entries: [
      'muesli',
      'cornflakes, corn flakes, bran flakes, Frosted Flakes, Frosties',
      "Cheerios, Chex, Rice Krispies, Special K, Raisin Bran, Froot Loops, Lucky Charms, Cap'n Crunch, Cinnamon Toast Crunch, Cocoa Puffs, Coco Pops, Grape-Nuts, Wheaties, Fruity Pebbles, Apple Jacks, Mini-Wheats, Trix",
      'Weetabix, Shreddies, Ready Brek, Alpen',
      'Cream of Wheat, farina',
      "Kellogg's, General Mills, Quaker, Kashi, Nature's Path",
      'Pop-Tarts, poptarts',
    ],
  },
  // Canned and jarred goods
  {
    categories: ['grocery'],
    emoji: '🥫',
    entries: [
      'canned goods, canned tomatoes, tinned tomatoes, passata, San Marzano, Rotel',
      'tomato paste, tomato purée, purée',
      'broth, stock, bouillon, stock cubes, bouillon cubes, consommé, dashi, Oxo',
      'chowder, bisque, minestrone, gazpacho, borscht, gumbo, stew',
      'cream of mushroom, cream of chicken',
      'gravy, gravy granules, Bisto',
      'applesauce',
      'fruit cocktail, fruit cups, compote',
      'olives, kalamata, tapenade',
      'pickles, gherkins, cornichons, piccalilli, achar',
      'capers',
      'sauerkraut, kimchi',
      'pepperoncini, pimentos, giardiniera',
      'grape leaves, dolmas',
      "Campbell's, Progresso, Heinz, Hunt's, Del Monte, Dole, Goya, Bush's, Libby's, Swanson, Knorr, Chef Boyardee, SpaghettiOs, Green Giant, Batchelors, Baxters, Mutti",
    ],
  },
  // Oils and vinegars
  {
    categories: ['grocery'],
    entries: [
      'cooking oil, vegetable oil, canola oil, canola, rapeseed oil, sunflower oil, corn oil, peanut oil, groundnut oil, safflower oil, soybean oil, frying oil, palm oil',
      'extra virgin olive oil, EVOO',
      'coconut oil',
      'sesame oil, avocado oil, grapeseed oil, walnut oil, truffle oil, chili oil, mustard oil',
      'cooking spray, oil spray, baking spray, nonstick spray, Pam',
      'vinegar, apple cider vinegar, balsamic',
      'mirin, Shaoxing',
      'Wesson, Mazola, Bertolli, Filippo Berio, Bragg',
    ],
  },
  // Spreads and syrups
  {
    categories: ['grocery'],
    entries: [
      'jelly, preserves, marmalade, conserve, lemon curd',
      'spread, Nutella, Biscoff',
      '🥜 almond butter, nut butter, Jif, Skippy, SunButter',
      'tahini',
      'Marmite, Vegemite, Bovril',
      '🍁 maple syrup, syrup',
      'dulce de leche',
      "Smucker's, Bonne Maman, Welch's",
    ],
  },
  // Nuts, seeds and dried fruit
  {
    categories: ['grocery'],
    entries: [
      '🥜 peanuts, Planters',
      'almonds',
      'walnuts',
      'cashews',
      'pecans',
      'pistachios',
      '🌰 hazelnuts, chestnuts',
      'macadamias, Brazil nuts, pine nuts',
      'sunflower seeds, pumpkin seeds, pepitas',
      'chia, chia seeds',
      'flaxseed, flax, flax seeds, linseed',
      'hemp seeds, hemp hearts',
      'sesame, sesame seeds, poppy seeds',
      'raisins, sultanas, Craisins, Sun-Maid',
      'prunes',
      'trail mix',
    ],
  },
];
