import type { MonthKey } from '@fernday/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { useJournalMonths } from '@/hooks/journal/useJournal';
import type { TimelineItem } from '@/lib/calendar/timelineLayout';

import { EntryCard } from './EntryCard';
import { MonthTitle } from './MonthTitle';
import { TimelineCaption } from './TimelineCaption';
import { TimelineImage } from './TimelineImage';

export const HEADING_HEIGHT = 44;

/** The margins, borders and paddings of a card, summed along each axis. */
const CARD_SPACING = { horizontal: 46, vertical: 38 };

/** Returns the height of a row with a 3:4 image and `textHeight` of caption. */
export function getCardHeight(screenWidth: number, textHeight: number): number {
  const imageHeight = ((screenWidth - CARD_SPACING.horizontal) * 4) / 3;
  return Math.round(imageHeight + textHeight + CARD_SPACING.vertical);
}

export function TimelineRow({
  item: { monthKey, entryIndex, length },
}: {
  item: TimelineItem;
}): ReactNode {
  return entryIndex === null ? (
    <View className="justify-center px-5" style={{ height: length }}>
      <MonthTitle monthKey={monthKey} />
    </View>
  ) : (
    <View testID="timeline-row" className="px-3.5 pb-3" style={{ height: length }}>
      <TimelineCard monthKey={monthKey} entryIndex={entryIndex} />
    </View>
  );
}

function TimelineCard({
  monthKey,
  entryIndex,
}: {
  monthKey: MonthKey;
  entryIndex: number;
}): ReactNode {
  const [entries] = useJournalMonths([monthKey]);
  const entry = entries?.[entryIndex];
  return entry ? (
    <EntryCard entry={entry} className="flex-1">
      <TimelineImage entry={entry} />
      <TimelineCaption entry={entry} />
    </EntryCard>
  ) : (
    <Skeleton className="rounded-3xl border border-border bg-card p-2">
      <View className="aspect-[3/4] rounded-button bg-muted" />
      <View className="h-[70px] flex-row items-center gap-3 px-2 pt-2">
        <View className="h-9 w-8 rounded-lg bg-muted" />
        <View className="h-4 w-3/5 rounded-full bg-muted" />
      </View>
    </Skeleton>
  );
}
