import type { LocalDate, MonthKey } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoodArt } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getMonthStatistics } from '@/lib/calendar/monthStatistics';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { PosterButton } from './PosterButton';

interface MonthSummaryProps {
  monthKey: MonthKey;
  entries: readonly JournalEntry[];
  today: LocalDate;
}

export function MonthSummary({ monthKey, entries, today }: MonthSummaryProps): ReactNode {
  const { entryCount, elapsedDayCount, moodCounts } = getMonthStatistics(monthKey, entries, today);
  const caption = historyStrings.month.formatDayTotal(elapsedDayCount);
  return (
    <Card className="mx-3.5 gap-3 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-3 px-1">
        <View accessible aria-label={`${entryCount} ${caption}`}>
          <Text variant="title" tone="accent">
            {entryCount}
          </Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        </View>
        <View className="flex-row gap-1">
          {moodCounts.map(({ mood, count }) => (
            <View
              key={mood}
              accessible
              aria-label={historyStrings.month.formatMoodCount(mood, count)}
              className="items-center gap-0.5"
            >
              <MoodArt mood={mood} size={32} />
              <Text variant="caption" weight="bold">
                {count}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <PosterButton unit="month" monthKey={monthKey} />
    </Card>
  );
}
