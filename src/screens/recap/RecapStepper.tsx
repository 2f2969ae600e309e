import { addLocalDays, type LocalDate } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/app/useServices';
import { useToday } from '@/hooks/device/useClock';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { getMonthStart } from '@/lib/calendar/calendarDates';
import type { RecapPeriod } from '@/lib/recap/recapPeriod';

interface RecapStepperProps {
  period: RecapPeriod;
  /** Receives a date within the chosen period. */
  onSelect(localDate: LocalDate): void;
  children: ReactNode;
}

/** Fills the free height with `children`, between buttons for the adjacent periods. */
export function RecapStepper({ period, onSelect, children }: RecapStepperProps): ReactNode {
  const { haptics } = useServices();
  const today = useToday();
  const { firstMonthKey } = useMonthRange();
  const { unit, startDate, endDate } = period;

  function selectDate(localDate: LocalDate): void {
    haptics.playEffect('selection');
    onSelect(localDate);
  }

  return (
    <View className="-mx-4 grow flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label={historyStrings.previous[unit]}
        isDisabled={startDate <= getMonthStart(firstMonthKey)}
        onPress={() => selectDate(addLocalDays(startDate, -1))}
      />
      <View className="flex-1 self-stretch">{children}</View>
      <IconButton
        icon={ChevronRight}
        label={historyStrings.next[unit]}
        isDisabled={endDate >= today}
        onPress={() => selectDate(addLocalDays(endDate, 1))}
      />
    </View>
  );
}
