import { type Grammar, parseList } from '../../domain/grammar';

export const GRAMMAR: Grammar = {
  conjunctions: ['und'],

  numberWords: parseList(`
    zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn, elf, zwölf,
    fünfzehn, zwanzig, dreißig, anderthalb, eineinhalb`),
  indefiniteArticles: parseList(`
    ein, eine, einen, ein halbes, eine halbe, einen halben, ein halber, halbes,
    halbe, halber, ein viertel`),
  collectiveNumbers: ['dutzend'],
  halfWords: ['ein halbes'],
  amountUnits: parseList(`
    gramm, kilogramm, pfund, pfd, el, tl, becher, beutel, bund, dose, dosen,
    flasche, flaschen, glas, gläser, karton, kartons, kasten, kästen, kiste,
    kisten, knolle, knollen, kopf, köpfe, laib, netz, netze, paar, päckchen,
    packung, packungen, paket, pakete, pck, rolle, rollen, säcke, schachtel,
    schachteln, schale, schalen, scheibe, scheiben, stange, stangen, stück, stk,
    tafel, tafeln, tuben, tüte, tüten, zehe, zehen, mal`),
  attributiveUnits: [],
  sizeUnits: parseList(`
    zoll, ampere, prozent, grad, fach, lagig, polig, teilig, korn, minuten`),
  partitives: [],

  headPosition: 'last',
  hasClosedCompounds: true,
  stemRules: [
    [/([aou])e/g, '$1'],
    [/(...)(?:e[mnr]?|(?<=[lr])n)$/, '$1'],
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
