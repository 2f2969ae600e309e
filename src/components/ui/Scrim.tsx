import type { ReactNode } from 'react';

import { FIXED_COLORS } from '@/theme/fixedColors';

import { Gradient } from './Gradient';

const TOP_OPACITY = 0.45;
const BOTTOM_OPACITY = 0.6;

/** Darkens one edge of a photo, so that white text on it stays readable. */
export function Scrim({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const isTop = edge === 'top';
  return (
    <Gradient
      color={FIXED_COLORS.black}
      topOpacity={isTop ? TOP_OPACITY : 0}
      bottomOpacity={isTop ? 0 : BOTTOM_OPACITY}
      className={isTop ? 'inset-x-0 top-0 h-1/4' : 'inset-x-0 bottom-0 h-2/5'}
    />
  );
}
