import { splitWords } from '../parsing/normalizeName';
import { singularizeWord } from '../parsing/singularizeWord';

/** The lookup word for "and" in every language and spelling. */
export const CONJUNCTION = '&';

const CONJUNCTION_WORDS = new Set(['and', 'n', 'und', 'y', 'et']);
const PLAIN_TEXT = /^[a-zA-Z0-9 ]*$/;
const CONJUNCTION_SIGN = /[&+]/g;
const FRENCH_ELISION = /(^|\s)([dl])['’]/gi;
const NON_ASCII = /[^ -~]/;
const COMBINING_MARK = /[\u0300-\u036F]/g;
const SYMBOL = /(?![™®©])\p{S}/gu;
const ACCENT_AS_APOSTROPHE = /[`´]/g;

/** Words that are a different word without their accent: "uña" and "una". */
const ACCENT_SENSITIVE_WORDS = new Set(
  ['uña', 'cuña', 'moño', 'sablé'].flatMap(word => [word, `${word}s`]),
);

export const foldAccents = (text: string): string =>
  NON_ASCII.test(text)
    ? text
        .normalize('NFD')
        .replace(COMBINING_MARK, '')
        .replace(/ß/g, 'ss')
        .replace(/œ/g, 'oe')
        .replace(/æ/g, 'ae')
    : text;

const foldWord = (word: string): string =>
  ACCENT_SENSITIVE_WORDS.has(word) ? word : foldAccents(word);

/** Splits `text` into lowercase, unaccented words, with plurals as typed. */
export const toSurfaceWords = (text: string): string[] =>
  PLAIN_TEXT.test(text)
    ? splitWords(text)
    : splitWords(
        text
          .replace(ACCENT_AS_APOSTROPHE, "'")
          .replace(CONJUNCTION_SIGN, ' and ')
          .replace(SYMBOL, ' $& ')
          .replace(FRENCH_ELISION, '$1$2 '),
      ).map(foldWord);

export const toLookupWord = (surfaceWord: string): string => {
  if (CONJUNCTION_WORDS.has(surfaceWord)) {
    return CONJUNCTION;
  }
  const singular = singularizeWord(surfaceWord);
  return singular === surfaceWord ? singular : foldWord(singular);
};

/** Splits `text` into lowercase, unaccented, singular words. */
export const toLookupWords = (text: string): string[] =>
  toSurfaceWords(text).map(toLookupWord);

/** Spaces are omitted so that "tooth paste" and "toothpaste" share a key. */
export const toLookupKey = (text: string): string =>
  toLookupWords(text).join('');

/** Returns the form that suggestions match by prefix. */
export const toSearchText = (text: string): string =>
  foldAccents(toSurfaceWords(text).join(' '));

/** Checks whether `query` starts at a word of `searchText`; both are search texts. */
export const hasWordPrefix = (searchText: string, query: string): boolean =>
  searchText.startsWith(query) || searchText.includes(` ${query}`);
