import { CATEGORIES, type Category } from '../category';
import type { Grammar } from '../grammar';
import { addToBucket } from './addToBucket';

/** A number of terms: in total, and per category. */
export type CategoryCounts = Record<Category | 'total', number>;

/** The terms that contain one stem, counted by the stem's role in them. */
export interface WordUsage {
  asHead: CategoryCounts;
  asModifier: CategoryCounts;
}

export interface WordStatistics {
  usageByStem: Map<string, WordUsage>;
  /** Keyed by the first, and by the last, `AFFIX_KEY_LENGTH` letters. */
  stemsByPrefix: Map<string, string[]>;
  stemsBySuffix: Map<string, string[]>;
}

const AFFIX_KEY_LENGTH = 4;
const PREFIX_LENGTH = 6;
const SUFFIX_LENGTH = 5;

const createCounts = (): CategoryCounts => ({
  total: 0,
  grocery: 0,
  pharmacy: 0,
  hardware: 0,
  bank: 0,
  post_office: 0,
  other: 0,
});

export const createWordStatistics = (): WordStatistics => ({
  usageByStem: new Map(),
  stemsByPrefix: new Map(),
  stemsBySuffix: new Map(),
});

/** Returns the usage of `stem`, adding an empty one for a new stem. */
export const registerStem = (
  { usageByStem, stemsByPrefix, stemsBySuffix }: WordStatistics,
  stem: string,
): WordUsage => {
  let usage = usageByStem.get(stem);
  if (!usage) {
    usage = { asHead: createCounts(), asModifier: createCounts() };
    usageByStem.set(stem, usage);
    addToBucket(stemsByPrefix, stem.slice(0, AFFIX_KEY_LENGTH), stem);
    addToBucket(stemsBySuffix, stem.slice(-AFFIX_KEY_LENGTH), stem);
  }
  return usage;
};

export const countTerm = (
  counts: CategoryCounts,
  categories: Category[],
): void => {
  counts.total += 1;
  for (const category of categories) {
    counts[category] += 1;
  }
};

/**
 * Counts the stems that share a prefix or a suffix with `stem`, each as one
 * term. This relates "plastering" to "plasterboard", and one "-mycin" to the
 * others. In a closed compound the prefix is a short word, as in "Farbsieb".
 */
export const countRelatedUsage = (
  { usageByStem, stemsByPrefix, stemsBySuffix }: WordStatistics,
  stem: string,
  grammar: Grammar,
): CategoryCounts => {
  const prefixLength = grammar.hasClosedCompounds
    ? AFFIX_KEY_LENGTH
    : PREFIX_LENGTH;
  if (stem.length < prefixLength) {
    return createCounts();
  }
  const prefix = stem.slice(0, prefixLength);
  const suffix = stem.slice(-SUFFIX_LENGTH);
  const relatedStems = [
    ...(stemsByPrefix.get(stem.slice(0, AFFIX_KEY_LENGTH)) ?? []).filter(
      other => other.startsWith(prefix),
    ),
    ...(stemsBySuffix.get(stem.slice(-AFFIX_KEY_LENGTH)) ?? []).filter(other =>
      other.endsWith(suffix),
    ),
  ];
  const counts = createCounts();
  for (const { asHead, asModifier } of relatedStems.flatMap(
    other => usageByStem.get(other) ?? [],
  )) {
    const termCount = asHead.total + asModifier.total;
    if (termCount === 0) {
      continue;
    }
    counts.total += 1;
    for (const category of CATEGORIES) {
      counts[category] += (asHead[category] + asModifier[category]) / termCount;
    }
  }
  return counts;
};
