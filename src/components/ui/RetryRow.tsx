import { commonStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

/** Reports that one part of a screen failed to load. */
export function RetryRow({ message, onRetry }: { message: string; onRetry(): void }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-3 py-2.5">
      <Text variant="label" weight="regular" tone="muted" className="min-w-32 flex-1">
        {message}
      </Text>
      <Button label={commonStrings.retry} size="small" variant="tinted" onPress={onRetry} />
    </View>
  );
}
