import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 16,
} as const;

export const radius = {
  sm: 8,
  search: 10,
  md: 12,
  lg: 16,
  sheet: 20,
  pill: 22,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 48,
  footerButton: 52,
  appBar: 56,
  tabBar: 56,
  thumbnail: 72,
  /** The bottom padding that lets a list scroll clear of a floating button. */
  floatingButtonClearance: 96,
} as const;

export const typography = {
  largeTitle: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  detailStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  /** Changes letter case, so it is never applied to users' own text. */
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.06)',
  floating: '0 4px 12px rgba(36, 99, 235, 0.35)',
  overlay: '0 6px 20px rgba(15, 23, 42, 0.25)',
} as const;

export const MOTION_DURATION_MS = 180;
