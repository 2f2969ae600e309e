import { historyStrings } from '@fernday/strings';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/app/useServices';

interface PeriodStepperProps {
  unit: 'month' | 'year';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(offset: -1 | 1): void;
  /** The title of the current period. */
  children: ReactNode;
}

export function PeriodStepper({
  unit,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: PeriodStepperProps): ReactNode {
  const { haptics } = useServices();

  function stepPeriod(offset: -1 | 1): void {
    haptics.playEffect('selection');
    onStep(offset);
  }

  return (
    <View className="-mr-2.5 flex-row items-center">
      <View className="flex-1 flex-row">{children}</View>
      <IconButton
        icon={ChevronLeft}
        label={historyStrings.previous[unit]}
        isDisabled={!hasPrevious}
        onPress={() => stepPeriod(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={historyStrings.next[unit]}
        isDisabled={!hasNext}
        onPress={() => stepPeriod(1)}
      />
    </View>
  );
}
