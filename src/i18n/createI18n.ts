// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/language';
import { de } from './locales/de';
import { en, type Translation } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export const createI18n = (language: Language): I18n => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
      es: { translation: es },
      de: { translation: de },
      fr: { translation: fr },
    },
    // Values are rendered as plain text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
