/** A weight is selected by its file name. With `fontWeight`, Android falls back to Roboto. */
export const FONT_FAMILIES = {
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  hero: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 44, lineHeight: 52 },
  pageTitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
