import { BRAND } from '@salver/core/brand';
import type { TextStyle } from 'react-native';

export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'neutral';

export interface ToneColors {
  /** Stripes, and dots beside a word. */
  bright: string;
  /** Text, icons, chart marks and pins. */
  ink: string;
  /** The ground under ink. */
  tint: string;
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;
export const radius = { badge: 6, inner: 8, card: 12, dialog: 16, chip: 20, sheet: 24 } as const;
export const size = { touch: 44, control: 52, fab: 56 } as const;
export const shadow = {
  card: '0 2px 8px rgba(0, 0, 0, 0.1)',
  floating: '0 4px 8px rgba(0, 0, 0, 0.3)',
} as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  large: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700', fontVariant: ['tabular-nums'] },
  tab: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  clock: { fontSize: 32, lineHeight: 38, fontWeight: '700', fontVariant: ['tabular-nums'] },
  brand: { fontSize: 36, lineHeight: 42, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

const lightColors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  well: '#F3F4F6',
  hairline: '#E5E7EB',
  fieldEdge: '#848B98',
  text: '#111827',
  soft: '#4B5563',
  muted: '#646B78',
  primary: BRAND.blue as string,
  onPrimary: '#FFFFFF',
  /** These four fills are the same in both themes, and take a `white` label. */
  indigo: '#4F46E5',
  indigoEnd: '#7C3AED',
  danger: '#DC2626',
  success: '#047857',
  white: '#FFFFFF',
  toast: '#1F2937',
  toastAction: '#93C5FD',
  scrim: 'rgba(0, 0, 0, 0.5)',
  hover: 'rgba(17, 24, 39, 0.04)',
  pressed: 'rgba(17, 24, 39, 0.12)',
};

export interface Theme {
  dark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
}

export const themes: Record<'light' | 'dark', Theme> = {
  light: {
    dark: false,
    colors: lightColors,
    tones: {
      blue: { bright: '#3B82F6', ink: '#1D4ED8', tint: '#DBEAFE' },
      green: { bright: '#10B981', ink: '#047857', tint: '#D1FAE5' },
      amber: { bright: '#F59E0B', ink: '#B45309', tint: '#FEF3C7' },
      red: { bright: '#EF4444', ink: '#B91C1C', tint: '#FEE2E2' },
      violet: { bright: '#8B5CF6', ink: '#6D28D9', tint: '#EDE9FE' },
      neutral: { bright: '#9CA3AF', ink: '#4B5563', tint: '#F3F4F6' },
    },
  },
  dark: {
    dark: true,
    colors: {
      ...lightColors,
      page: '#111827',
      card: '#1F2937',
      well: '#374151',
      hairline: '#374151',
      text: '#F9FAFB',
      soft: '#D1D5DB',
      muted: '#AEB4BF',
      primary: '#60A5FA',
      onPrimary: '#111827',
      toast: '#374151',
      hover: 'rgba(255, 255, 255, 0.05)',
      pressed: 'rgba(255, 255, 255, 0.14)',
    },
    tones: {
      blue: { bright: '#3B82F6', ink: '#93C5FD', tint: '#1E3A8A' },
      green: { bright: '#10B981', ink: '#34D399', tint: '#064E3B' },
      amber: { bright: '#F59E0B', ink: '#FBBF24', tint: '#78350F' },
      red: { bright: '#EF4444', ink: '#FCA5A5', tint: '#7F1D1D' },
      violet: { bright: '#8B5CF6', ink: '#C4B5FD', tint: '#4C1D95' },
      neutral: { bright: '#9CA3AF', ink: '#D1D5DB', tint: '#374151' },
    },
  },
};

/** What text and icons may be coloured with. */
export type Ink = Tone | 'text' | 'soft' | 'muted' | 'primary' | 'onPrimary' | 'white';

const isTone = (ink: Ink): ink is Tone => ink in themes.light.tones;

export const inkOf = (theme: Theme, ink: Ink): string =>
  isTone(ink) ? theme.tones[ink].ink : theme.colors[ink];
