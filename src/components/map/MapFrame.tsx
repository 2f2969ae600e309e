import { mapStrings } from '@fernday/strings';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/ui/useTheme';
import { MAP_COLORS } from '@/theme/mapColors';

/** Clips a map to rounded corners, and credits the sources of its data. */
export function MapFrame({ className, style, children, ...props }: ViewProps): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <View
      className={clsx('overflow-hidden rounded-card', className)}
      style={[{ backgroundColor: MAP_COLORS[colorScheme].water }, style]}
      {...props}
    >
      {children}
      <View className="pointer-events-none absolute left-0 top-0 rounded-br-cell bg-card/80 py-0.5 pl-3.5 pr-2">
        <Text variant="micro" weight="regular" tone="muted" maxFontSizeMultiplier={1}>
          {mapStrings.shortCredit}
        </Text>
      </View>
    </View>
  );
}
