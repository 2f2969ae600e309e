import { parseMomentId } from '@fernday/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { PlaceNameSheetProvider } from '@/components/places/PlaceNameSheetProvider';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useSession } from '@/hooks/app/useSession';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { FriendMoments } from './FriendMoments';
import { OwnMoments } from './OwnMoments';

export function MomentDetailScreen({ route }: RootScreenProps<'MomentDetail'>): ReactNode {
  const { userId } = useSession();
  const isFocused = useIsFocused();
  const { groupMomentIds, momentId } = route.params;
  const { ownerId, localDate } = parseMomentId(momentId);
  return (
    <ThemeScope key={momentId} colorScheme="dark" className="flex-1 bg-background">
      {isFocused && <StatusBar barStyle="light-content" />}
      <PlaceNameSheetProvider>
        {ownerId === userId ? (
          <OwnMoments initialDate={localDate} />
        ) : (
          <FriendMoments initialMomentId={momentId} groupMomentIds={groupMomentIds} />
        )}
      </PlaceNameSheetProvider>
    </ThemeScope>
  );
}
