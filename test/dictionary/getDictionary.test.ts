import { getDictionary, preloadDictionary } from '../../src/dictionary';
import { GRAMMAR as GERMAN } from '../../src/dictionary/de/grammar';
import { GRAMMAR as ENGLISH } from '../../src/dictionary/en/grammar';
import { categorizeItem } from '../../src/domain/categorization/categorizeItem';

test('returns the same dictionary on each call', () => {
  expect(getDictionary('en')).toBe(getDictionary('en'));
});

test('holds only the active language and then English', () => {
  expect(getDictionary('de').lexicons.map(lexicon => lexicon.grammar)).toEqual([
    GERMAN,
    ENGLISH,
  ]);
});

test('returns a complete dictionary while a preload is running', async () => {
  const preload = preloadDictionary('fr');

  expect(categorizeItem('tournevis', getDictionary('fr')).categories).toEqual([
    'hardware',
  ]);
  await preload;
});
