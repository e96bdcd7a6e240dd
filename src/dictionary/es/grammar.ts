import { type Grammar, parseList } from '../../domain/grammar';

export const GRAMMAR: Grammar = {
  conjunctions: ['y'],

  numberWords: parseList(`
    dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce,
    quince, veinte, treinta`),
  indefiniteArticles: parseList(`
    un, una, uno, medio, media, un cuarto de, cuarto de`),
  collectiveNumbers: parseList('docena, docenas'),
  halfWords: ['medio', 'media'],
  amountUnits: parseList(`
    grs, gramo, gramos, kilogramo, kilogramos, libra, libras, onza, onzas, lt,
    lts, litro, litros, galón, galones, taza, tazas, cucharada, cucharadas,
    bandeja, bandejas, barra, barras, bolsa, bolsas, bote, botes, botella,
    botellas, brik, briks, cabeza, cabezas, caja, cajas, cartón, cartones,
    diente, dientes, frasco, frascos, garrafa, garrafas, lata, latas, loncha,
    lonchas, malla, mallas, manojo, manojos, paquete, paquetes, par, pares,
    pieza, piezas, racimo, racimos, rebanada, rebanadas, rollo, rollos, saco,
    sacos, tarro, tarros, unidad, unidades, ud, uds`),
  attributiveUnits: [],
  sizeUnits: parseList(`
    metro, metros, pulgada, pulgadas, voltio, voltios, vatio, vatios, amperios,
    grados, por, en, capas, vías`),
  partitives: ['de'],

  headPosition: 'first',
  hasClosedCompounds: false,
  stemRules: [
    [/ce$/, 'z'],
    [/e$/, ''],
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
