import type { MonthKey } from '@fernday/domain';
import { playStrings, recapStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/device/useClock';
import { useFirstWeekday } from '@/hooks/device/useLocale';
import { useOpenPlay } from '@/hooks/moment/useOpenPlay';
import { getMonthStart } from '@/lib/calendar/calendarDates';
import { formatPeriodName, getLastElapsedDate, getRecapPeriod } from '@/lib/recap/recapPeriod';

interface PeriodActionsProps {
  unit: 'month' | 'year';
  /** A month of the period. */
  monthKey: MonthKey;
  hasEntries: boolean;
}

/** Plays the period that the calendar shows, or opens its recap. */
export function PeriodActions({ unit, monthKey, hasEntries }: PeriodActionsProps): ReactNode {
  const navigation = useNavigation();
  const openPlay = useOpenPlay();
  const firstWeekday = useFirstWeekday();
  const localDate = getLastElapsedDate(monthKey, useToday());

  function playPeriod(): void {
    const period = getRecapPeriod(unit, getMonthStart(monthKey), firstWeekday);
    openPlay(formatPeriodName(period), period.dates);
  }

  return (
    <View className="grow flex-row gap-1.5">
      <Button
        label={playStrings.play}
        icon={Play}
        isIconFilled
        size="medium"
        isDisabled={!hasEntries}
        className="grow"
        onPress={playPeriod}
      />
      <Button
        label={recapStrings.open}
        icon={Share}
        variant="tinted"
        size="medium"
        className="grow"
        onPress={() => navigation.navigate('Recap', { unit, localDate })}
      />
    </View>
  );
}
