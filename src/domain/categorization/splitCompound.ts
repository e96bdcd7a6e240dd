import type { Lexicon } from './dictionary';
import { isKnownToken, type Token, toToken } from './tokenizeName';

const MIN_MODIFIER_LENGTH = 3;
const MIN_HEAD_LENGTH = 2;
// A known part shorter than this can be a coincidence, as "Ei" is in "Brei".
const MIN_RELIABLE_LENGTH = 5;
const MIN_FALLBACK_LENGTH = 4;
const MAX_COMPOUND_LENGTH = 40;

interface Split {
  modifier: Token;
  head: Token;
}

const isKnownPart = (token: Token, lexicon: Lexicon, minLength = 0): boolean =>
  token.surfaceWord.length >= minLength &&
  token.stem !== '' &&
  isKnownToken(token, lexicon);

/** Returns every way to split the word in two, the longest head first. */
const getSplits = (surfaceWord: string, lexicon: Lexicon): Split[] => {
  const splits: Split[] = [];
  for (
    let index = MIN_MODIFIER_LENGTH;
    index <= surfaceWord.length - MIN_HEAD_LENGTH;
    index += 1
  ) {
    splits.push({
      modifier: toToken(surfaceWord.slice(0, index), lexicon),
      head: toToken(surfaceWord.slice(index), lexicon),
    });
  }
  return splits;
};

/**
 * Splits an unknown closed compound into known parts, where it has any:
 * "Dinkelvollkornbrot" becomes "Dinkel" and "Vollkornbrot".
 */
export const splitCompound = (token: Token, lexicon: Lexicon): Token[] => {
  if (
    token.surfaceWord.length > MAX_COMPOUND_LENGTH ||
    isKnownToken(token, lexicon)
  ) {
    return [token];
  }
  const splits = getSplits(token.surfaceWord, lexicon);
  const split =
    splits.find(
      ({ modifier, head }) =>
        isKnownPart(head, lexicon, MIN_RELIABLE_LENGTH) ||
        (isKnownPart(head, lexicon) && isKnownPart(modifier, lexicon)),
    ) ??
    splits.find(({ head }) =>
      isKnownPart(head, lexicon, MIN_FALLBACK_LENGTH),
    ) ??
    splits
      .reverse()
      .find(
        ({ modifier, head }) =>
          head.surfaceWord.length > MIN_HEAD_LENGTH &&
          isKnownPart(modifier, lexicon, MIN_FALLBACK_LENGTH),
      );
  return split
    ? [
        ...splitCompound(split.modifier, lexicon),
        ...splitCompound(split.head, lexicon),
      ]
    : [token];
};
