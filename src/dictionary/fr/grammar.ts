import { type Grammar, parseList } from '../../domain/grammar';

export const GRAMMAR: Grammar = {
  conjunctions: ['et'],

  numberWords: parseList(`
    deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze, quinze,
    vingt, trente`),
  indefiniteArticles: parseList(`
    un, une, un demi, une demi, demi, un quart de`),
  collectiveNumbers: parseList(`
    douzaine, douzaines, demi-douzaine, dizaine, dizaines`),
  halfWords: ['demi', 'demie'],
  amountUnits: parseList(`
    gramme, grammes, kilogramme, kilogrammes, livre, livres, demi-kilo,
    demi-litre, demi-livre, barquette, barquettes, bidon, bidons, bocal, bocaux,
    boîte, boîtes, boite, boites, botte, bottes, bouteille, bouteilles, brique,
    briques, canette, canettes, carnet, carnets, flacon, flacons, gousse,
    gousses, paire, paires, paquet, paquets, pièce, pièces, plaquette,
    plaquettes, pot, pots, rouleau, rouleaux, sac, sacs, sachet, sachets,
    tablette, tablettes, tête, têtes, tranche, tranches`),
  attributiveUnits: [],
  sizeUnits: parseList(`
    mètre, mètres, pouce, pouces, ampères, degrés, pour, en, par, épices,
    quarts, saisons`),
  partitives: ['de', "d'"],

  headPosition: 'first',
  hasClosedCompounds: false,
  stemRules: [
    [/([^e])aux$/, '$1al'],
    [/(?:x|ie|y|e+)$/, ''],
  ],
  stopWords: [],
  prepositions: [],
  shoppingVerbs: [],
  errandVerbs: [],
  storeNames: [],
  decidingModifiers: [],
  genericNouns: [],
  descriptors: [],
  commonWords: [],
  everydayTerms: [],
};
