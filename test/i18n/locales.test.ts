import { LANGUAGES, type Language } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;

const flattenMessages = (messages: object, prefix = ''): [string, string][] =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );

const getMessages = (language: Language) =>
  flattenMessages(
    createI18n(language).getResourceBundle(language, 'translation'),
  );

const getKeys = (language: Language) =>
  getMessages(language)
    .map(([key]) => key)
    .sort();

const getPlaceholders = (language: Language) =>
  Object.fromEntries(
    getMessages(language).map(([key, text]) => [
      key,
      text.match(PLACEHOLDER_PATTERN)?.sort(),
    ]),
  );

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  'the %s locale',
  language => {
    test('has the keys of English', () => {
      expect(getKeys(language)).toEqual(getKeys('en'));
    });

    test('has the placeholders of English in each message', () => {
      expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
    });

    test('copies no sentence from English', () => {
      const englishMessages = new Map(getMessages('en'));

      const copiedSentences = getMessages(language).filter(
        ([key, text]) =>
          text.endsWith('.') && text === englishMessages.get(key),
      );

      expect(copiedSentences).toEqual([]);
    });
  },
);

// A list holds at most 10,000 records. Spanish and French have a further form only for millions.
test.each(LANGUAGES)(
  'the %s locale has each plural form for counts up to 10,000',
  language => {
    const rules = new Intl.PluralRules(language);
    const forms = new Set(
      Array.from({ length: 10_001 }, (_, count) => rules.select(count)),
    );
    const keys = getKeys(language);

    const expectedKeys = keys
      .filter(key => /_(one|other)$/.test(key))
      .flatMap(key => [...forms].map(form => key.replace(/[a-z]+$/, form)));

    expect(expectedKeys).not.toEqual([]);
    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  },
);

test.each(['Ben & Jerry’s <3', '{{count}} $t(common.back)', '$& $1'])(
  'the name %s is inserted as plain text',
  name => {
    expect(createI18n('en').t('toast.checked', { name })).toBe(`Got “${name}”`);
  },
);
