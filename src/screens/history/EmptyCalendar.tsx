import { getMonthKey } from '@fernday/domain';
import { historyStrings, importStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RestorePlaceholder } from '@/components/history/RestorePlaceholder';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useToday } from '@/hooks/device/useClock';
import { useIsRestoring } from '@/hooks/journal/useRestore';

import { MonthSkeleton } from './MonthPage';

/**
 * Shown when the journal has no entries. The first-moment prompt appears only after the restore
 * completes.
 */
export function EmptyCalendar(): ReactNode {
  const isRestoring = useIsRestoring();
  return (
    <ScreenScrollView>
      {isRestoring ? <RestorePlaceholder skeleton={<CalendarSkeleton />} /> : <FirstMomentPrompt />}
    </ScreenScrollView>
  );
}

function CalendarSkeleton(): ReactNode {
  const today = useToday();
  return (
    <>
      <View className="mx-4 mb-2 h-11 rounded-input bg-secondary" />
      <View className="mx-5 my-3 h-5 w-36 rounded-full bg-secondary" />
      <MonthSkeleton monthKey={getMonthKey(today)} />
    </>
  );
}

function FirstMomentPrompt(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      art={<BadgedCharacterArt character="frog" icon={CalendarHeart} />}
      title={historyStrings.emptyTitle}
      body={historyStrings.emptyBody}
    >
      <Button
        label={historyStrings.captureToday}
        icon={Camera}
        onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      />
      <Button
        label={importStrings.title}
        icon={CalendarPlus}
        variant="tinted"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
