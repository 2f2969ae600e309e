/** Colours that do not follow the accent. */
export const FIXED_COLORS = {
  black: '#000000',
  white: '#FFFFFF',
  recording: '#FF3B30',
  /** Darker than `recording`, so that white text on it meets WCAG AA. */
  recordingLabel: '#D92419',
  cameraHighlight: '#FFD60A',
  qrCode: '#17332A',
} as const;

/** Icon colours of list rows. Each icon sits on a translucent circle of its own colour. */
export const BADGE_COLORS = {
  blue: '#1C86F2',
  green: '#2F9A68',
  grey: '#84848A',
  orange: '#DB7A00',
  purple: '#AF52DE',
  red: '#E5484D',
} as const;
export type BadgeColor = keyof typeof BADGE_COLORS;

/** The colours of the faces in `MOOD_IMAGES`. */
export const MOOD_COLORS = {
  happy: '#FFD968',
  calm: '#A9E0C3',
  loved: '#FFC2D1',
  tired: '#D3C9F2',
  sad: '#B4D3F5',
  stressed: '#FFBE96',
} as const;

/** The glass surface on phones without system glass. */
export const GLASS_FALLBACK_STYLES = {
  light: {
    backgroundColor: 'rgba(255,253,250,0.96)',
    borderColor: 'rgba(255,255,255,0.82)',
    borderWidth: 1,
  },
  dark: {
    backgroundColor: 'rgba(42,41,39,0.96)',
    borderColor: 'rgba(255,255,255,0.18)',
    borderWidth: 1,
  },
} as const;

export const SHADOWS = {
  control: { boxShadow: '0 1px 4px rgba(0,0,0,0.12)' },
  pin: { boxShadow: '0 2px 6px rgba(0,0,0,0.28)' },
  floating: { boxShadow: '0 6px 18px rgba(0,0,0,0.16)' },
} as const;
