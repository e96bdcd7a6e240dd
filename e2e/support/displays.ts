const PHONE = { width: 390, height: 844 };
const DEFAULTS = {
  viewport: PHONE,
  colorScheme: 'light',
  language: 'en',
  textScale: 1,
} as const;

export const DISPLAYS = {
  light: DEFAULTS,
  dark: { ...DEFAULTS, colorScheme: 'dark' },
  small: { ...DEFAULTS, viewport: { width: 320, height: 568 } },
  tablet: { ...DEFAULTS, viewport: { width: 1024, height: 768 } },
  'large-text': { ...DEFAULTS, textScale: 2 },
  german: { ...DEFAULTS, language: 'de' },
} as const;
