import { addToBucket } from './addToBucket';

/**
 * Words grouped by length with their first two letters, and by length with
 * their last two. One edit leaves at least one of the two pairs unchanged.
 */
export type SpellingIndex = Map<string, Spelling[]>;

interface Spelling {
  word: string;
  isEveryday: boolean;
}

export const MIN_TYPO_WORD_LENGTH = 5;

// Added to the edit cost, so that "paches" is "peaches" rather than "patches".
const RARE_WORD_COST = 1.5;
const LETTERS_ONLY = /^[a-z]+$/;

const getBucketKeys = (word: string, length: number): string[] => [
  word.slice(0, 2) + length,
  length + word.slice(-2),
];

export const addSpelling = (index: SpellingIndex, spelling: Spelling): void => {
  const { word } = spelling;
  if (word.length < MIN_TYPO_WORD_LENGTH - 1 || !LETTERS_ONLY.test(word)) {
    return;
  }
  for (const key of getBucketKeys(word, word.length)) {
    addToBucket(index, key, spelling);
  }
};

/**
 * Returns the cost of the one edit from `candidate` to `typedWord`, where a
 * more common kind of error costs less, or Infinity for any other pair.
 */
const getEditCost = (typedWord: string, candidate: string): number => {
  let index = 0;
  while (index < typedWord.length && typedWord[index] === candidate[index]) {
    index += 1;
  }
  const initialPenalty = index === 0 ? 2 : 0;
  if (typedWord.length !== candidate.length) {
    const isOmission = typedWord.length < candidate.length;
    const longer = isOmission ? candidate : typedWord;
    const shorter = isOmission ? typedWord : candidate;
    if (!longer.endsWith(shorter.slice(index))) {
      return Infinity;
    }
    const isDoubling = longer[index] === longer[index - 1];
    return initialPenalty + (isDoubling ? 0 : isOmission ? 1 : 2);
  }
  if (!candidate.endsWith(typedWord.slice(index + 2))) {
    return Infinity;
  }
  if (typedWord[index + 1] === candidate[index + 1]) {
    return initialPenalty + 2;
  }
  const isTransposition =
    typedWord[index] === candidate[index + 1] &&
    typedWord[index + 1] === candidate[index];
  return isTransposition ? 0 : Infinity;
};

/** Finds the most likely word one insertion, deletion, substitution or transposition away. */
export const findSpelling = (
  index: SpellingIndex,
  typedWord: string,
): string | undefined => {
  let bestWord: string | undefined;
  let bestCost = Infinity;
  for (const lengthChange of [1, 0, -1]) {
    for (const key of getBucketKeys(
      typedWord,
      typedWord.length + lengthChange,
    )) {
      for (const { word, isEveryday } of index.get(key) ?? []) {
        const cost =
          getEditCost(typedWord, word) + (isEveryday ? 0 : RARE_WORD_COST);
        if (cost < bestCost) {
          bestWord = word;
          bestCost = cost;
        }
      }
    }
  }
  return bestWord;
};
