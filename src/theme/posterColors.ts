import type { Accent } from './palettes';

export interface PosterColors {
  background: string;
  text: string;
  mutedText: string;
}

const PAPER_COLORS = { background: '#F5F0E4', text: '#221F1A', mutedText: '#5F594E' };
const NIGHT_COLORS = { background: '#0F0F10', text: '#FFFFFF', mutedText: '#E2E2E4' };

const ACCENT_COLORS: Record<Accent, PosterColors> = {
  green: { background: '#235C42', text: '#FFFFFF', mutedText: '#CBE8DA' },
  rose: { background: '#7D2C3B', text: '#FFFFFF', mutedText: '#F5D3D9' },
  purple: { background: '#4F3180', text: '#FFFFFF', mutedText: '#DFD3F3' },
};

/** Returns the colours of each poster style. They are the same in light and dark, as is the file. */
export function getPosterColors(
  accent: Accent,
): Record<'paper' | 'night' | 'accent', PosterColors> {
  return { paper: PAPER_COLORS, night: NIGHT_COLORS, accent: ACCENT_COLORS[accent] };
}
