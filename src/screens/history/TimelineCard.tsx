import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { EntryCard } from './EntryCard';
import { TimelineCaption } from './TimelineCaption';
import { TimelineImage } from './TimelineImage';

export function TimelineCard({ entry }: { entry: JournalEntry }): ReactNode {
  return (
    <EntryCard entry={entry}>
      <TimelineImage entry={entry} />
      <TimelineCaption entry={entry} />
    </EntryCard>
  );
}

export function TimelineCardSkeleton(): ReactNode {
  return (
    <Skeleton className="mx-3.5 rounded-3xl border border-border bg-card p-2">
      <View className="aspect-[4/3] rounded-button bg-muted" />
      <View className="h-[60px] flex-row items-center gap-3 px-2 pt-1.5">
        <View className="h-9 w-8 rounded-lg bg-muted" />
        <View className="h-4 w-3/5 rounded-full bg-muted" />
      </View>
    </Skeleton>
  );
}
