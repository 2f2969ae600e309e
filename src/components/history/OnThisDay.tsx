import { formatLocalDate, historyStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUser } from '@/hooks/app/useSession';
import { useToday } from '@/hooks/device/useClock';
import { useLoadedEntries } from '@/hooks/journal/useJournal';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { listMemoryMonthKeys, type Memory, selectMemories } from '@/lib/calendar/memories';

/** The moments from a month and a year ago. Renders nothing when there are none. */
export function OnThisDay(): ReactNode {
  const today = useToday();
  const { hiddenDates } = useUser();
  const entries = useLoadedEntries(listMemoryMonthKeys(today));
  const memories = selectMemories(entries, today, hiddenDates);
  return (
    memories.length > 0 && (
      <View className="gap-2">
        <Text role="heading" variant="overline" tone="muted" className="px-2">
          {historyStrings.onThisDay.title}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {memories.map(memory => (
            <MemoryCard key={memory.entry.localDate} {...memory} />
          ))}
        </View>
      </View>
    )
  );
}

function MemoryCard({ age, entry }: Memory): ReactNode {
  const openMoment = useOpenMoment();
  const title = historyStrings.onThisDay[age];
  const date = formatLocalDate(entry.localDate, age === 'month' ? 'dayMonth' : 'dayShortMonthYear');
  return (
    <Touchable
      aria-label={`${title}, ${date}`}
      onPress={() => openMoment(entry)}
      className="min-w-[48%] max-w-full grow flex-row items-center gap-2 rounded-[18px] border border-border bg-card p-1.5"
    >
      <View className="h-[50px] w-[38px] overflow-hidden rounded-xl bg-muted">
        <MediaImage media={entry} />
      </View>
      <View className="shrink">
        <Text variant="caption" weight="bold">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {date}
        </Text>
      </View>
    </Touchable>
  );
}
