import type { ReactNode } from 'react';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';

export function PeriodTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="heading"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      className="shrink"
    >
      {title}
      {subtitle !== undefined && (
        <Text
          variant="heading"
          weight="regular"
          tone="muted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {` ${subtitle}`}
        </Text>
      )}
    </Text>
  );
}
