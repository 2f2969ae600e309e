import { getMomentId, type Moment } from '@fernday/domain';
import { formatTimeAgo, friendStrings, getShortName } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Avatar } from '@/components/profile/Avatar';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { UnreachableState } from '@/components/ui/UnreachableState';
import { useNow } from '@/hooks/device/useClock';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useTodayMoments } from '@/hooks/friends/useFriendMoments';
import { useProfile } from '@/hooks/friends/useProfile';

import { MomentTile } from './MomentTile';

/** Leaves the second card cut off, which shows that the row scrolls. */
const CARD_WIDTH_RATIO = 0.54;
const CARD_GAP = 10;
const CONTENT_STYLE = { paddingLeft: 16, paddingRight: 16 - CARD_GAP };

/** Every state is as tall as a card, so the list below does not jump when moments arrive. */
export function TodayCarousel(): ReactNode {
  const { moments, isLoaded, error } = useTodayMoments();
  const isOnline = useIsOnline();
  const width = Math.round(useSafeAreaFrame().width * CARD_WIDTH_RATIO);
  const height = Math.round((width * 4) / 3);
  const cardStyle = { width, height, marginRight: CARD_GAP };

  if (!isLoaded && error === null && isOnline) {
    return (
      <Skeleton className="flex-row overflow-hidden pl-4">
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
      <View className="px-4" style={{ height }}>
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

function TodayCard({ moment }: { moment: Moment }): ReactNode {
  const profile = useProfile(moment.ownerId);
  const timeLabel = formatTimeAgo(useNow().getTime() - moment.capturedAt);
  return (
    <MomentTile moment={moment} size="large" timeLabel={timeLabel}>
      <View className="flex-row items-center gap-2">
        <View className="rounded-full border-[1.5px] border-white">
          <Avatar profile={profile} size={34} />
        </View>
        <View className="flex-1">
          <Text
            weight="bold"
            tone="onMedia"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {profile && getShortName(profile)}
          </Text>
          <Text variant="caption" tone="onMedia" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {timeLabel}
          </Text>
        </View>
      </View>
    </MomentTile>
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
