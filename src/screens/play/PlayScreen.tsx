import { playStrings } from '@fernday/strings';
import { useIsFocused } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';

import { RestorePlaceholder } from '@/components/history/RestorePlaceholder';
import { StackScreen } from '@/components/layout/StackScreen';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { ThemeScope } from '@/components/ui/ThemeScope';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { Slideshow } from './Slideshow';
import { type Playlist, usePlaylist } from './usePlaylist';

export function PlayScreen({ route }: RootScreenProps<'Play'>): ReactNode {
  const { title, localDates } = route.params;
  const isFocused = useIsFocused();
  const playlist = usePlaylist(localDates);
  return (
    <ThemeScope colorScheme="dark" className="flex-1 bg-background">
      {isFocused && <StatusBar barStyle="light-content" />}
      {playlist.moments.length > 0 ? (
        <Slideshow title={title} playlist={playlist} />
      ) : (
        <StackScreen title={title}>
          <EmptyPlaylist playlist={playlist} />
        </StackScreen>
      )}
    </ThemeScope>
  );
}

function EmptyPlaylist({ playlist }: { playlist: Playlist }): ReactNode {
  if (playlist.isLoading) {
    return <FrameSkeleton />;
  }
  if (!playlist.isRestored) {
    return <RestorePlaceholder skeleton={<FrameSkeleton />} />;
  }
  return (
    <EmptyState
      art={<BadgedCharacterArt character="black-cat" icon={Play} />}
      title={playStrings.emptyTitle}
      body={playStrings.emptyBody}
    />
  );
}

function FrameSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="aspect-[3/4] rounded-media bg-muted" />
    </Skeleton>
  );
}
