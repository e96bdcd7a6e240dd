import type { Dictionary } from './dictionary';
import { CONJUNCTION, toLookupKey, toLookupWords } from './lookupWords';

export const MAX_PHRASE_WORDS = 6;

// Bounds the work per conjunction in a long paste.
const MAX_CONTEXT_LENGTH = 60;

const hasKey = (key: string, dictionary: Dictionary): boolean =>
  dictionary.lexicons.some(lexicon => lexicon.entriesByKey.has(key));

export const isKnownTerm = (text: string, dictionary: Dictionary): boolean =>
  hasKey(toLookupKey(text), dictionary);

/** Returns the word count of the longest term at the start of `words`, or 0. */
export const countLeadingPhraseWords = (
  words: string[],
  dictionary: Dictionary,
): number => {
  let wordCount = Math.min(words.length, MAX_PHRASE_WORDS);
  while (
    wordCount > 0 &&
    !hasKey(words.slice(0, wordCount).join(''), dictionary)
  ) {
    wordCount -= 1;
  }
  return wordCount;
};

/** Checks whether a term spans the conjunction between the two texts. */
export const isInsidePhrase = (
  textBefore: string,
  textAfter: string,
  dictionary: Dictionary,
): boolean => {
  const wordsBefore = toLookupWords(
    textBefore.slice(-MAX_CONTEXT_LENGTH),
  ).slice(2 - MAX_PHRASE_WORDS);
  const wordsAfter = toLookupWords(textAfter.slice(0, MAX_CONTEXT_LENGTH));
  return wordsBefore.some((_word, index) => {
    const leadingWords = [...wordsBefore.slice(index), CONJUNCTION];
    return (
      countLeadingPhraseWords([...leadingWords, ...wordsAfter], dictionary) >
      leadingWords.length
    );
  });
};
