import { getDictionary } from '../../../src/dictionary';
import type { Language } from '../../../src/domain/language';
import { extractQuantity } from '../../../src/domain/parsing/extractQuantity';

const extract = (text: string, language: Language = 'en') =>
  extractQuantity(text, getDictionary(language));

test.each([
  '6 bagels',
  'bagels x6',
  '6x bagels',
  '6 x bagels',
  'x6 bagels',
  'bagels x 6',
  'bagels ×6',
  'bagels 6x',
  'bagels X6',
  'bagels (6)',
  'bagels: 6',
  'bagels - 6',
])('extracts the count from %s', text => {
  expect(extract(text)).toEqual({ name: 'bagels', quantity: '6' });
});

test.each([
  '2 lb apples',
  'apples 2 lb',
  '2 lb of apples',
  'apples (2 lb)',
  'apples - 2 lb',
])('extracts the amount from %s', text => {
  expect(extract(text)).toEqual({ name: 'apples', quantity: '2 lb' });
});

test.each<[Language, string, string, string]>([
  ['en', 'a dozen eggs', 'eggs', 'a dozen'],
  ['en', 'half a dozen eggs', 'eggs', 'half a dozen'],
  ['en', 'eggs 2 dozen', 'eggs', '2 dozen'],
  ['en', 'Two onions', 'onions', 'Two'],
  ['en', 'a couple of limes', 'limes', 'a couple'],
  ['en', 'a loaf of bread', 'bread', 'a loaf'],
  ['en', 'half a pound of ham', 'ham', 'half a pound'],
  ['en', 'a half gallon milk', 'milk', 'a half gallon'],
  ['en', '3 cans of tuna', 'tuna', '3 cans'],
  ['en', '500g flour', 'flour', '500g'],
  ['en', '2 lbs. ground beef', 'ground beef', '2 lbs.'],
  ['en', '1,5 kg pears', 'pears', '1,5 kg'],
  ['en', '1/2 lb ham', 'ham', '1/2 lb'],
  ['en', '1 1/2 cups rice', 'rice', '1 1/2 cups'],
  ['en', '1½ lb cod', 'cod', '1½ lb'],
  ['en', '2-3 lemons', 'lemons', '2-3'],
  ['en', '2 x 500 g pasta', 'pasta', '2 x 500 g'],
  ['en', '1 gallon 2% milk', '2% milk', '1 gallon'],
  ['en', '2 9V batteries', '9V batteries', '2'],
  ['en', '20 10 mm bolts', '10 mm bolts', '20'],
  ['en', '2x4 lumber x8', '2x4 lumber', '8'],
  ['en', '2 can openers', 'can openers', '2'],
  ['en', '2 light bulbs', 'light bulbs', '2'],
  ['en', '6 cups', 'cups', '6'],
  ['en', '3 🍌', '🍌', '3'],
  ['es', 'una docena de huevos', 'huevos', 'una docena'],
  ['es', 'medio kilo de tomates', 'tomates', 'medio kilo'],
  ['es', 'un kilo y medio de peras', 'peras', 'un kilo y medio'],
  ['es', 'dos latas de atún', 'atún', 'dos latas'],
  ['es', 'tres limones', 'limones', 'tres'],
  ['es', 'leche 2 litros', 'leche', '2 litros'],
  ['de', 'ein Dutzend Eier', 'Eier', 'ein Dutzend'],
  ['de', 'ein halbes Pfund Butter', 'Butter', 'ein halbes Pfund'],
  ['de', '2 Flaschen Wein', 'Wein', '2 Flaschen'],
  ['de', 'fünf Äpfel', 'Äpfel', 'fünf'],
  ['de', 'Brötchen 6 Stück', 'Brötchen', '6 Stück'],
  ['fr', "une douzaine d'œufs", 'œufs', 'une douzaine'],
  ['fr', '2 kg d’oranges', 'oranges', '2 kg'],
  ['fr', 'un demi-kilo de cerises', 'cerises', 'un demi-kilo'],
  ['fr', '3 boîtes de thon', 'thon', '3 boîtes'],
  ['fr', 'deux baguettes', 'baguettes', 'deux'],
])(
  'in %s, extracts the quantity as typed from %s',
  (language, text, name, quantity) => {
    expect(extract(text, language)).toEqual({ name, quantity });
  },
);

test.each<[Language, string]>([
  ['en', '2% milk'],
  ['en', '2 % milk'],
  ['en', '2 percent milk'],
  ['en', '9V battery'],
  ['en', '9 volt battery'],
  ['en', '60 W bulb'],
  ['en', '7up'],
  ['en', '7 Up'],
  ['en', 'five spice powder'],
  ['en', '00 flour'],
  ['en', '2x4 lumber'],
  ['en', '2 x 4 lumber'],
  ['en', 'lumber 2 x 4'],
  ['en', 'lumber 2×4'],
  ['en', '3/8 drill bit'],
  ['en', '1 1/2 in pipe'],
  ['en', '10 mm bolts'],
  ['en', 'bolts 10 mm'],
  ['en', '120 grit sandpaper'],
  ['en', '3 in 1 oil'],
  ['en', '5 gallon bucket'],
  ['en', 'trash bags 13 gallon'],
  ['en', 'ibuprofen 200 mg'],
  ['en', '200 mg ibuprofen'],
  ['en', 'sunscreen SPF 50'],
  ['en', 'WD 40'],
  ['en', '2027 calendar'],
  ['en', 'a lemon'],
  ['en', '2 lb'],
  ['en', '12'],
  ['es', '9 voltios pila'],
  ['es', '3 en 1'],
  ['de', '3 Zoll Schrauben'],
  ['de', '3,5% Milch'],
  ['fr', 'quatre épices'],
  ['fr', 'doliprane 500 mg'],
])('in %s, keeps %s whole', (language, text) => {
  expect(extract(text, language)).toEqual({ name: text });
});

test.each<[Language, string]>([
  ['en', '16 oz hammer'],
  ['en', 'claw hammer 16 oz'],
  ['en', '8 lb sledgehammer'],
  ['en', '5 gal bucket'],
  ['en', '10 ft ladder'],
  ['es', 'martillo de bola 500 g'],
  ['de', '10 l Putzeimer'],
  ['fr', 'seau 12 litres'],
])('in %s, keeps the product size in the name %s', (language, text) => {
  expect(extract(text, language)).toEqual({ name: text });
});

test.each([
  ['2 16 oz hammers', '16 oz hammers', '2'],
  ['2 packs buckets', 'buckets', '2 packs'],
  ['5 lb nails', 'nails', '5 lb'],
])(
  'does not read the quantity of %s as a product size',
  (text, name, quantity) => {
    expect(extract(text)).toEqual({ name, quantity });
  },
);

test('keeps a quantity of more than 20 characters in the name', () => {
  const text = '12345678901234567890 kg rice';

  expect(extract(text)).toEqual({ name: text });
});
