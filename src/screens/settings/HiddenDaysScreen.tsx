import type { LocalDate } from '@fernday/domain';
import { hiddenDaysStrings } from '@fernday/strings';
import { union } from 'es-toolkit/array/union';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/app/useSession';
import { useSetDateHidden } from '@/hooks/settings/useSetDateHidden';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { HiddenDayRow } from './HiddenDayRow';

export function HiddenDaysScreen({ navigation }: RootScreenProps<'HiddenDays'>): ReactNode {
  const { hiddenDates } = useUser();
  const setDateHidden = useSetDateHidden();
  // An unhidden day keeps its row. Otherwise the next row would receive the second tap of a double tap.
  const [unhiddenDates, setUnhiddenDates] = useState<LocalDate[]>([]);
  const datesNewestFirst = union(hiddenDates, unhiddenDates).sort().reverse();

  function unhideDate(localDate: LocalDate): void {
    setUnhiddenDates([...unhiddenDates, localDate]);
    setDateHidden(localDate, false);
  }

  return (
    <StackScreen title={hiddenDaysStrings.title}>
      {datesNewestFirst.length === 0 ? (
        <EmptyState
          art={<BadgedCharacterArt character="marshmallow" icon={EyeOff} />}
          title={hiddenDaysStrings.emptyTitle}
          body={hiddenDaysStrings.emptyBody}
        >
          <Button
            label={hiddenDaysStrings.emptyAction}
            variant="tinted"
            onPress={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
          />
        </EmptyState>
      ) : (
        <>
          <Text tone="muted" className="-mt-2 px-1">
            {hiddenDaysStrings.hint}
          </Text>
          <ListGroup>
            {datesNewestFirst.map(localDate => (
              <HiddenDayRow
                key={localDate}
                localDate={localDate}
                isHidden={hiddenDates.includes(localDate)}
                onUnhide={() => unhideDate(localDate)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </StackScreen>
  );
}
