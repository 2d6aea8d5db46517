export const fontFamilies = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semibold: 'IBMPlexSans-SemiBold',
};

export type FontWeight = keyof typeof fontFamilies;

export const fontAssets: Record<string, number> = {
  [fontFamilies.regular]: require('../../assets/fonts/IBMPlexSans-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/IBMPlexSans-Medium.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/IBMPlexSans-SemiBold.ttf'),
};

export const textVariants = {
  display: {fontSize: 34, lineHeight: 40, fontFamily: fontFamilies.semibold, letterSpacing: -0.5},
  title: {fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.semibold, letterSpacing: -0.3},
  figure: {fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.semibold},
  heading: {fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.semibold},
  body: {fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.regular},
  caption: {fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: fontFamilies.semibold,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;
/** For text in a container that cannot grow, such as a tab bar or a badge. */
export const COMPACT_MAX_FONT_SCALE = 1.2;
