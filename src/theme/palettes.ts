export const ACCENTS = ['green', 'rose', 'purple'] as const;
export type Accent = (typeof ACCENTS)[number];

export type ColorScheme = 'light' | 'dark';

/** Each colour is also a class: `mutedForeground` is `text-muted-foreground`. */
export interface Palette {
  background: string;
  foreground: string;
  card: string;
  /** A selected segment, above `secondary`. */
  raised: string;
  primary: string;
  primaryForeground: string;
  secondary: string;
  muted: string;
  mutedForeground: string;
  accent: string;
  accentForeground: string;
  border: string;
  destructive: string;
  destructiveForeground: string;
}

const SHARED_LIGHT = {
  card: '#FFFFFF',
  raised: '#FFFFFF',
  primaryForeground: '#FFFFFF',
  destructive: '#C62222',
  destructiveForeground: '#FFFFFF',
};

const SHARED_DARK = { destructive: '#FF8A80', destructiveForeground: '#2A0B08' };

export const PALETTES: Record<Accent, Record<ColorScheme, Palette>> = {
  green: {
    light: {
      ...SHARED_LIGHT,
      background: '#F9FBFA',
      foreground: '#1B221F',
      primary: '#347F5C',
      secondary: '#EDF3F0',
      muted: '#E8EEEB',
      mutedForeground: '#5C6C65',
      accent: '#E3F2EB',
      accentForeground: '#2A6F4F',
      border: '#DCE5E0',
    },
    dark: {
      ...SHARED_DARK,
      background: '#121615',
      foreground: '#F3F7F5',
      card: '#1A1E1C',
      raised: '#3A423E',
      primary: '#3DAE79',
      primaryForeground: '#121615',
      secondary: '#262C29',
      muted: '#2A322E',
      mutedForeground: '#96A69E',
      accent: '#203C2F',
      accentForeground: '#7ECEA8',
      border: '#2F3733',
    },
  },
  rose: {
    light: {
      ...SHARED_LIGHT,
      background: '#FBF9F9',
      foreground: '#251D1E',
      primary: '#B14356',
      secondary: '#F2EDEE',
      muted: '#EEE8E9',
      mutedForeground: '#726164',
      accent: '#F7E5E8',
      accentForeground: '#8F3242',
      border: '#E4DDDE',
    },
    dark: {
      ...SHARED_DARK,
      background: '#161213',
      foreground: '#F6F3F4',
      card: '#1E1A1B',
      raised: '#423A3B',
      primary: '#D66F81',
      primaryForeground: '#161213',
      secondary: '#2C2627',
      muted: '#322A2B',
      mutedForeground: '#A69699',
      accent: '#3B2125',
      accentForeground: '#E2A4AE',
      border: '#372F30',
    },
  },
  purple: {
    light: {
      ...SHARED_LIGHT,
      background: '#FAF9FB',
      foreground: '#1E1A23',
      primary: '#7249AB',
      secondary: '#EFEDF2',
      muted: '#EAE8ED',
      mutedForeground: '#686172',
      accent: '#ECE5F7',
      accentForeground: '#5A388A',
      border: '#E0DDE4',
    },
    dark: {
      ...SHARED_DARK,
      background: '#141216',
      foreground: '#F5F3F6',
      card: '#1C1A1E',
      raised: '#3D3A42',
      primary: '#A37ED8',
      primaryForeground: '#141216',
      secondary: '#28262C',
      muted: '#2D2A32',
      mutedForeground: '#9D96A6',
      accent: '#2C223A',
      accentForeground: '#C0A9E0',
      border: '#322F37',
    },
  },
};
