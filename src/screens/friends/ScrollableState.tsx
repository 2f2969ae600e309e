import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomBar } from '@/hooks/useBottomBar';

/** Fills the screen in place of a list, and scrolls clear of the bottom bar when text is large. */
export function ScrollableState({ children }: { children: ReactNode }): ReactNode {
  const { contentPadding } = useBottomBar();
  return (
    <ScrollView contentContainerClassName="grow">
      <View className="grow" style={{ paddingBottom: contentPadding }}>
        {children}
      </View>
    </ScrollView>
  );
}
