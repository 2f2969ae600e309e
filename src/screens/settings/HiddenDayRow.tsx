import type { LocalDate } from '@fernday/domain';
import { formatLocalDate, hiddenDaysStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/hooks/app/useSession';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';

interface HiddenDayRowProps {
  localDate: LocalDate;
  isHidden: boolean;
  onUnhide(): void;
}

/** Shows no thumbnail, because the user has asked not to be shown this day. */
export function HiddenDayRow({ localDate, isHidden, onUnhide }: HiddenDayRowProps): ReactNode {
  const { userId } = useSession();
  const openMoment = useOpenMoment();
  const fullDate = formatLocalDate(localDate, 'weekdayDayMonthYear');
  const buttonLabel = isHidden ? hiddenDaysStrings.unhide : hiddenDaysStrings.shown;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 py-3">
      <Touchable
        aria-label={fullDate}
        onPress={() => openMoment({ ownerId: userId, localDate })}
        className="max-w-full grow flex-row items-center gap-3"
      >
        <View className="h-11 w-11 items-center justify-center rounded-cell bg-secondary">
          <Text variant="micro" tone="muted" allowFontScaling={false} className="uppercase">
            {formatLocalDate(localDate, 'shortWeekday')}
          </Text>
        </View>
        <Text weight="semibold" className="shrink">
          {formatLocalDate(localDate, 'dayShortMonthYear')}
        </Text>
      </Touchable>
      <Button
        label={buttonLabel}
        accessibilityLabel={`${buttonLabel} ${fullDate}`}
        isDisabled={!isHidden}
        variant="tinted"
        size="small"
        onPress={onUnhide}
      />
    </View>
  );
}
