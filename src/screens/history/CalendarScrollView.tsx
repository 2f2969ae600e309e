import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomBar } from '@/hooks/useBottomBar';

/** Fills the space below the view switch, and scrolls its content clear of the tab bar. */
export function CalendarScrollView({ children }: { children: ReactNode }): ReactNode {
  const { contentPadding } = useBottomBar();
  return (
    <ScrollView contentContainerClassName="grow">
      <View className="grow" style={{ paddingBottom: contentPadding }}>
        {children}
      </View>
    </ScrollView>
  );
}
