import type { Lexicon } from './dictionary';
import { isKnownToken, type Token, toToken } from './tokenizeName';

const MIN_MODIFIER_LENGTH = 3;
const MIN_HEAD_LENGTH = 2;
// A shorter known part is accepted only when the other part is known too.
const MIN_UNVERIFIED_PART_LENGTH = 5;
const MAX_COMPOUND_LENGTH = 40;

interface Split {
  modifier: Token;
  head: Token;
}

const isKnownPart = (token: Token, lexicon: Lexicon): boolean =>
  token.stem !== '' && isKnownToken(token, lexicon);

const isUnverifiedPart = (
  token: Token,
  lexicon: Lexicon,
  minLength: number,
): boolean =>
  token.surfaceWord.length >= minLength && isKnownPart(token, lexicon);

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
        isUnverifiedPart(head, lexicon, MIN_UNVERIFIED_PART_LENGTH) ||
        (isKnownPart(head, lexicon) && isKnownPart(modifier, lexicon)),
    ) ??
    splits.find(
      ({ head }) => isUnverifiedPart(head, lexicon, 4) && head.stem.length >= 4,
    ) ??
    splits
      .reverse()
      .find(
        ({ modifier, head }) =>
          head.surfaceWord.length > 2 && isUnverifiedPart(modifier, lexicon, 4),
      );
  return split
    ? [
        ...splitCompound(split.modifier, lexicon),
        ...splitCompound(split.head, lexicon),
      ]
    : [token];
};
