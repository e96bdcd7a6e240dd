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
    bucks, grain, sided, person, pole, port, point`),
  partitives: ['of'],

  headPosition: 'last',
  hasClosedCompounds: false,
  capitalizesNouns: false,
  hasFinalVerbs: false,
  stemRules: [[/(?:ie|y|e)$/, '']],
  stopWords: parseList(`
    a, an, the, some, more, my, our, his, her, their, your, new, another, any,
    extra, other, this, that, these, those, few, up, out, off, i, we, me, it,
    please, also, again, asap, today, tomorrow, tonight, etc, is, are, or`),
  prepositions: parseList(`
    for, with, w, without, from, at, to, in, on, by, into, about, before, after,
    near, if, when, because, compatible, including, includes`),
  shoppingVerbs: parseList(`
    buy, get, grab, pick up, pick, purchase, order, reorder, need, want, find,
    fetch, bring, take, shop for, look for, look at, check for, check on,
    stock up, restock, replace, remember, don't forget, go, stop by, stop at,
    run to, visit, drop off, out of, low on, must, price`),
  choreVerbs: parseList(`
    call, email, text, walk the, feed the, wash the, clean the, clean out,
    clean up, tidy, mow, vacuum the, water the, study, schedule, organize, watch,
    read, write, practice, finish, cancel, empty, fold, unload, take out`),
  errandVerbs: [
    {
      categories: ['bank'],
      phrases: parseList(`
        deposit, withdraw, cash, cash in, pay in, notarize, refinance`),
    },
    {
      categories: ['post_office'],
      phrases: parseList('mail, post, ship, send, send back, send off'),
    },
    { categories: ['pharmacy'], phrases: ['refill'] },
  ],
  decidingModifiers: [
    {
      categories: ['other'],
      phrases: parseList(
        'toy, doll, dollhouse, pretend, lego, playset, costume',
      ),
    },
  ],
  genericNouns: parseList(`
    kit, set, accessories, supplies, parts, products, items, stuff, things,
    equipment, components, essentials, goods, pack, packet, bundle, assortment,
    variety, collection, combo, refill, replacement, system, unit, piece, count,
    ct, pk, pcs, oz, fl, ounce, lb, pound, gallon, ml, mg, mm, inch, ft, size,
    style, type, brand, flavor, flavour, scent, formula, substitute,
    alternative, ingredients, aid, care, gear, attachment, box, bag, bottle,
    can, jar, tub, tube, roll, case, container, spf, x`),
  descriptors: parseList(`
    black, white, grey, gray, red, blue, green, yellow, pink, purple, brown,
    clear, silver, gold, small, medium, large, big, mini, xl, long, short, light,
    dark, original, regular, classic, natural, plain, free, men, women, kids,
    adult, steel, metal, plastic, wood, wooden, glass, cotton, rubber`),
  commonWords: [],
};
