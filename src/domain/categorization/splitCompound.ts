import type { Lexicon } from './dictionary';
import { isKnownToken, type Token, toToken } from './tokenizeName';

const MIN_PART_LENGTH = 2;
// A shorter known part is accepted only when the other part is known too.
const MIN_UNVERIFIED_PART_LENGTH = 4;
const MIN_COMPOUND_LENGTH = 6;
const MAX_COMPOUND_LENGTH = 40;

const isKnownPart = (token: Token, lexicon: Lexicon): boolean =>
  token.stem !== '' && isKnownToken(token, lexicon);

/**
 * Splits an unknown closed compound before its longest known ending, else after
 * its longest known start: "Dinkelvollkornbrot" ends with "Vollkornbrot".
 */
export const splitCompound = (token: Token, lexicon: Lexicon): Token[] => {
  const { surfaceWord } = token;
  if (
    surfaceWord.length < MIN_COMPOUND_LENGTH ||
    surfaceWord.length > MAX_COMPOUND_LENGTH ||
    isKnownToken(token, lexicon)
  ) {
    return [token];
  }
  const lastIndex = surfaceWord.length - MIN_PART_LENGTH;
  for (let index = MIN_PART_LENGTH + 1; index <= lastIndex; index += 1) {
    const head = toToken(surfaceWord.slice(index), lexicon);
    if (isKnownPart(head, lexicon)) {
      const modifier = toToken(surfaceWord.slice(0, index), lexicon);
      if (
        head.stem.length >= MIN_UNVERIFIED_PART_LENGTH ||
        isKnownPart(modifier, lexicon)
      ) {
        return [...splitCompound(modifier, lexicon), head];
      }
    }
  }
  for (
    let index = lastIndex - 1;
    index > MIN_UNVERIFIED_PART_LENGTH;
    index -= 1
  ) {
    const modifier = toToken(surfaceWord.slice(0, index), lexicon);
    if (isKnownPart(modifier, lexicon)) {
      return [modifier, toToken(surfaceWord.slice(index), lexicon)];
    }
  }
  return [token];
};
