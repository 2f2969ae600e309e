import type { MonthKey } from '@fernday/domain';
import { formatLocalDate, historyStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { CaptionSpacer } from '@/components/moment/CaptionSpacer';
import { Text } from '@/components/ui/Text';
import { useHistoryBounds } from '@/hooks/journal/useHistoryBounds';
import { useJournalSummary } from '@/hooks/journal/useJournal';
import { useIsRestoring } from '@/hooks/journal/useRestore';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import { buildTimelineLayout, findHeading } from '@/lib/calendar/timelineLayout';

import { MonthScrubber } from './MonthScrubber';
import { getCardHeight, HEADING_HEIGHT, TimelineRow } from './TimelineRow';
import { useTimelineScroll } from './useTimelineScroll';

/** The height of `CaptionSpacer` at font scale 1, which applies until it is measured. */
const DEFAULT_TEXT_HEIGHT = 62;

interface TimelineViewProps {
  monthKey: MonthKey;
  /** The list extends up by this distance, behind the header. */
  headerHeight: number;
  onChange(monthKey: MonthKey): void;
  onHeaderHiddenChange(isHidden: boolean): void;
}

/** Uses `FlatList`, which takes exact row offsets. `FlashList` can only estimate a distant month's. */
export function TimelineView({
  monthKey,
  headerHeight,
  onChange,
  onHeaderHiddenChange,
}: TimelineViewProps): ReactNode {
  const summary = useJournalSummary();
  const isRestoring = useIsRestoring();
  const { contentPadding } = useBottomBar();
  const [textHeight, setTextHeight] = useState(DEFAULT_TEXT_HEIGHT);
  const cardHeight = getCardHeight(useSafeAreaFrame().width, textHeight);
  const layout = buildTimelineLayout(summary, { headingHeight: HEADING_HEIGHT, cardHeight });
  const heading = findHeading(layout, monthKey);
  const [initialIndex] = useState(heading?.index);
  const { listRef, handleScroll, scrollToHeading } = useTimelineScroll({
    layout,
    heading,
    cardHeight,
    headerHeight,
    onMonthChange: onChange,
    onHeaderHiddenChange,
  });

  return (
    <View className="flex-1" style={{ marginTop: -headerHeight }}>
      <View className="absolute" onLayout={event => setTextHeight(event.nativeEvent.layout.height)}>
        <CaptionSpacer />
      </View>
      <FlatList
        ref={listRef}
        testID="timeline"
        data={layout.items}
        renderItem={({ item }) => <TimelineRow item={item} />}
        keyExtractor={item => `${item.monthKey}/${item.entryIndex}`}
        getItemLayout={(_, index) => layout.items[index] ?? { index, offset: 0, length: 0 }}
        initialScrollIndex={initialIndex}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        windowSize={5}
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingTop: headerHeight, paddingBottom: contentPadding }}
        ListHeaderComponent={
          isRestoring ? (
            <RestoreNotice body={historyStrings.restoreNotice.timeline} className="px-3.5 pb-1" />
          ) : null
        }
        ListFooterComponent={TimelineFooter}
      />
      {heading && layout.headings.length > 1 && (
        <MonthScrubber
          headings={layout.headings}
          selectedHeading={heading}
          trackInsets={{ top: headerHeight, bottom: contentPadding }}
          onSelect={scrollToHeading}
        />
      )}
    </View>
  );
}

function TimelineFooter(): ReactNode {
  const { firstEntryDate, restoreCursor } = useHistoryBounds();
  return (
    <Text variant="caption" tone="muted" className="px-5 pb-12 pt-3 text-center">
      {restoreCursor === null
        ? historyStrings.timeline.formatStartDate(
            formatLocalDate(firstEntryDate, 'dayShortMonthYear'),
          )
        : historyStrings.timeline.unrestoredEnd}
    </Text>
  );
}
