import { friendStrings, getDisplayName } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@/components/profile/Avatar';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTodayMoments } from '@/hooks/friends/useFriendMoments';
import { type Friend, useFriends } from '@/hooks/friends/useFriends';
import { useIncrementalMount } from '@/hooks/ui/useIncrementalMount';

const MOUNT_BATCH_SIZE = 7;

const RING_CLASSES = { unseen: 'border-primary', seen: 'border-border', none: 'border-background' };
type RingState = keyof typeof RING_CLASSES;

/** All friends. Those with a moment today come first, in the order of their cards. */
export function FriendAvatars(): ReactNode {
  const friends = useFriends();
  const { moments, unseenMoments } = useTodayMoments();
  const ownerIds = moments.map(moment => moment.ownerId);
  const sortedFriends = sortBy(friends, [
    ({ userId }) => (ownerIds.includes(userId) ? ownerIds.indexOf(userId) : ownerIds.length),
  ]);
  const mountedIds = useIncrementalMount(
    sortedFriends.map(friend => friend.userId),
    MOUNT_BATCH_SIZE,
  );

  function getRingState(userId: string): RingState {
    if (unseenMoments.some(moment => moment.ownerId === userId)) {
      return 'unseen';
    }
    return ownerIds.includes(userId) ? 'seen' : 'none';
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="min-h-[94px] px-2.5 pb-3"
    >
      {sortedFriends
        .filter(friend => mountedIds.has(friend.userId))
        .map(friend => (
          <FriendAvatar key={friend.userId} {...friend} ringState={getRingState(friend.userId)} />
        ))}
    </ScrollView>
  );
}

function FriendAvatar({
  userId,
  profile,
  ringState,
}: Friend & { ringState: RingState }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={friendStrings.formatStoryLabel(getDisplayName(profile), ringState === 'unseen')}
      onPress={() => navigation.navigate('FriendStory', { userId })}
      className="min-w-[68px] max-w-[112px] items-center gap-1"
    >
      <View className={clsx('rounded-full border-2 p-0.5', RING_CLASSES[ringState])}>
        <Avatar profile={profile} size={52} />
      </View>
      <Text
        variant="caption"
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="min-h-[18px] px-1"
      >
        {profile && getDisplayName(profile)}
      </Text>
    </Touchable>
  );
}
