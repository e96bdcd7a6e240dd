/** Each weight is a family of its own, by PostScript name, which both platforms resolve. */
const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  wordmark: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  display: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 17,
    lineHeight: 23,
    letterSpacing: -0.2,
  },
  large: {
    fontFamily: fonts.semiBold,
    fontSize: 17,
    lineHeight: 23,
    letterSpacing: -0.1,
  },
  action: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  item: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  emoji: { fontSize: 22, lineHeight: 28 },
  emojiLarge: { fontSize: 44, lineHeight: 56 },
} as const;

export type TextVariant = keyof typeof typography;

/** Limits on the system's text scale. Headlines are large already, and an emoji must fit its tile. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  wordmark: 1.1,
  display: 1.3,
  title: 1.5,
  emoji: 1,
  emojiLarge: 1,
};
