import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TabScreenFrame } from '@/components/layout/TabScreen';
import { useJournalSummary } from '@/hooks/journal/useJournal';

import { CalendarHeader } from './CalendarHeader';
import { CalendarViews } from './CalendarViews';
import { EmptyCalendar } from './EmptyCalendar';
import { SearchView } from './SearchView';

/** Search covers the views instead of replacing them, so that they keep their scroll position. */
export function CalendarScreen(): ReactNode {
  const { entryCount } = useJournalSummary();
  const [isSearching, setIsSearching] = useState(false);
  if (entryCount === 0) {
    return (
      <TabScreenFrame>
        <CalendarHeader />
        <EmptyCalendar />
      </TabScreenFrame>
    );
  }
  return (
    <TabScreenFrame>
      <View className="flex-1">
        <View aria-hidden={isSearching} className="z-0 flex-1 overflow-hidden">
          <CalendarViews onOpenSearch={() => setIsSearching(true)} />
        </View>
        {isSearching && (
          <View className="absolute inset-0 bg-background">
            <CalendarHeader />
            <SearchView onClose={() => setIsSearching(false)} />
          </View>
        )}
      </View>
    </TabScreenFrame>
  );
}
