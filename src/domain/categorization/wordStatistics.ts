import type { Category } from '../category';

/** How many terms have a word in one role: in total, and per category. */
export type CategoryCounts = Record<Category | 'total', number>;

export interface WordUsage {
  asHead: CategoryCounts;
  asModifier: CategoryCounts;
}

/** The usage of each stem across the terms of one language. */
export type WordStatistics = Map<string, WordUsage>;

const createCounts = (): CategoryCounts => ({
  total: 0,
  grocery: 0,
  pharmacy: 0,
  hardware: 0,
  bank: 0,
  post_office: 0,
  other: 0,
});

export const addWordUsage = (
  statistics: WordStatistics,
  stem: string,
  role: keyof WordUsage,
  categories: Category[],
): void => {
  let usage = statistics.get(stem);
  if (!usage) {
    usage = { asHead: createCounts(), asModifier: createCounts() };
    statistics.set(stem, usage);
  }
  const counts = usage[role];
  counts.total += 1;
  for (const category of categories) {
    counts[category] += 1;
  }
};
