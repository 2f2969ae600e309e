import type { Moment } from '@fernday/domain';
import { formatFullDate, formatLocalDate, moodNames, playStrings } from '@fernday/strings';
import { compact } from 'es-toolkit/array/compact';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CaptionSpacer } from '@/components/moment/CaptionSpacer';
import { MoodArt } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/device/useClock';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { usePlaceName } from '@/hooks/places/usePlaceName';
import { getDayOfMonth } from '@/lib/calendar/calendarDates';

/** Opens the day. Its height does not depend on the note, so the frame never moves between slides. */
export function SlideCaption({ moment, title }: { moment: Moment; title: string }): ReactNode {
  const { localDate, mood, note } = moment;
  const openMoment = useOpenMoment();
  const placeName = usePlaceName(moment);
  const fullDate = formatFullDate(localDate, useToday());
  const monthName = formatLocalDate(localDate, 'monthYear');
  const dateDetail = monthName === title ? formatLocalDate(localDate, 'weekday') : monthName;
  return (
    <Touchable
      aria-label={compact([fullDate, placeName, mood && moodNames[mood], note]).join('. ')}
      accessibilityHint={playStrings.openDay}
      onPress={() => openMoment(moment)}
      className="flex-row items-center gap-1.5 px-5 py-3.5"
    >
      <Text variant="display" tone="onMedia" maxFontSizeMultiplier={1}>
        {getDayOfMonth(localDate)}
      </Text>
      <CaptionSpacer />
      <View className="flex-1">
        <View className="flex-row items-center gap-0.5 opacity-80">
          <Text
            variant="caption"
            weight="semibold"
            tone="onMedia"
            numberOfLines={1}
            className="shrink"
          >
            {compact([dateDetail, placeName]).join(' · ')}
          </Text>
          <Icon icon={ChevronRight} size={14} tone="onMedia" />
        </View>
        {note !== null && (
          <Text tone="onMedia" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
      {mood && <MoodArt mood={mood} size={38} />}
    </Touchable>
  );
}
