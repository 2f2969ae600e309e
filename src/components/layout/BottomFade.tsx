import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { useBottomBar } from '@/hooks/useBottomBar';
import { useTheme } from '@/hooks/useTheme';

/** Fades scrolling content out behind the floating controls. */
export function BottomFade(): ReactNode {
  const { background } = useTheme().colors;
  const { contentPadding } = useBottomBar();
  return (
    <View
      className="pointer-events-none absolute inset-x-0 bottom-0"
      style={{ height: contentPadding }}
    >
      <Gradient
        topColor={background}
        bottomColor={background}
        topOpacity={0}
        className="inset-x-0 bottom-1/4 top-0"
      />
      <View className="absolute inset-x-0 bottom-0 h-[26%] bg-background" />
    </View>
  );
}
