import type { Lexicon } from './dictionary';
import { toStem } from './grammarIndex';
import { toLookupWord, toSurfaceWords } from './lookupWords';

export interface Token {
  /** Lowercase and unaccented, with the plural as typed. */
  surfaceWord: string;
  /** The singular of `surfaceWord`. */
  word: string;
  /** Empty for a function word. */
  stem: string;
}

/** The word that stands for punctuation between two clauses. */
export const CLAUSE_BREAK = '|';

const CLAUSE_PUNCTUATION = /[;:|()[\]]|,(?!\d)|\s[-–—]\s/;

export const splitClauseWords = (name: string): string[] =>
  name
    .split(CLAUSE_PUNCTUATION)
    .map(toSurfaceWords)
    .filter(words => words.length > 0)
    .flatMap((words, index) => (index > 0 ? [CLAUSE_BREAK, ...words] : words));

export const toToken = (surfaceWord: string, lexicon: Lexicon): Token => {
  const word = toLookupWord(surfaceWord);
  const stem = toStem(word, lexicon.grammar, lexicon.grammarIndex);
  return { surfaceWord, word, stem };
};

export const isKnownToken = (
  { word, stem }: Token,
  lexicon: Lexicon,
): boolean =>
  lexicon.wordStatistics.usageByStem.has(stem) ||
  lexicon.entriesByKey.has(word) ||
  lexicon.grammarIndex.knownWords.has(word) ||
  lexicon.grammarIndex.knownWords.has(stem);
