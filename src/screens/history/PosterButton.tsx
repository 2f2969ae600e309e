import type { MonthKey } from '@fernday/domain';
import { recapStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/device/useClock';
import { getLastElapsedDate, type RecapUnit } from '@/lib/recap/recapPeriod';

interface PosterButtonProps {
  unit: RecapUnit;
  /** The last month of the period. */
  monthKey: MonthKey;
  className?: string;
}

/** Opens the recap of the period that the calendar shows. */
export function PosterButton({ unit, monthKey, className }: PosterButtonProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Button
      label={recapStrings.open}
      icon={Share}
      variant="tinted"
      className={className}
      onPress={() =>
        navigation.navigate('Recap', { unit, localDate: getLastElapsedDate(monthKey, today) })
      }
    />
  );
}
