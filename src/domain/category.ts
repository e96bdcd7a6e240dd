/** Categories that a physical store can have, in display order. */
export const STORE_CATEGORIES = [
  'grocery',
  'pharmacy',
  'hardware',
  'bank',
  'post_office',
] as const;

export const CATEGORIES = [...STORE_CATEGORIES, 'other'] as const;

export type StoreCategory = (typeof STORE_CATEGORIES)[number];
export type Category = (typeof CATEGORIES)[number];

export const haveSameCategories = (a: Category[], b: Category[]): boolean =>
  a.length === b.length && a.every(category => b.includes(category));

/** Adds or removes `category`. Choosing a store removes `other`, which means "no store". */
export const toggleCategory = (
  categories: Category[],
  category: Category,
): Category[] =>
  categories.includes(category)
    ? categories.filter(value => value !== category)
    : [...categories.filter(value => value !== 'other'), category];
