import { splitWords } from '../parsing/normalizeName';
import { singularizeWord } from '../parsing/singularizeWord';

/** The lookup word for "and" in every language and spelling. */
export const CONJUNCTION = '&';

const CONJUNCTION_WORDS = new Set(['and', 'n', 'und', 'y', 'et']);
const CONJUNCTION_SIGN = /[&+]/g;
const FRENCH_ELISION = /\b([dl])['’](?=[^\s])/gi;
const NON_ASCII = /[^ -~]/;
const COMBINING_MARK = /[\u0300-\u036F]/g;
const SYMBOL = /\p{So}/gu;

export const foldAccents = (text: string): string =>
  NON_ASCII.test(text)
    ? text
        .normalize('NFD')
        .replace(COMBINING_MARK, '')
        .replace(/ß/g, 'ss')
        .replace(/œ/g, 'oe')
        .replace(/æ/g, 'ae')
    : text;

const toLookupWord = (word: string): string =>
  CONJUNCTION_WORDS.has(word)
    ? CONJUNCTION
    : foldAccents(singularizeWord(word));

/** Splits `text` into lowercase, singular, unaccented words. */
export const toLookupWords = (text: string): string[] =>
  splitWords(
    (NON_ASCII.test(text) ? text.replace(SYMBOL, ' $& ') : text)
      .replace(CONJUNCTION_SIGN, ' and ')
      .replace(FRENCH_ELISION, '$1 '),
  ).map(toLookupWord);

/** Spaces are omitted so that "tooth paste" and "toothpaste" share a key. */
export const toLookupKey = (text: string): string =>
  toLookupWords(text).join('');

/** Returns the form that suggestions match by prefix; it keeps plurals. */
export const toSearchText = (text: string): string =>
  foldAccents(splitWords(text).join(' '));
