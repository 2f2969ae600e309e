import { getMonthKey, type MonthKey } from '@fernday/domain';
import { formatLocalDate, historyStrings } from '@fernday/strings';
import { clsx } from 'clsx';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUser } from '@/hooks/app/useSession';
import { useToday } from '@/hooks/device/useClock';
import { useJournalMonths } from '@/hooks/journal/useJournal';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { useIsDateRestored } from '@/hooks/journal/useRestore';
import {
  getMonthStart,
  getYear,
  isMonthInRange,
  listYearMonthKeys,
} from '@/lib/calendar/calendarDates';

import { YearStepper } from './YearStepper';

interface MonthOptionsProps {
  selectedKey: MonthKey;
  onSelect(monthKey: MonthKey): void;
}

export function MonthOptions({ selectedKey, onSelect }: MonthOptionsProps): ReactNode {
  const today = useToday();
  const monthRange = useMonthRange();
  const [year, setYear] = useState(getYear(selectedKey));
  return (
    <View className="-mt-2 gap-2">
      <YearStepper year={year} onChange={setYear} />
      <View className="-mx-1 mb-1 flex-row flex-wrap">
        {listYearMonthKeys(year).map(monthKey => (
          <MonthOption
            key={monthKey}
            monthKey={monthKey}
            isSelected={monthKey === selectedKey}
            isDisabled={!isMonthInRange(monthKey, monthRange)}
            onPress={() => onSelect(monthKey)}
          />
        ))}
      </View>
      <Button
        label={historyStrings.month.current}
        variant="tinted"
        onPress={() => onSelect(getMonthKey(today))}
      />
    </View>
  );
}

interface MonthOptionProps {
  monthKey: MonthKey;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function MonthOption({ monthKey, isSelected, isDisabled, onPress }: MonthOptionProps): ReactNode {
  const [entries = []] = useJournalMonths([monthKey]);
  const { hiddenDates } = useUser();
  const isRestored = useIsDateRestored(getMonthStart(monthKey));
  const coverEntry = entries.findLast(entry => !hiddenDates.includes(entry.localDate));
  return (
    <Touchable
      aria-label={
        isRestored
          ? historyStrings.month.formatMonthLabel(monthKey, entries.length)
          : historyStrings.month.formatUnrestoredLabel(monthKey)
      }
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx('w-1/4 pb-1.5', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'rounded-[20px] border-2 p-0.5',
          isSelected ? 'border-primary' : 'border-transparent',
        )}
      >
        <View
          className={clsx(
            'aspect-[5/4] items-center justify-center overflow-hidden rounded-button',
            isRestored ? 'bg-secondary' : 'border border-dashed border-muted-foreground',
          )}
        >
          {!isRestored && !coverEntry && <Icon icon={CloudDownload} size={20} tone="muted" />}
          {coverEntry && <MediaImage media={coverEntry} />}
        </View>
      </View>
      <Text variant="label" tone={isSelected ? 'accent' : 'default'} className="text-center">
        {formatLocalDate(getMonthStart(monthKey), 'shortMonth')}
      </Text>
    </Touchable>
  );
}
