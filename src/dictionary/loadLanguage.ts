import type { LanguageData } from '../domain/categorization/buildLexicon';
import type { Language } from '../domain/language';

// `require` defers evaluating a language's modules until it is selected.
const LOADERS: Record<Language, () => LanguageData> = {
  en: () => ({
    departments: require('./en').DEPARTMENTS,
    everydayDepartments: require('./en/everyday').EVERYDAY,
    grammar: require('./en/grammar').GRAMMAR,
  }),
  es: () => ({
    departments: require('./es').DEPARTMENTS,
    everydayDepartments: require('./es/everyday').EVERYDAY,
    grammar: require('./es/grammar').GRAMMAR,
  }),
  de: () => ({
    departments: require('./de').DEPARTMENTS,
    everydayDepartments: require('./de/everyday').EVERYDAY,
    grammar: require('./de/grammar').GRAMMAR,
  }),
  fr: () => ({
    departments: require('./fr').DEPARTMENTS,
    everydayDepartments: require('./fr/everyday').EVERYDAY,
    grammar: require('./fr/grammar').GRAMMAR,
  }),
};

export const loadLanguage = (language: Language): LanguageData =>
  LOADERS[language]();
