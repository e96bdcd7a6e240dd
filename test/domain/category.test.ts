import { haveSameCategories, toggleCategory } from '../../src/domain/category';

test('haveSameCategories ignores order', () => {
  expect(haveSameCategories(['bank', 'other'], ['other', 'bank'])).toBe(true);
});

test('haveSameCategories is false for a subset', () => {
  expect(haveSameCategories(['bank'], ['other', 'bank'])).toBe(false);
});

test('toggleCategory removes a selected category', () => {
  expect(toggleCategory(['grocery', 'bank'], 'bank')).toEqual(['grocery']);
});

test('toggleCategory replaces "other" with a store', () => {
  expect(toggleCategory(['other'], 'bank')).toEqual(['bank']);
});
