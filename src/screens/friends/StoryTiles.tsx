import type { Moment } from '@fernday/domain';
import { formatFullDate, formatLocalDate, storyStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useIsSealed, useToday } from '@/hooks/device/useClock';
import { getYear } from '@/lib/calendar/calendarDates';

import { MomentTile } from './MomentTile';

export const LIST_MARGIN = 12;

const NEWEST_TILE_CLASS = 'aspect-square p-1';
const EARLIER_TILE_CLASS = 'aspect-[3/4] p-1';

export function NewestTile({ moment }: { moment: Moment }): ReactNode {
  const today = useToday();
  const dateLabel = useIsSealed(moment)
    ? formatFullDate(moment.localDate, today)
    : storyStrings.today;
  return (
    <View className={NEWEST_TILE_CLASS}>
      <MomentTile moment={moment} size="large" timeLabel={dateLabel}>
        <Text variant="heading" tone="onMedia" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {dateLabel}
        </Text>
      </MomentTile>
    </View>
  );
}

export function EarlierTile({ moment }: { moment: Moment }): ReactNode {
  const today = useToday();
  const isCurrentYear = getYear(moment.localDate) === getYear(today);
  return (
    <View className={EARLIER_TILE_CLASS}>
      <MomentTile moment={moment} size="small" timeLabel={formatFullDate(moment.localDate, today)}>
        <Text
          variant="caption"
          weight="semibold"
          tone="onMedia"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="px-0.5"
        >
          {formatLocalDate(moment.localDate, isCurrentYear ? 'dayShortMonth' : 'dayShortMonthYear')}
        </Text>
      </MomentTile>
    </View>
  );
}

export function StorySkeleton({ hasNewestTile }: { hasNewestTile: boolean }): ReactNode {
  return (
    <Skeleton>
      {hasNewestTile && (
        <View className={NEWEST_TILE_CLASS}>
          <View className="flex-1 rounded-[26px] bg-muted" />
        </View>
      )}
      <View className="flex-row">
        {[0, 1, 2].map(index => (
          <View key={index} className={`flex-1 ${EARLIER_TILE_CLASS}`}>
            <View className="flex-1 rounded-button bg-muted" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
