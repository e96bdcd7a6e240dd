const WHITESPACE_RUN = /[\s\p{Cc}\u200B]+/gu;
// The lookahead keeps the casing of names such as "iPhone" and "pH strips".
const LOWERCASE_INITIAL = /^\p{Ll}(?!\p{Lu})/u;

export const collapseSpaces = (text: string): string =>
  text.replace(WHITESPACE_RUN, ' ').trim();

/** Uppercases `letter` unless the mapping is lossy, as from "ß" to "SS". */
const capitalizeLetter = (letter: string): string => {
  const uppercase = letter.toUpperCase();
  return uppercase.toLowerCase() === letter ? uppercase : letter;
};

/** Returns the display form of a name: as typed, with a capital first letter. */
export const formatName = (text: string): string =>
  collapseSpaces(text).replace(LOWERCASE_INITIAL, capitalizeLetter);
