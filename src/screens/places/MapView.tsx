import { placeStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { RestorePlaceholder } from '@/components/history/RestorePlaceholder';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useUser } from '@/hooks/app/useSession';
import { useAllEntries } from '@/hooks/journal/useAllEntries';
import { useIsRestoring } from '@/hooks/journal/useRestore';
import { groupEntriesByPlace } from '@/lib/places/journalPlaces';

import { PlacesMap } from './PlacesMap';
import { useEstimatedMapSize } from './useEstimatedMapSize';

/** The calendar's view of the user's own moments by place. */
export function MapView(): ReactNode {
  return (
    <ScreenScrollView>
      <MapContent />
    </ScreenScrollView>
  );
}

function MapContent(): ReactNode {
  const entries = useAllEntries();
  const { placeNames } = useUser();
  const isRestoring = useIsRestoring();
  const places = useMemo(
    () => groupEntriesByPlace(entries ?? [], placeNames),
    [entries, placeNames],
  );
  const [mainPlace] = places;

  if (!entries) {
    return <MapSkeleton />;
  }
  if (!mainPlace) {
    return isRestoring ? <RestorePlaceholder skeleton={<MapSkeleton />} /> : <NoPlaces />;
  }
  return (
    <DeferredMount>
      {isRestoring && <RestoreNotice body={placeStrings.restoreNotice} className="px-3.5 pb-2" />}
      <PlacesMap places={places} mainPlace={mainPlace} />
    </DeferredMount>
  );
}

function MapSkeleton(): ReactNode {
  const { height } = useEstimatedMapSize();
  return (
    <Skeleton className="gap-2.5 px-3.5 pt-1">
      <View className="rounded-card bg-muted" style={{ height }} />
      <View className="h-[152px] rounded-card bg-muted" />
    </Skeleton>
  );
}

function NoPlaces(): ReactNode {
  const navigation = useNavigation();
  const { title, body, action } = placeStrings.empty;
  return (
    <EmptyState
      art={<BadgedCharacterArt character="fox" icon={MapPin} />}
      title={title}
      body={body}
    >
      <Button label={action} onPress={() => navigation.navigate('Tabs', { screen: 'Today' })} />
    </EmptyState>
  );
}
