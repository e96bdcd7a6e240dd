import type { Category } from '../category';
import type { DictionaryEntry, DictionaryMatch, Lexicon } from './dictionary';
import { type CategoryScore, scoreCategories } from './scoreCategories';
import { joinWords, type Phrase } from './segmentPhrases';
import {
  isFood,
  isProductTitle,
  type WeightedPhrase,
  weighPhrases,
} from './weighPhrases';
import type { CategoryCounts } from './wordStatistics';

// A name without any term is categorized only on clear evidence from its words.
const MIN_USAGE_SCORE = 0.65;
const MIN_SINGLE_WORD_USAGE_SCORE = 1;
// The share of the terms with one head noun that makes a category plausible.
const MIN_AMBIGUOUS_SHARE = 0.25;
// The number of terms, all `other`, from which a head noun outranks a store topic.
const MIN_NON_STORE_HEAD_TERMS = 3;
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
  // Spanish and French put an ordinary modifier after a preposition too.
  const phrases =
    lexicon.grammar.headPosition === 'first' ? clauses.flat() : clauses[0];
  const rule = phrases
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

/** Counts the terms that have the single-word `phrase` as their head. */
const getHeadCounts = (
  { tokens }: Phrase,
  lexicon: Lexicon,
): CategoryCounts | undefined =>
  tokens.length === 1
    ? lexicon.wordStatistics.usageByStem.get(tokens[0]?.stem ?? '')?.asHead
    : undefined;

/** Checks whether many terms of `category` share this head, as "lash glue" does. */
const isAmbiguousHead = (
  head: Phrase,
  category: Category,
  lexicon: Lexicon,
): boolean => {
  const counts = getHeadCounts(head, lexicon);
  return (
    counts !== undefined &&
    counts[category] / counts.total >= MIN_AMBIGUOUS_SHARE
  );
};

/** Checks for a head that only `other` terms have, such as "sofa". */
const isNonStoreHead = (head: Phrase, lexicon: Lexicon): boolean => {
  const counts = getHeadCounts(head, lexicon);
  return (
    counts !== undefined &&
    counts.other === counts.total &&
    counts.total >= MIN_NON_STORE_HEAD_TERMS
  );
};

/** Finds a modifier that is itself a non-food term of the store `category`. */
const findProductModifier = (
  phrases: WeightedPhrase[],
  category: Category,
): DictionaryEntry | undefined =>
  phrases.find(
    ({ phrase, role }) =>
      category !== 'other' &&
      role === 'modifier' &&
      !isFood(phrase) &&
      phrase.entry?.categories.includes(category),
  )?.phrase.entry;

/** Matches the longest term in head position, unless its modifiers overrule it. */
const matchHeadTerm = (
  phrases: WeightedPhrase[],
  bestCategory: Category,
  lexicon: Lexicon,
): DictionaryMatch | undefined => {
  const head = phrases.find(({ role }) => role === 'head')?.phrase;
  if (!head?.entry || head.entry.categories.includes(bestCategory)) {
    return head?.entry;
  }
  if (isAmbiguousHead(head, bestCategory, lexicon)) {
    return undefined;
  }
  const modifier = findProductModifier(phrases, bestCategory);
  if (
    !modifier ||
    (modifier.kind === 'topic' && isNonStoreHead(head, lexicon))
  ) {
    return head.entry;
  }
  return head.entry.categories.includes('other')
    ? undefined
    : addCategories(head.entry, modifier.categories);
};

/** Returns the entries of the terms in the name, the heaviest first. */
const getInnerTerms = (phrases: WeightedPhrase[]): DictionaryEntry[] =>
  phrases
    .filter(({ role }) => role !== 'weak')
    .sort((a, b) => b.weight - a.weight)
    .flatMap(({ phrase }) => phrase.entry ?? []);

/** Matches a generic noun when no other word is known: "zorbplex bags". */
const matchWeakTerm = (
  phrases: WeightedPhrase[],
  category: Category,
): DictionaryEntry | undefined =>
  phrases.find(({ phrase }) => phrase.entry?.categories.includes(category))
    ?.phrase.entry;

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
  const headTerm = isProductTitle(clauses, lexicon)
    ? undefined
    : matchHeadTerm(phrases, best.category, lexicon);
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
  if (best.score >= minScore) {
    return { categories };
  }
  return innerTerms[0] ?? matchWeakTerm(phrases, best.category);
};
