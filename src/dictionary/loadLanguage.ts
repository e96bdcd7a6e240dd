import type { Department } from '../domain/department';
import type { Grammar } from '../domain/grammar';
import type { Language } from '../domain/language';

export interface LanguageData {
  departments: Department[];
  grammar: Grammar;
}

// `require` defers evaluating a language's modules until it is selected.
const LOADERS: Record<Language, () => LanguageData> = {
  en: () => ({
    departments: require('./en').DEPARTMENTS,
    grammar: require('./en/grammar').GRAMMAR,
  }),
  es: () => ({
    departments: require('./es').DEPARTMENTS,
    grammar: require('./es/grammar').GRAMMAR,
  }),
  de: () => ({
    departments: require('./de').DEPARTMENTS,
    grammar: require('./de/grammar').GRAMMAR,
  }),
  fr: () => ({
    departments: require('./fr').DEPARTMENTS,
    grammar: require('./fr/grammar').GRAMMAR,
  }),
};

export const loadLanguage = (language: Language): LanguageData =>
  LOADERS[language]();
