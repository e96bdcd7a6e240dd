import { type Grammar, parseList } from '../../domain/grammar';
import { COMMON_WORDS } from './commonWords';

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
  stemRules: [
    [/ie$/, 'y'],
    [/(ch|sh|ss|x|o)e$/, '$1'],
  ],
  stopWords: parseList(`
    a, an, the, some, more, my, our, his, her, their, your, new, another, any,
    extra, other, this, that, these, those, few, up, out, off, i, we, me, it,
    please, also, again, asap, today, tomorrow, tonight, etc, is, are, or, by`),
  prepositions: parseList(`
    for, with, w, without, from, at, to, in, on, into, about, before, after,
    near, if, when, because, compatible, including, includes`),
  shoppingVerbs: parseList(`
    buy, get, grab, pick up, pick, purchase, order, reorder, need, want, find,
    fetch, bring, take, shop for, look for, look at, check for, check on,
    stock up, restock, replace, remember, don't forget, go, stop by, stop at,
    run to, visit, drop off, out of, low on, must, price, return, exchange,
    apply for, ask about, sign up for, look into, research, try, renew,
    get rid of, pickup, p/u, swap, rent a, pick out, stop for, head to`),
  choreVerbs: parseList(`
    call, email, text, clean, clean out, clean up, tidy, mow, study, schedule,
    organize, read, write, practice, cancel, empty, fold, unload, plan,
    walk the, feed the, wash the, vacuum the, water the, water my, book a,
    charge, update, print, sell, donate, meet, learn, listen, sweep,
    declutter, unpack, put away`),
  errandVerbs: [
    {
      categories: ['bank'],
      phrases: parseList(`
        deposit, withdraw, cash, cash in, pay, notarize, refinance, transfer,
        endorse`),
      exceptions: parseList(`
        prescription, rx, attention, pump, tape, paper, switch, bench, board,
        sheet, belt, files, photos, register, box, drawer, case`),
    },
    {
      categories: ['post_office'],
      phrases: parseList(`
        mail, post, ship, fedex`),
      exceptions: parseList(`
        facebook, instagram, online, blog, ad, workout, cap, anchor, base,
        light, lamp, cereal, driver, puller, level, bracket, surgery, shave`),
    },
    {
      categories: ['post_office'],
      phrases: parseList(`
        send`),
      exceptions: parseList(`
        email, text, message, money, resume, report, link, photos, pictures,
        invite, flowers`),
    },
    {
      categories: ['pharmacy'],
      phrases: parseList(`
        refill`),
      exceptions: parseList(`
        propane, gas, tank, water, soap, ink, feeder, cartridge, bottle, pad,
        pack, blade`),
    },
  ],
  decidingModifiers: [
    {
      categories: ['other'],
      phrases: parseList(`
        toy, doll, dollhouse, pretend, lego, playset, costume, plush, barbie,
        squishmallow, iphone, ipad, airpods, macbook, laptop, xbox,
        playstation, nintendo`),
      exceptions: parseList(`
        dog, cat, pet, batteries, battery, carpet`),
    },
  ],
  genericNouns: parseList(`
    kit, set, accessories, supplies, parts, products, items, stuff, things,
    equipment, components, essentials, goods, packet, bundle, assortment,
    collection, combo, refill, system, unit, formula, substitute, alternative,
    ingredients, aid, care, gear, attachment, box, bag, bottle, can, jar, tub,
    tube, roll, case, container, spf, tool, device, appliance, shopping, run,
    trip, list, number, materials, consumables, control`),
  descriptors: parseList(`
    black, white, grey, gray, red, blue, green, yellow, pink, purple, brown,
    clear, silver, gold, small, medium, large, big, mini, xl, long, short,
    light, dark, original, regular, classic, natural, plain, free, men, women,
    kids, adult, steel, metal, plastic, wood, wooden, glass, cotton, rubber,
    count, ct, pk, pcs, oz, fl, ounce, lb, pound, gallon, ml, mg, mm, inch,
    ft, size, pack, piece, style, type, brand, flavor, flavour, scent, x, qty,
    value, bulk, version, edition, series, generation, model, replacement,
    variety, gal, qt, beige, navy, tan, teal, multicolor, assorted, premium,
    deluxe, ultra, max, pro, plus, heavy duty, lightweight, portable,
    professional, universal, adjustable, waterproof, soft, best, good, cheap,
    fresh, organic, friendly, plug-in, built-in, walk-in, drop-in, screw-in,
    all-in, pull-on, clip-on, snap-on, stick-on, screw-on, add-on, push-to,
    ready-to, hot, cold, warm, sweet, whole, spare, stainless, winter, summer,
    rain, work, travel, party, school, office, home, indoor, outdoor, garden,
    kitchen, baby, family, christmas, leather, wool, cream, bathroom, electric`),
  commonWords: COMMON_WORDS,
};
