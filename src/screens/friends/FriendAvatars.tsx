import { friendStrings, getDisplayName, getShortName } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { sortBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@/components/profile/Avatar';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTodayMoments } from '@/hooks/friends/useFriendMoments';
import { type Friend, useFriends } from '@/hooks/friends/useFriends';

/** All friends. Those with a moment today come first, in the order of their cards, with a ring. */
export function FriendAvatars(): ReactNode {
  const friends = useFriends();
  const ownerIds = useTodayMoments().moments.map(moment => moment.ownerId);
  const sortedFriends = sortBy(friends, [
    ({ userId }) => (ownerIds.includes(userId) ? ownerIds.indexOf(userId) : ownerIds.length),
  ]);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-3 pt-3"
    >
      {sortedFriends.map(friend => (
        <FriendAvatar
          key={friend.userId}
          friend={friend}
          hasMomentToday={ownerIds.includes(friend.userId)}
        />
      ))}
    </ScrollView>
  );
}

interface FriendAvatarProps {
  friend: Friend;
  hasMomentToday: boolean;
}

function FriendAvatar({
  friend: { userId, profile },
  hasMomentToday,
}: FriendAvatarProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={friendStrings.formatStoryLabel(getDisplayName(profile), hasMomentToday)}
      onPress={() => navigation.navigate('FriendStory', { userId })}
      className="w-[68px] items-center gap-1"
    >
      <View
        className={clsx(
          'rounded-full border-2 p-0.5',
          hasMomentToday ? 'border-primary' : 'border-background',
        )}
      >
        <Avatar profile={profile} size={52} />
      </View>
      <Text
        variant="caption"
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="min-h-[18px] px-0.5"
      >
        {profile && getShortName(profile)}
      </Text>
    </Touchable>
  );
}
