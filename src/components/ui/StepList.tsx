import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from './Text';

/** Numbered instructions. The parent sets the gap between them. */
export function StepList({ steps }: { steps: readonly string[] }): ReactNode {
  return steps.map((step, index) => (
    <View key={step} accessible className="flex-row items-center gap-3">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-accent">
        <Text
          variant="label"
          weight="bold"
          tone="accent"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {index + 1}
        </Text>
      </View>
      <Text className="flex-1">{step}</Text>
    </View>
  ));
}
