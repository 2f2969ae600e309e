import type { LocalDate } from '@fernday/domain';
import { commonStrings, recapStrings } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit/array/xor';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/app/useSession';
import { useFirstWeekday } from '@/hooks/device/useLocale';
import { useRecap } from '@/hooks/recap/useRecap';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { formatPeriodName, getPeriodKey, getRecapPeriod } from '@/lib/recap/recapPeriod';

import { DayOption } from './DayOption';

const strings = recapStrings.days;

export function RecapDaysScreen({ navigation, route }: RootScreenProps<'RecapDays'>): ReactNode {
  const { recapChoicesStore } = useSession();
  const period = getRecapPeriod(route.params.unit, route.params.localDate, useFirstWeekday());
  const [selection, setSelection] = useState(recapChoicesStore.getState().daySelection);
  const { includesPrivate, excludedDates } = selection;
  const { recap, candidates } = useRecap(period, selection);
  const leadDate = recap?.entries[0]?.localDate;
  const periodKey = getPeriodKey(period);

  // Stored on leaving, because each change reloads up to 366 images of the poster below this screen.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        recapChoicesStore.setState({ daySelection: selection }),
      ),
    [navigation, recapChoicesStore, selection],
  );

  function toggleDate(localDate: LocalDate): void {
    setSelection(current => ({
      ...current,
      excludedDates: xor(current.excludedDates, [localDate]),
    }));
  }

  function selectLead(localDate: LocalDate): void {
    setSelection(current => ({
      ...current,
      leadDates: { ...current.leadDates, [periodKey]: localDate },
    }));
  }

  return (
    <StackScreen
      title={strings.title}
      overline={formatPeriodName(period)}
      isScrollable={false}
      footer={
        <Text variant="label" aria-live="polite" className="text-center">
          {strings.formatSummary(recap?.entries.length ?? 0, recap?.privateCount ?? 0)}
        </Text>
      }
      action={<Button label={commonStrings.done} onPress={navigation.goBack} />}
    >
      <View className="flex-1 px-3">
        <FlashList
          data={candidates.filter(entry => includesPrivate || entry.visibility !== 'private')}
          numColumns={3}
          keyExtractor={entry => entry.localDate}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <DayOption
              entry={item}
              isIncluded={!excludedDates.includes(item.localDate)}
              isLead={item.localDate === leadDate}
              onToggle={toggleDate}
              onSelectLead={selectLead}
            />
          )}
          ListHeaderComponent={
            <View className="gap-3 px-1 pb-2">
              <Text variant="label" weight="regular" tone="muted" className="px-1">
                {strings.hint}
              </Text>
              <ListGroup>
                <SwitchRow
                  label={strings.includePrivate}
                  isOn={includesPrivate}
                  onChange={isOn => setSelection({ ...selection, includesPrivate: isOn })}
                />
              </ListGroup>
            </View>
          }
          ListEmptyComponent={
            <Text tone="muted" className="px-6 py-10 text-center">
              {candidates.length > 0 ? strings.allPrivate : recapStrings.placeholders.empty.title}
            </Text>
          }
        />
      </View>
    </StackScreen>
  );
}
