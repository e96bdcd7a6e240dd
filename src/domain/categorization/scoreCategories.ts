import { CATEGORIES, type Category } from '../category';
import type { Lexicon } from './dictionary';
import { joinWords } from './segmentPhrases';
import { isBrand, type WeightedPhrase } from './weighPhrases';
import { countRelatedUsage } from './wordStatistics';

export interface CategoryScore {
  category: Category;
  /** Weighted log-likelihood, relative to a name of unknown words. */
  score: number;
}

// The probability of each category for a word that the dictionary lacks.
const PRIOR = 0.25;
// Bounds the penalty of one phrase for a category that it never has.
const PROBABILITY_FLOOR = 0.05;
// The weight of a word's usage in the role that it does not have in this name.
const OTHER_ROLE_WEIGHT = 0.3;
// The share of a word's own entry in its estimate; its usage has the rest.
const ENTRY_SHARE = 0.5;
// Pseudo-counts at `PRIOR`: an estimate from few terms stays near it.
const USAGE_SMOOTHING = 1;
const RELATED_USAGE_SMOOTHING = 2;

const smoothRatio = (count: number, total: number, smoothing: number): number =>
  (count + smoothing * PRIOR) / (total + smoothing);

/** Returns a function that estimates the probability of a category given the phrase. */
const createEstimator = (
  { phrase, role }: WeightedPhrase,
  lexicon: Lexicon,
): ((category: Category) => number) => {
  const { tokens, entry } = phrase;
  const isListed = (category: Category): number =>
    Number(entry?.categories.includes(category) ?? false);
  const stem = tokens[0]?.stem ?? '';
  const usage = lexicon.wordStatistics.usageByStem.get(stem);
  if (entry && (!usage || tokens.length > 1 || isBrand(phrase, lexicon))) {
    return isListed;
  }
  if (!usage && lexicon.grammarIndex.knownWords.has(joinWords(tokens))) {
    return () => PRIOR;
  }
  if (!usage) {
    const counts = countRelatedUsage(
      lexicon.wordStatistics,
      stem,
      lexicon.grammar,
    );
    return category =>
      smoothRatio(counts[category], counts.total, RELATED_USAGE_SMOOTHING);
  }
  const { asHead, asModifier } = usage;
  const countUsage = (key: Category | 'total'): number =>
    role === 'modifier'
      ? asModifier[key] + OTHER_ROLE_WEIGHT * asHead[key]
      : asHead[key] + OTHER_ROLE_WEIGHT * asModifier[key];
  const entryShare = entry ? ENTRY_SHARE : 0;
  return category =>
    entryShare * isListed(category) +
    (1 - entryShare) *
      smoothRatio(countUsage(category), countUsage('total'), USAGE_SMOOTHING);
};

/**
 * Scores each category by naive Bayes over the phrases, the best first. The
 * probabilities are the categories of the dictionary terms that use each word.
 */
export const scoreCategories = (
  phrases: WeightedPhrase[],
  lexicon: Lexicon,
): CategoryScore[] => {
  const scores = CATEGORIES.map(category => ({ category, score: 0 }));
  for (const phrase of phrases) {
    const estimateProbability = createEstimator(phrase, lexicon);
    for (const result of scores) {
      const likelihoodRatio =
        (PROBABILITY_FLOOR + estimateProbability(result.category)) /
        (PROBABILITY_FLOOR + PRIOR);
      result.score += phrase.weight * Math.log(likelihoodRatio);
    }
  }
  return scores.sort((a, b) => b.score - a.score);
};
