import type { Severity } from '../domain/record';

/** A tinted surface and the text or icon color that is legible on it. */
export interface ColorPair {
  background: string;
  foreground: string;
}

export type Tint =
  'neutral' | 'primary' | 'info' | 'success' | 'warning' | 'error';

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  /** Cards, sheets and dialogs. */
  card: string;
  /** Behind the pages of a PDF. */
  canvas: string;
  border: string;
  /** Dashed outlines and the outlines of unchecked controls. */
  borderStrong: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  textDisabled: string;
  /** A fill under `onPrimary`. Text and icons use `primaryText`. */
  primary: string;
  primaryText: string;
  onPrimary: string;
  /** A fill under `onPrimary`. Text and icons use `dangerText`. */
  danger: string;
  dangerText: string;
  successText: string;
  warningText: string;
  scrim: string;
  hero: ColorPair & { secondary: string; accent: string };
  tints: Record<Tint, ColorPair>;
  /** `accent` colors stripes and icons, never text. */
  severity: Record<Severity, ColorPair & { accent: string }>;
}

export const lightColors: ThemeColors = {
  background: '#FFFFFF',
  surface: '#F8FAFC',
  surfaceMuted: '#F1F5F9',
  card: '#FFFFFF',
  canvas: '#E1E7EF',
  border: '#E1E7EF',
  borderStrong: '#8493A8',
  text: '#1D283A',
  textSecondary: '#344256',
  textMuted: '#5C6B7F',
  textDisabled: '#94A3B8',
  primary: '#2463EB',
  primaryText: '#2463EB',
  onPrimary: '#FFFFFF',
  danger: '#B91C1C',
  dangerText: '#B91C1C',
  successText: '#15803D',
  warningText: '#854D0E',
  scrim: 'rgba(15, 23, 42, 0.5)',
  hero: {
    background: '#1D283A',
    foreground: '#FFFFFF',
    secondary: '#CBD5E1',
    accent: '#FCD34D',
  },
  tints: {
    neutral: { background: '#F1F5F9', foreground: '#344256' },
    primary: { background: '#DBEAFE', foreground: '#1D4FD7' },
    info: { background: '#E0F2FE', foreground: '#075985' },
    success: { background: '#DCFCE7', foreground: '#166534' },
    warning: { background: '#FEF3C7', foreground: '#854D0E' },
    error: { background: '#FEE2E2', foreground: '#991B1B' },
  },
  severity: {
    info: { background: '#E0F2FE', foreground: '#075985', accent: '#0284C7' },
    low: { background: '#DCFCE7', foreground: '#166534', accent: '#16A34A' },
    medium: { background: '#FEF3C7', foreground: '#854D0E', accent: '#F59E0B' },
    high: { background: '#FFEDD5', foreground: '#9A3412', accent: '#EA580C' },
    critical: {
      background: '#B91C1C',
      foreground: '#FFFFFF',
      accent: '#B91C1C',
    },
  },
};

export const darkColors: ThemeColors = {
  background: '#11141D',
  surface: '#171C26',
  surfaceMuted: '#2A2F3C',
  card: '#171C26',
  canvas: '#0A0C12',
  border: '#2F3541',
  borderStrong: '#6B778A',
  text: '#E7EBEF',
  textSecondary: '#CBD5E1',
  textMuted: '#95A1B2',
  textDisabled: '#667184',
  primary: '#2463EB',
  primaryText: '#61A6FA',
  onPrimary: '#FFFFFF',
  danger: '#B91C1C',
  dangerText: '#F87171',
  successText: '#4ADE80',
  warningText: '#FCD34D',
  scrim: 'rgba(0, 0, 0, 0.65)',
  hero: {
    background: '#1B2A4A',
    foreground: '#FFFFFF',
    secondary: '#CBD5E1',
    accent: '#FCD34D',
  },
  tints: {
    neutral: { background: '#2A2F3C', foreground: '#CBD5E1' },
    primary: { background: '#1B2A4A', foreground: '#61A6FA' },
    info: { background: '#0C2D42', foreground: '#7DD3FC' },
    success: { background: '#12331F', foreground: '#86EFAC' },
    warning: { background: '#3A2E0B', foreground: '#FCD34D' },
    error: { background: '#431619', foreground: '#FCA5A5' },
  },
  severity: {
    info: { background: '#0C2D42', foreground: '#7DD3FC', accent: '#38BDF8' },
    low: { background: '#12331F', foreground: '#86EFAC', accent: '#4ADE80' },
    medium: { background: '#3A2E0B', foreground: '#FCD34D', accent: '#FBBF24' },
    high: { background: '#42220E', foreground: '#FDBA74', accent: '#FB923C' },
    critical: {
      background: '#B91C1C',
      foreground: '#FFFFFF',
      accent: '#F87171',
    },
  },
};

/** The camera, the photo viewer and the annotator are black in both themes. */
export const mediaColors = {
  background: '#000000',
  control: '#242424',
  text: '#FFFFFF',
  textMuted: '#B8B8B8',
  textDisabled: '#757575',
  /** The torch while it is on, and the focus frame. */
  active: '#FFD60A',
  onActive: '#000000',
  /** Behind a label that lies on a photo. */
  scrim: 'rgba(0, 0, 0, 0.65)',
  handleFill: '#FFFFFF',
  handleBorder: '#2463EB',
} as const;

export const annotationColors = {
  red: '#EF2B2B',
  yellow: '#FFD60A',
  green: '#22C55E',
  blue: '#3B82F6',
  white: '#FFFFFF',
} as const;

/** A signature looks the same in both themes, as it does in print. */
export const signatureColors = {
  paper: '#FFFFFF',
  ink: '#1D283A',
  baseline: '#CBD5E1',
  hint: '#5C6B7F',
} as const;
