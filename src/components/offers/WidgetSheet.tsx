import { commonStrings, offerStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/app/useServices';

const strings = offerStrings.widget;

/** Lists the steps that add the widget on this platform. */
export function WidgetSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { platform } = useServices().appInfo;
  return (
    <Sheet isOpen={isOpen} title={strings.sheetTitle} body={strings.sheetBody} onClose={onClose}>
      {strings.steps[platform].map((step, index) => (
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
      ))}
      <Button label={commonStrings.done} variant="tinted" className="mt-1" onPress={onClose} />
    </Sheet>
  );
}
