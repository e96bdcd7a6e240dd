import { getDictionary } from '../../src/dictionary';
import { loadLanguage } from '../../src/dictionary/loadLanguage';
import { categorizeItem } from '../../src/domain/categorization/categorizeItem';
import { toLookupKey } from '../../src/domain/categorization/lookupWords';
import { parseEntry } from '../../src/domain/categorization/parseEntry';
import { LANGUAGES, type Language } from '../../src/domain/language';
import { formatName } from '../../src/domain/parsing/formatName';
import { normalizeName } from '../../src/domain/parsing/normalizeName';
import { parseLine } from '../../src/domain/parsing/parseLine';

const MIN_TERM_COUNTS = { en: 6000, es: 1500, de: 1500, fr: 1500 };

// Code points that Emoji 13 and later added. Android 10 does not render them.
const EMOJI_AFTER_UNICODE_12 =
  /[\u{1F6D6}-\u{1F6DF}\u{1F6FB}\u{1F6FC}\u{1F7F0}\u{1F90C}\u{1F972}\u{1F977}-\u{1F979}\u{1F9A3}\u{1F9A4}\u{1F9AB}-\u{1F9AD}\u{1F9CB}\u{1F9CC}\u{1FA74}-\u{1FA77}\u{1FA7B}-\u{1FA7F}\u{1FA83}-\u{1FA8F}\u{1FA96}-\u{1FAFF}]|\u200D/u;
const SINGLE_EMOJI = /^(?:\p{Emoji_Presentation}|\p{Emoji}\uFE0F)$/u;

const getEntries = (language: Language) =>
  loadLanguage(language).departments.flatMap(department =>
    department.entries.map(line => parseEntry(line, department)),
  );

const getTerms = (language: Language) =>
  getEntries(language).flatMap(({ term, synonyms, categories }) =>
    [term, ...synonyms].map(name => ({ name, categories })),
  );

/** Returns the groups of two or more terms that share a key. */
const findCollisions = (
  language: Language,
  toKey: (name: string) => string,
) => {
  const groups = new Map<string, ReturnType<typeof getTerms>>();
  for (const term of getTerms(language)) {
    const key = toKey(term.name);
    groups.set(key, [...(groups.get(key) ?? []), term]);
  }
  return [...groups.values()].filter(group => group.length > 1);
};

const describeGroup = (group: ReturnType<typeof getTerms>) =>
  group.map(term => `${term.name} [${term.categories}]`).join(' = ');

describe.each(LANGUAGES)('the %s departments', language => {
  test('have no duplicate terms', () => {
    const duplicates = findCollisions(language, name =>
      normalizeName(name).replace(/ /g, ''),
    );

    expect(duplicates.map(describeGroup)).toEqual([]);
  });

  test('have no terms with the same lookup key and different categories', () => {
    const conflicts = findCollisions(language, toLookupKey).filter(
      group =>
        new Set(group.map(term => [...term.categories].sort().join())).size > 1,
    );

    expect(conflicts.map(describeGroup)).toEqual([]);
  });

  test('have the minimum number of terms', () => {
    expect(getTerms(language).length).toBeGreaterThanOrEqual(
      MIN_TERM_COUNTS[language],
    );
  });

  test('have only well-formed terms', () => {
    const malformedNames = getTerms(language)
      .map(term => term.name)
      .filter(name => !/^[\p{L}\d](?:[^,\p{So}]*[^,\s])?$/u.test(name));

    expect(malformedNames).toEqual([]);
  });

  test('have only terms that parse as one item without a quantity', () => {
    const dictionary = getDictionary(language);
    const alteredNames = getTerms(language)
      .map(term => term.name)
      .filter(
        name => parseLine(name, dictionary).items[0]?.name !== formatName(name),
      );

    expect(alteredNames).toEqual([]);
  });

  test('have only terms that get the categories of their department', () => {
    const dictionary = getDictionary(language);
    const miscategorizedTerms = getTerms(language).filter(
      ({ name, categories }) =>
        [...categorizeItem(name, dictionary).categories].sort().join() !==
        [...categories].sort().join(),
    );

    expect(miscategorizedTerms).toEqual([]);
  });

  test('use only single emoji from Unicode 12 or earlier', () => {
    const emojis = new Set(
      getEntries(language).flatMap(entry => entry.emoji ?? []),
    );

    expect(
      [...emojis].filter(
        emoji =>
          !SINGLE_EMOJI.test(emoji) || EMOJI_AFTER_UNICODE_12.test(emoji),
      ),
    ).toEqual([]);
  });

  test('never combine other with a store category', () => {
    const mixedEntries = getEntries(language).filter(
      ({ categories }) => categories.includes('other') && categories.length > 1,
    );

    expect(mixedEntries).toEqual([]);
  });
});
