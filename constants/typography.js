export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Each variant's `color` is a key of COLORS. */
export const TEXT_VARIANTS = {
  display: {
    fontSize: 32,
    lineHeight: 40,
    fontFamily: FONTS.bold,
    letterSpacing: -0.6,
    color: 'title',
  },
  tabTitle: {
    fontSize: 24,
    lineHeight: 30,
    fontFamily: FONTS.bold,
    letterSpacing: -0.3,
    color: 'title',
  },
  title: { fontSize: 20, lineHeight: 26, fontFamily: FONTS.semibold, color: 'title' },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONTS.semibold, color: 'title' },
  section: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.semibold, color: 'title' },
  row: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.medium, color: 'title' },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONTS.regular, color: 'body' },
  action: { fontSize: 15, lineHeight: 20, fontFamily: FONTS.semibold, color: 'accent' },
  chip: { fontSize: 14, lineHeight: 18, fontFamily: FONTS.medium, color: 'title' },
  label: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.medium, color: 'body' },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.regular, color: 'muted' },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.semibold, color: 'secondary' },
};
