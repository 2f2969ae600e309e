import { historyStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoodArt } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';
import type { PeriodStatistics } from '@/lib/calendar/periodStatistics';

export function MoodCounts({ moodCounts }: Pick<PeriodStatistics, 'moodCounts'>): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2.5 gap-y-1">
      {moodCounts.map(({ mood, count }) => (
        <View
          key={mood}
          accessible
          aria-label={historyStrings.month.formatMoodCount(mood, count)}
          className="flex-row items-center gap-1"
        >
          <MoodArt mood={mood} size={28} />
          <Text variant="caption" weight="bold">
            {count}
          </Text>
        </View>
      ))}
    </View>
  );
}
