import type { ReactNode } from 'react';

import { Gradient } from '@/components/ui/Gradient';
import { useTheme } from '@/hooks/ui/useTheme';
import { PALETTES } from '@/theme/palettes';

/** Tints the top of the screen with the accent colour. */
export function AccentGradient(): ReactNode {
  const color = PALETTES[useTheme().accent].dark.primary;
  return (
    <Gradient color={color} topOpacity={0.34} bottomOpacity={0} className="inset-x-0 top-0 h-3/5" />
  );
}
