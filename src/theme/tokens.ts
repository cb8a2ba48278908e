import type { TextStyle } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;
export const DURATION_MS = { short: 150, long: 250 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 50,
  row: 52,
  header: 48,
  tabBar: 58,
  fab: 56,
  icon: 20,
  iconTile: 36,
} as const;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  hero: { fontFamily: bold, fontSize: 52, lineHeight: 62, letterSpacing: -1.5 },
  display: { fontFamily: bold, fontSize: 36, lineHeight: 43, letterSpacing: -1 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  subtitle: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: regular, fontSize: 16 },
  prose: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  tab: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  micro: { fontFamily: semibold, fontSize: 10, lineHeight: 13 },
  overline: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
export type FontWeight = keyof typeof FONT_FAMILIES;
