import { getMomentId } from '@fernday/domain';
import { friendStrings } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { UnreachableState } from '@/components/ui/UnreachableState';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useTodayMoments } from '@/hooks/friends/useFriendMoments';

import { TodayCard } from './TodayCard';

/** Leaves the second card cut off, which shows that the row scrolls. */
const CARD_WIDTH_RATIO = 0.855;
const CARD_ASPECT_RATIO = 6 / 7;
/** Keeps a card's caption above the tab bar on a short screen. */
const MAX_CARD_HEIGHT_RATIO = 0.54;
const CARD_GAP = 10;
const CONTENT_STYLE = { paddingLeft: 12, paddingRight: 12 - CARD_GAP };

/** Every state is as tall as a card, so the list below does not jump when moments arrive. */
export function TodayCarousel(): ReactNode {
  const { moments, isLoaded, error } = useTodayMoments();
  const isOnline = useIsOnline();
  const frame = useSafeAreaFrame();
  const width = Math.round(frame.width * CARD_WIDTH_RATIO);
  const height = Math.round(
    Math.min(width / CARD_ASPECT_RATIO, frame.height * MAX_CARD_HEIGHT_RATIO),
  );
  const cardStyle = { width, height, marginRight: CARD_GAP };

  if (!isLoaded && error === null && isOnline) {
    return (
      <Skeleton className="flex-row overflow-hidden pl-3">
        <View className="rounded-[26px] bg-muted" style={cardStyle} />
        <View className="rounded-[26px] bg-muted" style={cardStyle} />
      </Skeleton>
    );
  }
  if (!moments[0]) {
    return (
      <View style={{ minHeight: height }}>
        <NoMoments isServerReachable={isOnline && error === null} />
      </View>
    );
  }
  if (moments.length === 1) {
    return (
      <View className="px-3" style={{ height }}>
        <TodayCard moment={moments[0]} />
      </View>
    );
  }
  return (
    <View style={{ height }}>
      <FlashList
        horizontal
        data={moments}
        keyExtractor={moment => getMomentId(moment.ownerId, moment.localDate)}
        renderItem={({ item }) => (
          <View style={cardStyle}>
            <TodayCard moment={item} />
          </View>
        )}
        contentContainerStyle={CONTENT_STYLE}
        decelerationRate="fast"
        snapToInterval={width + CARD_GAP}
        showsHorizontalScrollIndicator={false}
        // The default would keep a newly arrived moment scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

function NoMoments({ isServerReachable }: { isServerReachable: boolean }): ReactNode {
  return isServerReachable ? (
    <EmptyState
      art={<BadgedCharacterArt character="black-cat" icon={Sunrise} />}
      title={friendStrings.quietTitle}
      body={friendStrings.quietBody}
    />
  ) : (
    <UnreachableState
      title={friendStrings.todayUnavailableTitle}
      body={friendStrings.todayUnavailableBody}
    />
  );
}
