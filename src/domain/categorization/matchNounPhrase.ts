import type { Category } from '../category';
import type { DictionaryEntry, DictionaryMatch, Lexicon } from './dictionary';
import { type CategoryScore, scoreCategories } from './scoreCategories';
import { joinWords, type Phrase } from './segmentPhrases';
import {
  isFood,
  isProductTitle,
  isWeakPhrase,
  type WeightedPhrase,
  weighPhrases,
} from './weighPhrases';

// A name without any term is categorized only on clear evidence from its words.
const MIN_USAGE_SCORE = 0.65;
const MIN_SINGLE_WORD_USAGE_SCORE = 1;
// A second store is added when its score is within this distance of the best.
const MAX_TIE_DISTANCE = 0.7;

const addCategories = (
  entry: DictionaryEntry,
  categories: Category[],
): DictionaryMatch => ({
  categories: [...new Set([...entry.categories, ...categories])],
  emoji: entry.emoji,
});

/** Matches by a modifier that outranks the head noun: "toy hammer". */
export const matchDecidingModifier = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): DictionaryMatch | undefined => {
  const tokens = clauses.flat().flatMap(phrase => phrase.tokens);
  const rule = clauses[0]
    ?.map(phrase =>
      lexicon.grammarIndex.decidingModifiers.get(joinWords(phrase.tokens)),
    )
    .find(
      candidate =>
        candidate &&
        !tokens.some(token => candidate.exceptions.has(token.word)),
    );
  return rule && { categories: rule.categories };
};

/**
 * Matches the longest term in head position, unless the dictionary uses the
 * same word in `bestCategory` too, as it does "glue" in "lash glue".
 */
const matchHeadTerm = (
  clauses: Phrase[][],
  bestCategory: Category,
  lexicon: Lexicon,
): DictionaryMatch | undefined => {
  const head = clauses[0]?.[0];
  if (
    !head?.entry ||
    head.entry.categories.includes('other') ||
    isWeakPhrase(head, lexicon) ||
    isProductTitle(clauses, lexicon)
  ) {
    return undefined;
  }
  const usage =
    head.tokens.length === 1
      ? lexicon.wordStatistics.usageByStem.get(head.tokens[0]?.stem ?? '')
      : undefined;
  if (
    usage &&
    usage.asHead[bestCategory] + usage.asModifier[bestCategory] > 0
  ) {
    return undefined;
  }
  return isFood(head) || bestCategory === 'other'
    ? head.entry
    : addCategories(head.entry, [bestCategory]);
};

/** Returns the entries of the terms in the name, the heaviest first. */
const getInnerTerms = (phrases: WeightedPhrase[]): DictionaryEntry[] =>
  phrases
    .filter(({ role }) => role !== 'weak')
    .sort((a, b) => b.weight - a.weight)
    .flatMap(({ phrase }) => phrase.entry ?? []);

/** Returns the best category, and the second when both are stores and close. */
const selectCategories = (
  best: CategoryScore,
  second: CategoryScore,
): Category[] =>
  best.category !== 'other' &&
  second.category !== 'other' &&
  best.score - second.score < MAX_TIE_DISTANCE
    ? [best.category, second.category]
    : [best.category];

/** Matches by the head noun, then by any term in the name, then by word usage. */
export const matchNounPhrase = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): DictionaryMatch | undefined => {
  const phrases = weighPhrases(clauses, lexicon);
  const [best, second] = scoreCategories(phrases, lexicon);
  if (!best || !second) {
    return undefined;
  }
  const headTerm = matchHeadTerm(clauses, best.category, lexicon);
  if (headTerm) {
    return headTerm;
  }
  const categories = selectCategories(best, second);
  const innerTerms = getInnerTerms(phrases);
  const innerTerm = innerTerms.find(entry =>
    entry.categories.includes(best.category),
  );
  if (innerTerm) {
    return addCategories(innerTerm, categories);
  }
  const minScore =
    phrases.length > 1 ? MIN_USAGE_SCORE : MIN_SINGLE_WORD_USAGE_SCORE;
  if (innerTerms.length > 0 || best.score >= minScore) {
    return { categories };
  }
  // Only weak words remain, such as "bags" in "zorbplex bags".
  return phrases.find(({ phrase }) =>
    phrase.entry?.categories.includes(best.category),
  )?.phrase.entry;
};
