// These rules define `normName`, which is stored and synced. Changing a rule or
// a list changes which stored items and overrides a typed name matches.

const toWordSet = (words: string): Set<string> =>
  new Set(words.trim().split(/\s+/));

/** Words of any language that look plural but are not the plural of their stem. */
const INVARIANT_WORDS = toWordSet(`
  bitters canvas christmas diabetes gas greens grits herpes jeans lens molasses
  news pants plasters pliers rabies scabies scissors series shorts species tennis
  tights tongs
  ananas anis eis glas gips gras kürbis keks lachs mais pils reis wachs
  anís arnés dos gris mes res seis tos tres
  anchois bas bois brebis cassis fois frais gras maïs mois os pastis pates pâtes
  poids pois radis repas sans souris tapis trois vernis vis
`);

/** Singulars whose plural is a plain "s" although a suffix rule would match it. */
const REGULAR_SINGULARS = toWordSet(`
  baggie beanie birdie blondie bootie bowtie brie brownie budgie calorie cookie
  cutie die footie freebie goodie hoagie hoodie krispie movie necktie nightie
  onesie pastie pie plushie potpie rotisserie scrunchie selfie sharpie slushie
  smartie smokie smoothie spoolie sweetie talkie tie toastie twinkie veggie
  wheatie ziptie zombie allergie bougie charcuterie confiserie pâtisserie
  poulie scie sucrerie toupie viennoiserie
  ache brioche cloche ganache gouache headache huarache kolache mustache niche
  quiche affiche attache bâche bêche blanche bouche branche broche bûche cache
  cartouche ceviche chiche chuche coche douche estuche fiche flèche fourche
  fraîche fraiche hache leche mâche manche marche mèche miche mouche parche
  pêche peche peluche pioche pistache planche poche ponche quetsche remache
  sacoche sèche seiche tache torche tranche
  aloe canoe hoe horseshoe joe oboe overshoe roe shoe sloe snowshoe toe
  basse brosse caisse compresse cosse coulisse cuisse écrevisse épaisse fausse
  fougasse gousse housse laisse mousse pamplemousse pousse réglisse saucisse
  suisse tasse trousse axe pickaxe
  bijou cajou chouchou clou doudou écrou haiku menu pneu sudoku tiramisu tissu
  tofu tutu verrou yuzu
`);

/** Everyday plurals that no language-independent suffix rule covers. */
const IRREGULAR_SINGULARS = new Map(
  Object.entries({
    buses: 'bus',
    cacti: 'cactus',
    cactuses: 'cactus',
    canvases: 'canvas',
    chiles: 'chile',
    chilies: 'chili',
    chillies: 'chilli',
    blintzes: 'blintz',
    feet: 'foot',
    gases: 'gas',
    lenses: 'lens',
    mice: 'mouse',
    octopuses: 'octopus',
    teeth: 'tooth',
    thermoses: 'thermos',
    calabacines: 'calabacín',
    calcetines: 'calcetín',
    camarones: 'camarón',
    champiñones: 'champiñón',
    flores: 'flor',
    frijoles: 'frijol',
    jabones: 'jabón',
    jamones: 'jamón',
    lápices: 'lápiz',
    limones: 'limón',
    mejillones: 'mejillón',
    melocotones: 'melocotón',
    melones: 'melón',
    nueces: 'nuez',
    pañales: 'pañal',
    papeles: 'papel',
    pasteles: 'pastel',
    tampones: 'tampón',
    yogures: 'yogur',
    äpfel: 'apfel',
    bananen: 'banane',
    batterien: 'battery',
    birnen: 'birne',
    briefmarken: 'briefmarke',
    brote: 'brot',
    eier: 'ei',
    gurken: 'gurke',
    karotten: 'karotte',
    kartoffeln: 'kartoffel',
    möhren: 'möhre',
    nägel: 'nagel',
    orangen: 'orange',
    schrauben: 'schraube',
    tomaten: 'tomate',
    zitronen: 'zitrone',
    zwiebeln: 'zwiebel',
    bijoux: 'bijou',
    bocaux: 'bocal',
    choux: 'chou',
    journaux: 'journal',
    tuyaux: 'tuyau',
    // French singulars follow their plurals, which the rules read as English.
    batterie: 'battery',
    couche: 'couch',
  }),
);

/** Pairs of plural suffix and replacement. The first match applies. */
const SUFFIX_RULES: [RegExp, string][] = [
  [/(ss|us)$/, '$1'],
  [/([^aou]|qu)ies$/, '$1y'],
  [/(ch|sh|ss|x|o)es$/, '$1'],
  [/(kni|wi)ves$/, '$1fe'],
  [/(cal|hal|shel|lea|loa|scar|hoo)ves$/, '$1f'],
  [/s$/, ''],
];

const MIN_PLURAL_LENGTH = 3;

const removePluralSuffix = (word: string): string => {
  if (word.endsWith('eaux')) {
    return word.slice(0, -1);
  }
  if (
    !word.endsWith('s') ||
    word.length < MIN_PLURAL_LENGTH ||
    INVARIANT_WORDS.has(word)
  ) {
    return word;
  }
  if (REGULAR_SINGULARS.has(word.slice(0, -1))) {
    return word.slice(0, -1);
  }
  const rule = SUFFIX_RULES.find(([suffix]) => suffix.test(word));
  return rule ? word.replace(rule[0], rule[1]) : word;
};

/** Singularizes a lowercase word of any language. The function is idempotent. */
export const singularizeWord = (word: string): string => {
  const singular = IRREGULAR_SINGULARS.get(word) ?? removePluralSuffix(word);
  return singular === word ? word : singularizeWord(singular);
};
