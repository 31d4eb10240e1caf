import type { ProviderKind } from '@salver/core/rules/signIn';
import type { Theme } from '@/components/ui';

export interface ProviderButtonColors {
  background: string;
  border: string;
  label: string;
}

/** The button colours that each provider's branding rules prescribe. */
const BUTTON_COLORS = {
  google: {
    light: { background: '#FFFFFF', border: '#747775', label: '#1F1F1F' },
    dark: { background: '#131314', border: '#8E918F', label: '#E3E3E3' },
  },
  microsoft: {
    light: { background: '#FFFFFF', border: '#8C8C8C', label: '#5E5E5E' },
    dark: { background: '#2F2F2F', border: '#8C8C8C', label: '#FFFFFF' },
  },
  apple: {
    light: { background: '#000000', border: '#000000', label: '#FFFFFF' },
    dark: { background: '#FFFFFF', border: '#FFFFFF', label: '#000000' },
  },
};

export function getButtonColors(kind: ProviderKind, { dark, colors }: Theme): ProviderButtonColors {
  if (kind === 'openid') {
    return { background: colors.card, border: colors.fieldEdge, label: colors.text };
  }
  return BUTTON_COLORS[kind][dark ? 'dark' : 'light'];
}

/** SVG paths on a 24 by 24 grid. A path without `fill` takes the colour of the label. */
export const LOGO_PATHS: Record<Exclude<ProviderKind, 'openid'>, { d: string; fill?: string }[]> = {
  google: [
    { fill: '#EA4335', d: 'M19.36 3.83A11 11 0 0 0 2.17 7.06L5.8 9.88A6.55 6.55 0 0 1 16.2 6.98z' },
    { fill: '#FBBC05', d: 'M2.17 7.06a11 11 0 0 0 0 9.88L5.8 14.12a6.55 6.55 0 0 1 0-4.24z' },
    {
      fill: '#34A853',
      d: 'M2.17 16.94A11 11 0 0 0 19.26 20.26L15.7 17.5A6.55 6.55 0 0 1 5.8 14.12z',
    },
    {
      fill: '#4285F4',
      d: 'M19.26 20.26C21.9 17.8 23 14 22.36 10H12v4.26h5.92A5.1 5.1 0 0 1 15.7 17.5z',
    },
  ],
  microsoft: [
    { fill: '#F25022', d: 'M1.5 1.5h10v10h-10z' },
    { fill: '#7FBA00', d: 'M12.5 1.5h10v10h-10z' },
    { fill: '#00A4EF', d: 'M1.5 12.5h10v10h-10z' },
    { fill: '#FFB900', d: 'M12.5 12.5h10v10h-10z' },
  ],
  apple: [
    { d: 'M12 5.9C11.8 3.3 14 0.7 16.6 0.5C16.9 3.1 14.7 6 12 5.9z' },
    {
      d: 'M12.2 7.2C13.2 7.2 14.7 6 16.7 6.2C18.2 6.3 19.7 6.9 20.7 8.4C17.3 10.5 17.6 15.7 21.3 17.3C20.4 19.9 18.3 23.4 16.3 23.4C14.7 23.4 14.2 22.5 12.3 22.5C10.4 22.5 9.8 23.4 8.3 23.4C5.8 23.4 2.6 18 2.6 13.2C2.6 8.7 5.4 6.3 8.2 6.3C9.8 6.3 11.3 7.2 12.2 7.2z',
    },
  ],
};
