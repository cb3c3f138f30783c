export const FONTS = {
  medium: 'Metropolis-Medium',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
  extraBold: 'Metropolis-ExtraBold',
};

// Metropolis clips İ, Ğ and Ö unless lineHeight is at least 1.33 times fontSize.
export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extraBold, fontSize: 40, lineHeight: 54, letterSpacing: -1 },
  figure: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15 },
  /** The system font, for text that can hold the mathematical symbols that Metropolis lacks. */
  system: { fontSize: 16, lineHeight: 23 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 1.5;
