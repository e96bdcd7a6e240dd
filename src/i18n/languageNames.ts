import type { Language } from '../domain/language';

/** Each language's name for itself, so that users find theirs whatever language is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
};
