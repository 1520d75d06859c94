/** Android selects a custom font by file name, not by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

const { regular, semibold, bold } = FONT_FAMILIES;

export const TYPE_SCALE = {
  largeTitle: {
    fontSize: 32,
    lineHeight: 38,
    fontFamily: bold,
    letterSpacing: -0.6,
  },
  figure: {
    fontSize: 24,
    lineHeight: 30,
    fontFamily: bold,
    letterSpacing: -0.3,
  },
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontFamily: bold,
    letterSpacing: -0.2,
  },
  title: { fontSize: 17, lineHeight: 22, fontFamily: semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: regular },
  small: { fontSize: 11, lineHeight: 16, fontFamily: regular },
};

export type TextVariant = keyof typeof TYPE_SCALE;
