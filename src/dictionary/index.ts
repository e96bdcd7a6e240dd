import { buildLexicon } from '../domain/categorization/buildLexicon';
import {
  createDictionary,
  type Dictionary,
  type Lexicon,
} from '../domain/categorization/dictionary';
import type { Language } from '../domain/language';
import {
  createIncrementalBuild,
  type IncrementalBuild,
} from './incrementalBuild';
import { loadLanguage } from './loadLanguage';

const lexiconBuilds: Partial<Record<Language, IncrementalBuild<Lexicon>>> = {};
const dictionaries: Partial<Record<Language, Dictionary>> = {};

function* loadLexicon(language: Language): Generator<void, Lexicon> {
  const languageData = loadLanguage(language);
  yield;
  return yield* buildLexicon(languageData);
}

const getLexiconBuild = (language: Language): IncrementalBuild<Lexicon> =>
  (lexiconBuilds[language] ??= createIncrementalBuild(loadLexicon(language)));

const getSearchOrder = (language: Language): Language[] =>
  language === 'en' ? ['en'] : [language, 'en'];

/** Returns the memoized dictionary, finishing any indexing that is left. */
export const getDictionary = (language: Language): Dictionary =>
  (dictionaries[language] ??= createDictionary(
    getSearchOrder(language).map(searchLanguage =>
      getLexiconBuild(searchLanguage).finish(),
    ),
  ));

/** Indexes the dictionary in short slices, so that rendering is not blocked. */
export const preloadDictionary = async (language: Language): Promise<void> => {
  for (const searchLanguage of getSearchOrder(language)) {
    await getLexiconBuild(searchLanguage).runInSlices();
  }
  getDictionary(language);
};
