import { singularizeWord } from './singularizeWord';

const PLAIN_TEXT = /^[a-z0-9]+(?: [a-z0-9]+)*$/;
// Apostrophes, trademark signs and invisible characters: removed with no space.
const IGNORED_CHARACTERS =
  /['`´‘’ʼ™®©\u00AD\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\u200C|\u200D|\uFE0E|\uFE0F/g;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const FRACTION_SLASH = /\u2044/g;
const DECIMAL_COMMA = /(\d),(?=\d)/g;
const LEADING_DECIMAL_POINT = /(^|\s)\.(?=\d)/g;
// A point or slash between digits is kept, so "1/2 in" differs from "12 in".
const WORD = /(?:[^\p{P}\p{Cc}\s\u200B]|(?<=\d)[./](?=\d))+/gu;

/** Splits `text` into lowercase, NFKC-normalized words without punctuation. */
export const splitWords = (text: string): string[] => {
  const lowercaseText = text.toLowerCase();
  if (PLAIN_TEXT.test(lowercaseText)) {
    return lowercaseText.split(' ');
  }
  return (
    lowercaseText
      .replace(IGNORED_CHARACTERS, '')
      .replace(VULGAR_FRACTION, ' $&')
      .normalize('NFKC')
      // NFKC can produce uppercase letters and apostrophes.
      .toLowerCase()
      .replace(IGNORED_CHARACTERS, '')
      .normalize('NFKC')
      .replace(FRACTION_SLASH, '/')
      .replace(DECIMAL_COMMA, '$1.')
      .replace(LEADING_DECIMAL_POINT, ' 0.')
      .match(WORD) ?? []
  );
};

/**
 * Returns the identity of a name for de-duplication and overrides. It is
 * independent of the app's language, and empty only when `name` has nothing
 * but punctuation, spaces and invisible characters.
 */
export const normalizeName = (name: string): string =>
  splitWords(name).map(singularizeWord).join(' ');
