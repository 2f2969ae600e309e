import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomBar } from '@/hooks/ui/useBottomBar';

/** Fills the free space of a screen, and scrolls its content clear of the bottom bar. */
export function ScreenScrollView({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  const { contentPadding } = useBottomBar();
  return (
    <ScrollView ref={ref} contentContainerClassName="grow">
      <View className="grow" style={{ paddingBottom: contentPadding }}>
        {children}
      </View>
    </ScrollView>
  );
}
