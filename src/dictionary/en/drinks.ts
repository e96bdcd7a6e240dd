import type { Department } from '../../domain/department';

/** Soft drinks, coffee, tea and alcohol. */
export const DRINKS: Department[] = [
  // Soft drinks
  {
    categories: ['grocery'],
    emoji: '🥤',
    entries: [
      'drinks, beverages, soft drinks, pop',
      'cola, Coke, Coca-Cola, Diet Coke, Coke Zero, Pepsi',
      'Sprite, 7up, 7 up, Fanta, Dr Pepper, Mountain Dew, Sunkist, Fresca, Irn-Bru, Jarritos, Orangina, Zevia, Olipop, Poppi',
      'ginger ale, ginger beer, root beer, Canada Dry, Schweppes',
      'tonic, tonic water, club soda, Fever-Tree',
      '💧 seltzer, LaCroix, La Croix, Perrier, San Pellegrino, Topo Chico, Bubly, Spindrift',
      '💧 bottled water, distilled water, Evian, Dasani, Aquafina, Smartwater, Poland Spring, Volvic, Vitaminwater',
      '🍋 lemonade, limeade',
      'energy drinks, Red Bull, Monster Energy, Celsius, 5-hour Energy',
      'sports drinks, Gatorade, Powerade, Lucozade, BodyArmor',
      'kombucha',
      'smoothies, shakes',
      '🥥 coconut water',
      'drink mix, Kool-Aid, Crystal Light, cordial, Ribena, Robinsons',
      '🧃 apple juice, juice boxes, nectar, fruit punch',
      "🧃 Tropicana, Minute Maid, Capri Sun, Ocean Spray, Mott's, V8, Snapple, Sunny D, Clamato",
      'horchata, boba',
    ],
  },
  // Coffee and cocoa
  {
    categories: ['grocery'],
    emoji: '☕',
    entries: [
      'coffee beans, ground coffee, coffee grounds, instant coffee, decaf, arabica, dark roast',
      'espresso, espresso powder, latte, cappuccino, mocha, macchiato, cold brew, Frappuccino',
      'coffee pods, coffee capsules, K-Cups, Nespresso pods, Nespresso capsules',
      'coffee filters',
      "Folgers, Maxwell House, Nescafé, Starbucks, Dunkin, Lavazza, Illy, Peet's, Café Bustelo, Kenco, Nespresso, Tassimo",
      'hot chocolate, cocoa mix, Swiss Miss, Nesquik, Ovaltine, Horlicks, Milo',
    ],
  },
  // Tea
  {
    categories: ['grocery'],
    emoji: '🍵',
    entries: [
      'tea bags, teabags, tea leaves',
      'green tea, sencha, matcha, matcha powder, genmaicha',
      'Earl Grey, Darjeeling, Assam, oolong, pu-erh',
      'chai',
      'chamomile, camomile, rooibos, peppermint, spearmint, tisane',
      '🧉 yerba mate',
      'iced tea',
      'Lipton, Twinings, Tetley, PG Tips, Bigelow, Tazo, Celestial Seasonings, Pukka',
    ],
  },
  // Beer and cider
  {
    categories: ['grocery'],
    emoji: '🍺',
    entries: [
      'lager, pilsner, ale, IPA, stout, porter, hefeweizen, saison, shandy, six pack',
      'cider, Strongbow, Angry Orchard, mead',
      'hard seltzer, White Claw',
      'Budweiser, Bud Light, Coors, Coors Light, Miller Lite, Michelob, Corona, Modelo, Heineken, Guinness, Stella Artois, Peroni, Carlsberg, Blue Moon, Sam Adams, Pabst, Dos Equis, Yuengling',
    ],
  },
  // Wine
  {
    categories: ['grocery'],
    emoji: '🍷',
    entries: [
      'red wine, cabernet, cabernet sauvignon, merlot, pinot noir, malbec, shiraz, syrah, zinfandel, tempranillo, grenache',
      'white wine, chardonnay, sauvignon blanc, pinot grigio, pinot gris, riesling, moscato, chenin blanc, albariño',
      'Rioja, Chianti, Bordeaux, Beaujolais, Barolo, Chablis, Sancerre',
      '🍾 champagne, prosecco, cava, brut, Moët',
      'sherry, port wine, marsala, madeira, vermouth',
      'sangria',
      '🍶 sake, soju, baijiu',
    ],
  },
  // Spirits
  {
    categories: ['grocery'],
    emoji: '🥃',
    entries: [
      'liquor, booze, alcohol, spirits',
      "vodka, Smirnoff, Absolut, Tito's, Grey Goose",
      "whiskey, whisky, bourbon, scotch, single malt, Jack Daniel's, Jameson, Jim Beam, Johnnie Walker, Maker's Mark, Crown Royal",
      "gin, Tanqueray, Hendrick's, Bombay Sapphire",
      'rum, Bacardi, Captain Morgan, cachaça',
      'tequila, mezcal, Jose Cuervo, Patrón',
      'brandy, cognac, Hennessy, calvados, grappa, pisco',
      'liqueur, amaretto, Baileys, Irish cream, Kahlúa, Cointreau, triple sec, Grand Marnier, limoncello, schnapps, Jägermeister, sambuca, ouzo, absinthe',
      "Aperol, Campari, Pimm's, bitters, Angostura",
      '🍸 cocktails, margarita, martini, mojito, daiquiri, piña colada, margarita mix, bloody mary mix, grenadine',
    ],
  },
  // Service counter
  {
    categories: ['grocery'],
    entries: [
      '🚬 cigarettes, cigars, tobacco, rolling papers, Marlboro',
      'lottery tickets, scratch cards',
      'newspaper',
    ],
  },
];
