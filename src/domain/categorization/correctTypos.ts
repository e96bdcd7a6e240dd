import type { Lexicon } from './dictionary';
import { findSpelling, MIN_TYPO_WORD_LENGTH } from './spellingIndex';
import { isKnownToken, type Token, toToken } from './tokenizeName';

const isKnownWord = (surfaceWord: string, lexicons: Lexicon[]): boolean =>
  lexicons.some(lexicon =>
    isKnownToken(toToken(surfaceWord, lexicon), lexicon),
  );

const correctToken = (
  token: Token,
  lexicon: Lexicon,
  allLexicons: Lexicon[],
): Token => {
  const { surfaceWord, word } = token;
  if (
    surfaceWord.length < MIN_TYPO_WORD_LENGTH ||
    isKnownWord(surfaceWord, allLexicons)
  ) {
    return token;
  }
  const { spellingIndex } = lexicon;
  const spelling =
    findSpelling(spellingIndex, surfaceWord) ??
    (word !== surfaceWord && word.length >= MIN_TYPO_WORD_LENGTH
      ? findSpelling(spellingIndex, word)
      : undefined);
  const correctedToken = spelling ? toToken(spelling, lexicon) : token;
  return lexicon.entriesByKey.get(correctedToken.word)?.kind === 'topic'
    ? token
    : correctedToken;
};

/**
 * Replaces each word that none of `allLexicons` knows with a word of `lexicon`
 * one edit away. Returns undefined when no word changes.
 */
export const correctTypos = (
  tokens: Token[],
  lexicon: Lexicon,
  allLexicons: Lexicon[],
): Token[] | undefined => {
  const correctedTokens = tokens.map(token =>
    correctToken(token, lexicon, allLexicons),
  );
  return correctedTokens.some((token, index) => token !== tokens[index])
    ? correctedTokens
    : undefined;
};
