import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { usePreference } from '@/hooks/settings/usePreferences';
import { ThemeContext } from '@/hooks/ui/useTheme';
import { getCssVariables } from '@/theme/cssVariables';
import { type ColorScheme, PALETTES } from '@/theme/palettes';

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  colorScheme: ColorScheme;
}

/** A view whose descendants use the chosen accent in `colorScheme`. */
export function ThemeScope({ colorScheme, ...props }: ThemeScopeProps): ReactNode {
  const [accent] = usePreference('accent');
  const colors = PALETTES[accent][colorScheme];
  return (
    <ThemeContext value={{ accent, colorScheme, colors }}>
      <View style={vars(getCssVariables(colors))} {...props} />
    </ThemeContext>
  );
}
