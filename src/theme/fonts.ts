/** Android finds a font by file name and iOS by PostScript name; the two are equal. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
} as const;

export const textPresets = {
  figure: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextPreset = keyof typeof textPresets;

/** The font scale limit for text that is already large, or that sits in a fixed-size shape. */
export const LIMITED_FONT_SCALE = 1.2;
