import type { Category } from '../category';
import type { CategoryRule, Grammar } from '../grammar';
import { CONJUNCTION, toLookupKey, toLookupWords } from './lookupWords';

/** The word lists of a `Grammar`, keyed by lookup key. */
export interface GrammarIndex {
  /** Words that are left out of a stem key: articles, "of", "and". */
  functionWords: Set<string>;
  prepositions: Set<string>;
  shoppingVerbs: Set<string>;
  choreVerbs: Set<string>;
  errandVerbs: Map<string, Category[]>;
  decidingModifiers: Map<string, Category[]>;
  /** Generic nouns, descriptors and units: words that defer to any product. */
  weakWords: Set<string>;
  /** Every word of the grammar. */
  knownWords: Set<string>;
}

const toKeySet = (...lists: string[][]): Set<string> =>
  new Set(lists.flat().map(toLookupKey));

const toCategoryMap = (rules: CategoryRule[]): Map<string, Category[]> =>
  new Map(
    rules.flatMap(({ phrases, categories }) =>
      phrases.map(phrase => [toLookupKey(phrase), categories] as const),
    ),
  );

export const buildGrammarIndex = (grammar: Grammar): GrammarIndex => {
  const { stopWords, partitives, prepositions } = grammar;
  const index = {
    functionWords: toKeySet(stopWords, partitives, prepositions).add(
      CONJUNCTION,
    ),
    prepositions: toKeySet(prepositions),
    shoppingVerbs: toKeySet(grammar.shoppingVerbs),
    choreVerbs: toKeySet(grammar.choreVerbs),
    errandVerbs: toCategoryMap(grammar.errandVerbs),
    decidingModifiers: toCategoryMap(grammar.decidingModifiers),
    weakWords: toKeySet(grammar.genericNouns, grammar.descriptors),
  };
  const knownWords = new Set([
    ...Object.values(index).flatMap(words => [...words.keys()]),
    ...toLookupWords(grammar.commonWords.join(' ')),
  ]);
  return { ...index, knownWords };
};

/** Returns the stem of a lookup word, or '' for a function word. */
export const toStem = (
  word: string,
  grammar: Grammar,
  grammarIndex: GrammarIndex,
): string =>
  grammarIndex.functionWords.has(word)
    ? ''
    : grammar.stemRules.reduce(
        (stem, [pattern, replacement]) => stem.replace(pattern, replacement),
        word,
      );
