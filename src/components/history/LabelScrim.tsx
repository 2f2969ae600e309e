import type { ReactNode } from 'react';

import { Gradient } from '@/components/ui/Gradient';
import { FIXED_COLORS } from '@/theme/fixedColors';

/** Darkens the top of a thumbnail, so that one line of white text stays readable on it. */
export function LabelScrim(): ReactNode {
  return (
    <Gradient
      topColor={FIXED_COLORS.black}
      bottomColor={FIXED_COLORS.black}
      topOpacity={0.6}
      bottomOpacity={0}
      className="inset-x-0 top-0 h-10"
    />
  );
}
