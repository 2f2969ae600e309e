import { commonStrings, getErrorMessage, syncStrings, todayStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import type { SaveFailure } from './useCaptureSaving';

/**
 * Keeps the capture while the user leaves the app to free some space. Only its buttons close it, so
 * that a stray tap or the back button cannot discard the capture.
 */
export function FailedCaptureSheet({ failure }: { failure: SaveFailure }): ReactNode {
  return (
    <Sheet isOpen title={todayStrings.saveFailed} isSwipeEnabled={false} onClose={() => {}}>
      <Text role="alert" tone="muted" className="-mt-2">
        {getErrorMessage(failure.error)}
      </Text>
      <View className="mt-1 gap-1">
        <Button label={commonStrings.retry} onPress={failure.retrySave} />
        <Button label={syncStrings.discard} variant="plain" onPress={failure.discardCapture} />
      </View>
    </Sheet>
  );
}
