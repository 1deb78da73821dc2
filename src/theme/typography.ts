/** Android resolves each name to a file in assets/fonts, so styles set no `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const MAX_FONT_SCALE = 1.3;

export const watchTypography = {
  title: { fontFamily: fonts.semiBold, fontSize: 15 },
  label: { fontFamily: fonts.semiBold, fontSize: 14 },
  body: { fontFamily: fonts.regular, fontSize: 14 },
  secondary: { fontFamily: fonts.regular, fontSize: 12 },
} as const;

export const phoneTypography = {
  title: { fontFamily: fonts.bold, fontSize: 24 },
  label: { fontFamily: fonts.semiBold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  secondary: { fontFamily: fonts.regular, fontSize: 13 },
} as const;
