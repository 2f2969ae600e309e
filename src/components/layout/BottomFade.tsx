import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import { useTheme } from '@/hooks/ui/useTheme';

/** Fades scrolling content out behind the floating controls, or above a main button. */
export function BottomFade({ actionHeight }: { actionHeight?: number }): ReactNode {
  const { background } = useTheme().colors;
  const { contentPadding, topOffset } = useBottomBar(actionHeight);
  const opaqueHeight = actionHeight === undefined ? contentPadding / 4 : topOffset;
  return (
    <View
      className="pointer-events-none absolute inset-x-0 bottom-0"
      style={{ height: contentPadding }}
    >
      <View className="-mb-px flex-1">
        <Gradient color={background} topOpacity={0} className="inset-0" />
      </View>
      <View className="bg-background" style={{ height: opaqueHeight }} />
    </View>
  );
}
