import type { Category } from '../category';

/** For each stem, the categories of every term that has it in each role. */
export type WordStatistics = Map<string, WordUsage>;

export interface WordUsage {
  asHead: Category[][];
  asModifier: Category[][];
}

export const addWordUsage = (
  statistics: WordStatistics,
  stem: string,
  role: keyof WordUsage,
  categories: Category[],
): void => {
  let usage = statistics.get(stem);
  if (!usage) {
    usage = { asHead: [], asModifier: [] };
    statistics.set(stem, usage);
  }
  usage[role].push(categories);
};

/** Returns the number of `samples` that include `category`. */
export const countCategory = (
  samples: Category[][],
  category: Category,
): number => samples.filter(categories => categories.includes(category)).length;
