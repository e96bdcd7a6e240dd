export const LANGUAGES = ['en', 'es', 'de', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];
