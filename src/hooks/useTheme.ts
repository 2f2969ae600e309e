import { createContext } from 'react';

import type { Accent, ColorScheme, Palette } from '@/theme/palettes';

import { useRequiredContext } from './useRequiredContext';

interface Theme {
  accent: Accent;
  colorScheme: ColorScheme;
  colors: Palette;
}

export const ThemeContext = createContext<Theme | null>(null);

/** For values that a class cannot set, such as an SVG stroke. */
export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
