// Each weight is its own family, because Android ignores `fontWeight` for fonts that are loaded at run time.
export const FONTS = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold'
}

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 30 },
  name: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 25 },
  nameSmall: { fontFamily: FONTS.serif, fontSize: 15, lineHeight: 20 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
  // No `lineHeight`: iOS misplaces the text of a single-line input that has one.
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  code: { fontFamily: FONTS.semibold, fontSize: 28, letterSpacing: 10 }
}
