import { formatLocalDate } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VISIBILITY_ICONS } from '@/components/moment/momentIcons';
import { MoodArt } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useEffectiveVisibility } from '@/hooks/device/useClock';
import { useCaptureTime } from '@/hooks/moment/useCaptureTime';
import { getDayOfMonth } from '@/lib/calendar/calendarDates';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { formatAudienceName, getWidestVisibility } from '@/lib/notices/audienceText';

export function TimelineCaption({ entry }: { entry: JournalEntry }): ReactNode {
  const visibility = useEffectiveVisibility(entry);
  const captureTime = useCaptureTime(entry);
  return (
    <View className="flex-1 flex-row items-center gap-3 px-2 pt-2">
      <View className="min-w-8 items-center">
        <Text
          variant="micro"
          tone="muted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="uppercase"
        >
          {formatLocalDate(entry.localDate, 'shortWeekday')}
        </Text>
        <Text variant="heading" weight="extrabold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {getDayOfMonth(entry.localDate)}
        </Text>
      </View>
      <View className="flex-1">
        {entry.note !== null && <Text numberOfLines={2}>{entry.note}</Text>}
        <View className="flex-row items-center gap-1">
          <Icon
            icon={VISIBILITY_ICONS[getWidestVisibility(entry, visibility)]}
            size={12}
            tone="muted"
          />
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={entry.note === null ? 3 : 1}
            className="shrink"
          >
            {`${formatAudienceName(entry, visibility)} · ${captureTime}`}
          </Text>
        </View>
      </View>
      {entry.mood && <MoodArt mood={entry.mood} size={34} />}
    </View>
  );
}
