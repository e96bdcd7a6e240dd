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
