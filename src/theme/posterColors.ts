import type { Accent } from './palettes';

/** The poster's background gradient. It is the same in light and dark, as is the shared file. */
export const POSTER_COLORS: Record<Accent, { topColor: string; bottomColor: string }> = {
  green: { topColor: '#235C42', bottomColor: '#142E22' },
  rose: { topColor: '#7D2C3B', bottomColor: '#38161C' },
  purple: { topColor: '#4F3180', bottomColor: '#231739' },
};
