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

const foldAccents = (text: string): string =>
  NON_ASCII.test(text)
    ? text
        .normalize('NFD')
        .replace(COMBINING_MARK, '')
        .replace(/ß/g, 'ss')
        .replace(/œ/g, 'oe')
        .replace(/æ/g, 'ae')
    : text;

/** Splits `text` into lowercase, unaccented words, with plurals as typed. */
export const toSurfaceWords = (text: string): string[] =>
  splitWords(
    PLAIN_TEXT.test(text)
      ? text
      : foldAccents(text.toLowerCase())
          .replace(ACCENT_AS_APOSTROPHE, "'")
          .replace(CONJUNCTION_SIGN, ' and ')
          .replace(SYMBOL, ' $& ')
          .replace(FRENCH_ELISION, '$1$2 '),
  );

export const toLookupWord = (surfaceWord: string): string => {
  if (CONJUNCTION_WORDS.has(surfaceWord)) {
    return CONJUNCTION;
  }
  const singular = singularizeWord(surfaceWord);
  return singular === surfaceWord ? singular : foldAccents(singular);
};

/** Splits `text` into lowercase, unaccented, singular words. */
export const toLookupWords = (text: string): string[] =>
  toSurfaceWords(text).map(toLookupWord);

/** Spaces are omitted so that "tooth paste" and "toothpaste" share a key. */
export const toLookupKey = (text: string): string =>
  toLookupWords(text).join('');

/** Returns the form that suggestions match by prefix. */
export const toSearchText = (text: string): string =>
  toSurfaceWords(text).join(' ');

/** Checks whether `query` starts at a word of `searchText`; both are search texts. */
export const hasWordPrefix = (searchText: string, query: string): boolean =>
  searchText.startsWith(query) || searchText.includes(` ${query}`);
