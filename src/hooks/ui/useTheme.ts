import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/app/useRequiredContext';
import type { Accent, ColorScheme, Palette } from '@/theme/palettes';

interface Theme {
  accent: Accent;
  colorScheme: ColorScheme;
  colors: Palette;
}

export const ThemeContext = createContext<Theme | null>(null);

/** Returns the theme, for props that a class cannot set, such as an SVG stroke. */
export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
