import type { Category } from '../category';
import type { CategoryRule, Grammar } from '../grammar';
import { CONJUNCTION, toLookupKey, toLookupWords } from './lookupWords';

interface IndexedRule {
  categories: Category[];
  exceptions: Set<string>;
}

/** The word lists of a `Grammar`, keyed by lookup key. */
export interface GrammarIndex {
  /** Words that are left out of a stem key: articles, "of", "and". */
  functionWords: Set<string>;
  prepositions: Set<string>;
  numberWords: Set<string>;
  sizeUnits: Set<string>;
  shoppingVerbs: Set<string>;
  choreVerbs: Set<string>;
  errandVerbs: Map<string, IndexedRule>;
  decidingModifiers: Map<string, IndexedRule>;
  genericNouns: Set<string>;
  descriptors: Set<string>;
  /** Every word of the grammar, and the stems of its common words. */
  knownWords: Set<string>;
}

const toKeySet = (...lists: string[][]): Set<string> =>
  new Set(lists.flat().map(toLookupKey));

const toRuleMap = (rules: CategoryRule[]): Map<string, IndexedRule> =>
  new Map(
    rules.flatMap(({ phrases, categories, exceptions = [] }) => {
      const rule = { categories, exceptions: toKeySet(exceptions) };
      return phrases.map(phrase => [toLookupKey(phrase), rule] as const);
    }),
  );

const applyStemRules = (word: string, grammar: Grammar): string =>
  grammar.stemRules.reduce(
    (stem, [pattern, replacement]) => stem.replace(pattern, replacement),
    word,
  );

export const buildGrammarIndex = (grammar: Grammar): GrammarIndex => {
  const { stopWords, partitives, prepositions } = grammar;
  const index = {
    functionWords: toKeySet(stopWords, partitives, prepositions).add(
      CONJUNCTION,
    ),
    prepositions: toKeySet(prepositions),
    numberWords: toKeySet(grammar.numberWords),
    sizeUnits: toKeySet(grammar.sizeUnits),
    shoppingVerbs: toKeySet(grammar.shoppingVerbs),
    choreVerbs: toKeySet(grammar.choreVerbs),
    errandVerbs: toRuleMap(grammar.errandVerbs),
    decidingModifiers: toRuleMap(grammar.decidingModifiers),
    genericNouns: toKeySet(grammar.genericNouns),
    descriptors: toKeySet(grammar.descriptors),
  };
  const commonWords = toLookupWords(grammar.commonWords.join(' '));
  const knownWords = new Set([
    ...Object.values(index).flatMap(words => [...words.keys()]),
    ...commonWords,
    ...commonWords.map(word => applyStemRules(word, grammar)),
  ]);
  return { ...index, knownWords };
};

/** Returns the stem of a lookup word, or '' for a function word. */
export const toStem = (
  word: string,
  grammar: Grammar,
  grammarIndex: GrammarIndex,
): string =>
  grammarIndex.functionWords.has(word) ? '' : applyStemRules(word, grammar);
