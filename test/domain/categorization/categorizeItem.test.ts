import fc from 'fast-check';
import { getDictionary } from '../../../src/dictionary';
import { categorizeItem } from '../../../src/domain/categorization/categorizeItem';
import type { Category } from '../../../src/domain/category';
import type { Language } from '../../../src/domain/language';
import { anyLanguage, anyText, PROPERTY_OPTIONS } from '../parsing/arbitraries';

type Row = [language: Language, name: string, expectedCategory: Category];

const categorize = (name: string, language: Language = 'en') =>
  categorizeItem(name, getDictionary(language));

const testCategories = (behaviour: string, rows: Row[]) =>
  test.each(rows)(
    `${behaviour}: in %s, "%s" has %s`,
    (language, name, expected) => {
      expect(categorize(name, language).categories).toContain(expected);
    },
  );

describe('the result', () => {
  test.each([
    ['milk', ['grocery']],
    ['stamps', ['post_office']],
    ['plasters', ['pharmacy']],
    ['plaster', ['hardware']],
    ['batteries', ['grocery', 'hardware', 'pharmacy']],
    ['rechargeable AA batteries', ['grocery', 'hardware', 'pharmacy']],
    ['cold organic milk', ['grocery']],
  ])('has exactly the categories of the entry for %s', (name, categories) => {
    expect(categorize(name)).toMatchObject({
      categories,
      catSource: 'dictionary',
    });
  });

  test('has the emoji of the matched entry', () => {
    expect(categorize('ripe bananas').emoji).toBe('🍌');
  });

  test('has the bandage emoji for plasters', () => {
    expect(categorize('plasters').emoji).toBe('🩹');
  });

  test.each(['zorbplex', '豆腐', '12345', ''])(
    'is other with source none for the unknown name %j',
    name => {
      expect(categorize(name)).toEqual({
        categories: ['other'],
        catSource: 'none',
      });
    },
  );

  test('takes the categories of an override and the emoji of the dictionary', () => {
    expect(categorizeItem('milk', getDictionary('en'), ['pharmacy'])).toEqual({
      categories: ['pharmacy'],
      catSource: 'user',
      emoji: '🥛',
    });
  });

  test('keeps an override that has no category', () => {
    expect(categorizeItem('milk', getDictionary('en'), [])).toMatchObject({
      categories: [],
      catSource: 'user',
    });
  });

  test('is either other alone or distinct stores, for any text', () => {
    fc.assert(
      fc.property(anyText, anyLanguage, (text, language) => {
        const { categories } = categorize(text, language);

        expect(categories.length).toBeGreaterThan(0);
        expect(new Set(categories).size).toBe(categories.length);
        expect(categories.slice(1)).not.toContain('other');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('whole names', () => {
  testCategories('matches a synonym', [
    ['en', 'aubergine', 'grocery'],
    ['en', 'paracetamol', 'pharmacy'],
  ]);

  testCategories('ignores accents, case, spaces and plurals', [
    ['en', 'JALAPENO', 'grocery'],
    ['en', 'tooth paste', 'pharmacy'],
    ['en', 'drillbits', 'hardware'],
    ['es', 'champinon', 'grocery'],
    ['es', 'destornilladores', 'hardware'],
    ['de', 'Broetchen', 'grocery'],
    ['de', 'Zahnbürsten', 'pharmacy'],
    ['fr', 'oeufs', 'grocery'],
    ['fr', 'marteaux', 'hardware'],
  ]);

  test.each<Row>([
    ['fr', 'sablés', 'grocery'],
    ['fr', 'sablés au citron', 'grocery'],
    ['fr', 'sable', 'hardware'],
    ['es', 'uñas', 'pharmacy'],
    ['es', 'unas manzanas', 'grocery'],
    ['es', 'cuñas', 'hardware'],
    ['es', 'cunas', 'other'],
  ])(
    'distinguishes words that differ by an accent: in %s, "%s" is %s',
    (language, name, expected) => {
      expect(categorize(name, language).categories).toEqual([expected]);
    },
  );

  testCategories('matches an emoji', [['en', '🔨', 'hardware']]);
});

describe('head nouns', () => {
  testCategories('prefers the longest phrase at the end', [
    ['en', 'pure baking soda', 'grocery'],
    ['en', 'waterproof wood glue', 'hardware'],
    ['en', 'cherry cough drops', 'pharmacy'],
    ['en', 'pink press-on nails', 'pharmacy'],
  ]);

  testCategories('takes the last noun in English', [
    ['en', 'coconut shampoo', 'pharmacy'],
    ['en', 'garden peas', 'grocery'],
    ['en', 'walnut nightstand', 'other'],
  ]);

  testCategories('takes the first noun in Spanish and French', [
    ['es', 'champú de manzana', 'pharmacy'],
    ['es', 'mesa de café', 'other'],
    ['fr', 'dentifrice à la menthe', 'pharmacy'],
    ['fr', "chemise d'ouvrier", 'other'],
  ]);

  testCategories('takes the end of a German compound', [
    ['de', 'Walnussvollkornbrot', 'grocery'],
    ['de', 'Kirschzahnpasta', 'pharmacy'],
    ['de', 'Möbelscharniere', 'hardware'],
    ['de', 'Kaffeetisch', 'other'],
  ]);

  testCategories('lets a generic noun defer to its modifier', [
    ['en', 'wheelchair accessories', 'pharmacy'],
    ['en', 'faucet parts', 'hardware'],
    ['es', 'accesorios para taladros', 'hardware'],
    ['de', 'Rollatorzubehör', 'pharmacy'],
    ['fr', 'pièces de robinet', 'hardware'],
  ]);

  testCategories('lets a modifier decide an ambiguous head', [
    ['en', 'denture glue', 'pharmacy'],
    ['en', 'eyelash tape', 'pharmacy'],
  ]);

  testCategories('adds the store of a product that modifies the head', [
    ['en', 'mouthwash dispenser', 'pharmacy'],
    ['de', 'Rollstuhlrampe', 'pharmacy'],
  ]);

  testCategories('adds every store of a product modifier', [
    ['de', 'Zahnbürstenabdeckung', 'pharmacy'],
  ]);

  testCategories('applies a deciding modifier after a preposition', [
    ['es', 'ventilador para ordenador', 'other'],
    ['fr', 'filtre pour imprimante', 'other'],
    ['es', 'pilas para juguetes', 'grocery'],
  ]);

  testCategories('keeps the store of a product for a room or an occasion', [
    ['en', 'bedroom paint', 'hardware'],
    ['es', 'tarta de boda', 'grocery'],
    ['fr', 'peinture pour chambre', 'hardware'],
    ['de', 'Hochzeitstorte', 'grocery'],
  ]);

  testCategories('keeps clothes and furniture as other despite a store topic', [
    ['es', 'vestido de embarazo', 'other'],
    ['fr', 'canapé de relaxation', 'other'],
  ]);

  testCategories('matches the feminine form of an adjective', [
    ['es', 'manta ginecológica', 'pharmacy'],
    ['fr', 'eau exfoliatrice', 'pharmacy'],
  ]);

  testCategories('lets "toy" outrank the head', [
    ['en', 'toy hammer', 'other'],
    ['es', 'martillo de juguete', 'other'],
    ['de', 'Spielzeughammer', 'other'],
    ['fr', 'marteau jouet', 'other'],
  ]);

  testCategories('does not take a flavour for the head of a product title', [
    ['en', 'Colgate Whitening Toothpaste Clean Mint 4.8 oz', 'pharmacy'],
    ['en', 'Rust-Oleum Gloss Spray Paint Apple Red', 'hardware'],
  ]);
});

describe('verbs, sizes and clauses', () => {
  testCategories('skips a shopping verb', [
    ['en', 'buy milk', 'grocery'],
    ['en', "don't forget to pick up some aspirin", 'pharmacy'],
    ['es', 'comprar unos tornillos', 'hardware'],
    ['de', 'neue Schrauben kaufen', 'hardware'],
    ['fr', "acheter de l'aspirine", 'pharmacy'],
  ]);

  testCategories('skips a trailing size', [
    ['en', 'sunscreen SPF 50', 'pharmacy'],
    ['en', 'hinges 3 in', 'hardware'],
    ['es', 'ibuprofeno 600 mg', 'pharmacy'],
    ['de', 'Schrauben 4x40 mm', 'hardware'],
    ['fr', 'lime 200 mm', 'hardware'],
  ]);

  testCategories('skips a clause after the noun', [
    ['en', 'screws for the deck', 'hardware'],
    ['en', 'wood for the table', 'hardware'],
    ['en', 'tea with aspirin', 'grocery'],
    ['en', 'paint (olive)', 'hardware'],
    ['de', 'Schrauben für den Tisch', 'hardware'],
  ]);

  testCategories('lets an errand verb decide', [
    ['en', 'deposit check', 'bank'],
    ['en', 'mail birthday card', 'post_office'],
    ['en', 'go mail the rent check', 'post_office'],
    ['en', 'ship cookies to Sam', 'post_office'],
    ['es', 'enviar el libro', 'post_office'],
    ['de', 'Miete überweisen', 'bank'],
    ['de', 'Geburtstagskarte abschicken', 'post_office'],
    ['fr', 'poster les faire-part', 'post_office'],
  ]);

  testCategories('does not read the start of a term as an errand verb', [
    ['en', 'post hole digger blade', 'hardware'],
  ]);

  testCategories('applies the exceptions of an errand verb', [
    ['en', 'send email to Sam', 'other'],
    ['en', 'refill the propane', 'hardware'],
  ]);

  testCategories('reads a sum of money alone as cash', [
    ['en', 'get $40', 'bank'],
    ['fr', 'retirer 50 €', 'bank'],
    ['en', '$5 pizza', 'grocery'],
    ['en', '$5 zorbplex', 'other'],
  ]);

  testCategories('lets a store name decide', [
    ['en', 'go to the bank', 'bank'],
    ['en', 'pick up at CVS', 'pharmacy'],
    ['en', 'milk from Walgreens', 'pharmacy'],
    ['es', 'ir a correos', 'post_office'],
    ['de', 'Kerzen vom Baumarkt', 'hardware'],
    ['fr', 'passer à la banque', 'bank'],
  ]);

  testCategories('gives a chore no store', [
    ['en', 'clean the gutters', 'other'],
    ['de', 'Fenster putzen', 'other'],
  ]);
});

describe('inner phrases', () => {
  testCategories('uses a known phrase before an unknown word', [
    ['en', 'baking soda zorbplex', 'grocery'],
    ['en', 'zorb drill bit plex', 'hardware'],
    ['es', 'zorbplex ibuprofeno', 'pharmacy'],
    ['fr', 'zorbplex tournevis', 'hardware'],
    ['de', 'Schraubenzorb', 'hardware'],
  ]);
});

describe('typing errors', () => {
  testCategories('forgives one error in five or more letters', [
    ['en', 'brocoli', 'grocery'],
    ['en', 'asprin', 'pharmacy'],
    ['en', 'screwdirver', 'hardware'],
    ['en', 'tomattoes', 'grocery'],
    ['en', 'kucumber', 'grocery'],
    ['en', 'buy ibuprofin', 'pharmacy'],
    ['es', 'destornilador', 'hardware'],
    ['de', 'Schraubenziher', 'hardware'],
    ['fr', 'dentifrise', 'pharmacy'],
  ]);

  testCategories('prefers an everyday word', [['en', 'paches', 'grocery']]);

  testCategories('corrects a word that completes a longer phrase', [
    ['en', 'compresion socks', 'pharmacy'],
  ]);

  testCategories('does not correct a short word or two errors', [
    ['en', 'mlik', 'other'],
    ['en', 'brokoly', 'other'],
  ]);

  testCategories('never corrects a known word', [
    ['en', 'socks', 'other'],
    ['en', 'winter coat', 'other'],
    ['en', 'break', 'other'],
    ['de', 'Schule', 'other'],
  ]);
});

describe('languages', () => {
  testCategories('searches the active language first', [
    ['fr', 'pain', 'grocery'],
    ['fr', 'pain pour maman', 'grocery'],
    ['en', 'pain', 'pharmacy'],
    ['de', 'Hose', 'other'],
    ['en', 'hose', 'hardware'],
  ]);

  testCategories('falls back to English', [
    ['es', 'brass wood screws', 'hardware'],
    ['de', 'cough drops', 'pharmacy'],
    ['fr', 'fast pain relief gel', 'pharmacy'],
  ]);
});
