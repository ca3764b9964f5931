/** One family per weight, because Android does not select a custom font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** Phones do not slant a custom font for `fontStyle`. */
export const ITALIC_FONT_FAMILY = 'Poppins_400Regular_Italic';

export const textStyles = {
  hero: { fontSize: 30, lineHeight: 38, fontFamily: fontFamilies.bold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: fontFamilies.semibold },
  subject: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.semibold },
  heading: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  row: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof textStyles;

/** WCAG 1.4.4 requires text to scale to 200%. */
export const MAX_FONT_SCALE = 2;
