import { getDictionary } from '../../../src/dictionary';
import {
  applySuggestion,
  type SuggestionOptions,
  suggestNames,
} from '../../../src/domain/categorization/suggestNames';
import { normalizeName } from '../../../src/domain/parsing/normalizeName';

const createRecentItems = (...names: string[]) =>
  names.map(name => ({ name, normName: normalizeName(name) }));

const suggest = (text: string, options: Partial<SuggestionOptions> = {}) =>
  suggestNames(text, {
    dictionary: getDictionary('en'),
    recentItems: [],
    excludedNormNames: new Set(),
    limit: 5,
    ...options,
  });

const suggestNamesOnly = (...parameters: Parameters<typeof suggest>) =>
  suggest(...parameters).map(suggestion => suggestion.name);

describe('suggestNames', () => {
  test('completes an accent-sensitive word from its prefix', () => {
    expect(
      suggestNamesOnly('lima de uñ', { dictionary: getDictionary('es') }),
    ).toContain('Lima de uñas');
  });

  test('puts an everyday item first, with its emoji', () => {
    expect(suggest('mi')[0]).toEqual({ name: 'Milk', emoji: '🥛' });
  });

  test('puts recent items before the dictionary', () => {
    const recentItems = createRecentItems('Eggs', 'Miso paste');

    expect(suggestNamesOnly('mi', { recentItems }).slice(0, 2)).toEqual([
      'Miso paste',
      'Milk',
    ]);
  });

  test('lists a recent item that is also a dictionary term once', () => {
    const names = suggestNamesOnly('banan', {
      recentItems: createRecentItems('Banana'),
    });

    expect(names).toContain('Banana');
    expect(names).not.toContain('Bananas');
  });

  test.each(['', '  ', 'milk, ', '2 lb '])(
    'gives only recent items for %j',
    text => {
      expect(
        suggestNamesOnly(text, {
          recentItems: createRecentItems('Eggs', 'Tea'),
        }),
      ).toEqual(['Eggs', 'Tea']);
    },
  );

  test.each([
    'milk, ban',
    'milk\n- ban',
    'milk and ban',
    '6 ban',
    '2 lb of ban',
    'ban x6',
    '豆腐、BAN',
  ])('completes only the name being typed in %j', text => {
    expect(suggestNamesOnly(text)[0]).toBe('Bananas');
  });

  test('matches a later word of a name', () => {
    expect(suggestNamesOnly('milk')).toContain('Oat milk');
  });

  test('ignores accents', () => {
    expect(suggestNamesOnly('jalapen')[0]).toBe('Jalapeños');
  });

  test('puts the active language before English', () => {
    expect(
      suggestNamesOnly('mil', { dictionary: getDictionary('de') })[0],
    ).toBe('Milch');
  });

  test('leaves out excluded items', () => {
    const options = {
      recentItems: createRecentItems('Milk'),
      excludedNormNames: new Set(['milk']),
    };

    expect(suggestNamesOnly('mi', options)).not.toContain('Milk');
  });

  test('leaves out topic words', () => {
    expect(suggestNamesOnly('unsweetene')).not.toContain('Unsweetened');
  });

  test('returns at most the limit', () => {
    expect(suggest('c', { limit: 3 })).toHaveLength(3);
  });

  test('returns nothing for an unknown name', () => {
    expect(suggest('zorbplex')).toEqual([]);
  });
});

describe('applySuggestion', () => {
  test.each([
    ['', 'Eggs', 'Eggs'],
    ['eg', 'Eggs', 'Eggs'],
    ['milk, ', 'Eggs', 'milk, Eggs'],
    ['egg rolls,eg', 'Eggs', 'egg rolls,Eggs'],
    ['milk\n- eg', 'Eggs', 'milk\n- Eggs'],
    ['milk and eg', 'Eggs', 'milk and Eggs'],
    ['milk and ch', 'Mac and cheese', 'milk and Mac and cheese'],
    ['peanut bu', 'Peanut butter', 'Peanut butter'],
    ['milk', 'Oat milk', 'Oat milk'],
    ['7 u', '7 Up', '7 Up'],
  ])('replaces only the last name in %j with %s', (text, name, expected) => {
    expect(applySuggestion(text, name)).toBe(expected);
  });

  test.each([
    ['milk, 2 lb app', 'Apples', 'milk, 2 lb Apples'],
    ['2 lb ', 'Apples', '2 lb Apples'],
    ['1,5 kg pea', 'Pears', '1,5 kg Pears'],
    ['bag x6', 'Bagels', 'Bagels x6'],
    ["2 kg d'ora", 'Oranges', "2 kg d'Oranges"],
  ])('keeps the quantity in %j', (text, name, expected) => {
    expect(applySuggestion(text, name)).toBe(expected);
  });
});
