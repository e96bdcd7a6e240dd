import type { DictionaryEntry, Lexicon } from './dictionary';
import { MAX_PHRASE_WORDS } from './findPhrase';
import type { Token } from './tokenizeName';

/** A run of tokens that is one dictionary term, or a single token that is none. */
export interface Phrase {
  tokens: Token[];
  entry?: DictionaryEntry;
}

export const joinWords = (tokens: Token[]): string =>
  tokens.reduce((key, token) => key + token.word, '');

// Shorter stems collide: "ham" and "hame", "cap" and "cape".
const MIN_STEM_KEY_LENGTH = 4;

/** Finds the entry for exactly `tokens`, by their words and then their stems. */
export const findEntry = (
  tokens: Token[],
  lexicon: Lexicon,
): DictionaryEntry | undefined => {
  let key = '';
  let stemKey = '';
  for (const { word, stem } of tokens) {
    key += word;
    stemKey += stem;
  }
  const canMatchStem =
    stemKey.length >= MIN_STEM_KEY_LENGTH &&
    tokens[0]?.stem &&
    tokens[tokens.length - 1]?.stem;
  return (
    lexicon.entriesByKey.get(key) ??
    (canMatchStem ? lexicon.entriesByStem.get(stemKey) : undefined)
  );
};

/** Segments `tokens` into phrases, taking the longest term from the head's side. */
export const segmentPhrases = (tokens: Token[], lexicon: Lexicon): Phrase[] => {
  const isHeadFirst = lexicon.grammar.headPosition === 'first';
  const phrases: Phrase[] = [];
  let remainingTokens = tokens;
  while (remainingTokens.length > 0) {
    let length = Math.min(remainingTokens.length, MAX_PHRASE_WORDS) + 1;
    let phrase: Phrase;
    do {
      length -= 1;
      const run = isHeadFirst
        ? remainingTokens.slice(0, length)
        : remainingTokens.slice(-length);
      phrase = { tokens: run, entry: findEntry(run, lexicon) };
    } while (!phrase.entry && length > 1);
    phrases.push(phrase);
    remainingTokens = isHeadFirst
      ? remainingTokens.slice(length)
      : remainingTokens.slice(0, -length);
  }
  return isHeadFirst ? phrases : phrases.reverse();
};
