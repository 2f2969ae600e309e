import { listMonthDates, type MonthKey } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import type { HistoryBounds } from '@/lib/calendar/emptyDayStatus';
import { getPeriodStatistics } from '@/lib/calendar/periodStatistics';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { MoodCounts } from './MoodCounts';
import { PeriodActions } from './PeriodActions';

const MAX_MOOD_COUNT = 3;

interface MonthSummaryProps {
  monthKey: MonthKey;
  entries: readonly JournalEntry[];
  bounds: HistoryBounds;
}

export function MonthSummary({ monthKey, entries, bounds }: MonthSummaryProps): ReactNode {
  const { entryCount, elapsedDayCount, moodCounts } = getPeriodStatistics(
    listMonthDates(monthKey),
    entries,
    bounds,
  );
  const caption = historyStrings.formatDayTotal(entryCount, elapsedDayCount);
  return (
    <Card className="mx-3.5 gap-2.5 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <View
          accessible
          aria-label={`${entryCount} ${caption}`}
          className="flex-row items-baseline gap-1.5"
        >
          <Text variant="title" tone="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {entryCount}
          </Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        </View>
        <MoodCounts moodCounts={moodCounts.slice(0, MAX_MOOD_COUNT)} />
      </View>
      <PeriodActions unit="month" monthKey={monthKey} hasEntries={entryCount > 0} />
    </Card>
  );
}
