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
      'Sprite, 7up, Fanta, Dr Pepper, Mountain Dew, Sunkist, Fresca, Irn-Bru, Jarritos, Orangina, Zevia, Olipop, Poppi',
      'ginger ale, ginger beer, root beer, Canada Dry, Schweppes',
      'tonic, tonic water, club soda, Fever-Tree',
      '💧 seltzer, LaCroix, Perrier, San Pellegrino, Topo Chico, Bubly, Spindrift',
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
      "cream soda, sarsaparilla, Barq's, A&W, Moxie, Faygo, Shasta, Vernors, Mtn Dew, Sierra Mist, Pibb, Cheerwine, Inca Kola, Ramune, Vimto, Appletiser, Fruit Shoot, J2O, Shloer, Martinelli's, Izze",
      'Fiji water, Voss, Essentia, Deer Park, Ozarka, Arrowhead, Highland Spring, Buxton, Liquid Death, Waterloo, Sparkling Ice, Propel, Bai, Vita Coco, Pocari Sweat',
      'Rockstar, Alani Nu, Bang Energy, Prime Hydration, Guayaki',
      "Hi-C, Hawaiian Punch, Juicy Juice, Simply Orange, Florida's Natural, Naked Juice, Bolthouse, Jumex, Rubicon, Yoo-hoo, Tang, Country Time, MiO, Nestea, Pure Leaf, Gold Peak, Arizona tea",
      'elderflower, agua fresca, kvass, malta, Rooh Afza, Calpico, slushie, mocktail, drink powder, lemonade mix, water enhancer, flavor drops',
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
      "americano, cortado, flat white, frappé, robusta, French roast, medium roast, light roast, whole bean, Keurig pods, Keurig cups, Dolce Gusto, Senseo, Vertuo, Green Mountain, Caribou, Tim Hortons, McCafé, Gevalia, Yuban, Seattle's Best, Chock full o'Nuts, Eight O'Clock, Death Wish, Stumptown, La Colombe, Douwe Egberts, Taster's Choice, Stok",
    ],
  },
  // Tea
  {
    categories: ['grocery'],
    emoji: '🍵',
    entries: [
      'tea bags, tea leaves',
      'green tea, sencha, matcha, matcha powder, genmaicha',
      'Earl Grey, Darjeeling, Assam, oolong, pu-erh',
      'chai',
      'chamomile, camomile, rooibos, peppermint, spearmint, tisane',
      '🧉 yerba mate',
      'iced tea',
      'Lipton, Twinings, Tetley, PG Tips, Bigelow, Tazo, Celestial Seasonings, Pukka',
      'lapsang souchong, Ceylon, pekoe, hojicha, gyokuro, honeybush, Sleepytime, Throat Coat, Traditional Medicinals, Yogi, Harney and Sons, Teavana, Luzianne, Typhoo, Dilmah, loose leaf',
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
      'pils, kölsch, bock, lambic, gose, witbier, tripel, radler, keg, hard lemonade, alcopops',
      'Busch, Natural Light, PBR, Keystone Light, Molson, Labatt, Pacifico, Tecate, Sapporo, Asahi, Tsingtao, Amstel, Carling, Kronenbourg, San Miguel, Moretti, Hoegaarden, Leffe, Sierra Nevada, Lagunitas, BrewDog, Shiner, Magners, Kopparberg, Twisted Tea, High Noon',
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
      'rosé wine, pinot, sauvignon, sauv blanc, cab sauv, sangiovese, nebbiolo, barbera, montepulciano, primitivo, pinotage, carmenère, gamay, viognier, gewürztraminer, grüner veltliner, vinho verde, verdejo, vermentino, sémillon, muscadet, soave, valpolicella, lambrusco, sauternes, claret, Côtes du Rhône, crémant, Asti, vino, retsina, umeshu, shochu, makgeolli',
      'Kendall-Jackson, Sutter Home, Franzia, Bota Box, Apothic, Meiomi, Josh Cellars, La Marca, Veuve Clicquot, Freixenet, Korbel, Manischewitz',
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
      "Ketel One, Stolichnaya, Svedka, Cîroc, Belvedere, Beefeater, Bulleit, Wild Turkey, Woodford Reserve, Buffalo Trace, Evan Williams, Glenfiddich, Glenlivet, Macallan, Laphroaig, Chivas, Dewar's, Bushmills, Famous Grouse, Southern Comfort, Fireball, Don Julio, Casamigos, Espolòn, reposado, añejo, Courvoisier, Rémy Martin, Armagnac",
      'Disaronno, Frangelico, Chambord, St-Germain, curaçao, crème de menthe, crème de cassis, Midori, Drambuie, Tia Maria, RumChata, Fernet, amaro, Pernod, raki, arak, aquavit, kirsch, moonshine, Everclear, negroni, spritz, mimosa, cocktail mix, cocktail mixer, sour mix',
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
  // Infusions
  {
    categories: ['grocery'],
    entries: ['herbal infusion', 'fruit infusion'],
  },
];
