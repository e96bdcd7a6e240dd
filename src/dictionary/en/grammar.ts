import { type Grammar, parseList } from '../../domain/grammar';

export const GRAMMAR: Grammar = {
  conjunctions: ['and'],

  numberWords: parseList(`
    one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve,
    fifteen, twenty, thirty, forty, fifty, a couple, a few, half a, half an`),
  indefiniteArticles: parseList('a, an, half, a half, a quarter, quarter'),
  collectiveNumbers: parseList('dozen, dozens, doz'),
  halfWords: ['a half'],
  amountUnits: parseList(`
    g, gr, gram, grams, kg, kgs, kilo, kilos, kilogram, kilograms, lb, lbs,
    pound, pounds, oz, ounce, ounces, fl oz, ml, cl, dl, l, ltr, liter, liters,
    litre, litres, gal, gallon, gallons, qt, quart, quarts, pt, pint, pints,
    cup, cups, tbsp, tsp, tablespoon, tablespoons, teaspoon, teaspoons,
    bag, bags, bar, bars, block, blocks, book, books, bottle, bottles, box,
    boxes, bulb, bulbs, bunch, bunches, bundle, bundles, can, cans, carton,
    cartons, case, cases, clove, cloves, container, containers, crate, crates,
    ear, ears, head, heads, jar, jars, jug, jugs, loaf, loaves, pack, packs,
    pk, pkg, pkt, package, packages, packet, packets, pair, pairs, pc, pcs,
    pieces, punnet, punnets, ream, reams, roll, rolls, sack, sacks, sheet,
    sheets, slice, slices, sprig, sprigs, stalk, stalks, stick, sticks, tin,
    tins, tray, trays, tub, tubs, tube, tubes, ct, count`),
  attributiveUnits: parseList('gallon, quart, cup, slice, sheet, tray'),
  sizeUnits: parseList(`
    mm, cm, m, meter, meters, metre, metres, in, inch, inches, ft, foot, feet,
    yd, yard, yards, mil, micron, mg, mcg, iu, v, volt, volts, w, watt, watts,
    amp, amps, ah, mah, hp, psi, btu, lumen, lumens, gb, tb, k, gauge, ga, awg,
    grit, ply, percent, degree, degrees, spf, proof, way, gang, pin, prong,
    piece, tier, speed, stroke, cycle, ring, hole, step, hour, hr, day, week,
    month, year, minute, by, to, for, or, cent, dollar, dollars, euro, euros,
    bucks, grain, sided, person, pole, port, drawer, light, blade, point, star`),
  partitives: ['of'],

  headPosition: 'last',
  hasClosedCompounds: false,
  stemRules: [[/(?:ie|y|e)$/, '']],
  stopWords: parseList(`
    a, an, the, some, more, my, our, his, her, their, your, new, another, any,
    extra, other, this, that, these, those, few, up, out, off, back, i, we, me,
    us, it, please, also, again, asap, today, tomorrow, tonight, etc, is, are`),
  prepositions: parseList(`
    for, with, w, without, from, at, to, in, on, by, into, about, before, after,
    near, if, when, because, compatible, fits, including, includes`),
  shoppingVerbs: parseList(`
    buy, get, grab, pick up, pickup, pick, purchase, order, reorder, need, needs,
    need to, want, find, fetch, bring, take, shop for, look for, check for,
    stock up on, restock, replace, remember, remember to, don't forget,
    don't forget to, go, go to, stop by, stop at, run to, visit, drop off, drop,
    out of, low on, must, to`),
  errandVerbs: [
    {
      categories: ['bank'],
      phrases: parseList('deposit, withdraw, cash, notarize, refinance'),
    },
    {
      categories: ['post_office'],
      phrases: parseList('mail, post, ship'),
    },
  ],
  storeNames: [],
  decidingModifiers: [],
  genericNouns: [],
  descriptors: [],
  commonWords: [],
  everydayTerms: [],
};
