import { activityStrings, formatActivity, formatTimeAgo, getDisplayName } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROW_AVATAR_SIZE } from '@/components/friends/PersonLabel';
import { MediaImage } from '@/components/moment/MediaImage';
import { Avatar } from '@/components/profile/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/device/useClock';
import type { ActivityFeedRow } from '@/hooks/friends/useActivityFeed';
import { useProfiles } from '@/hooks/friends/useProfile';

const MAX_NAME_COUNT = 2;

/** One tag or new friendship, or all posts of a day. */
export function ActivityRow({
  row: { items, isPartial, isUnread },
}: {
  row: ActivityFeedRow;
}): ReactNode {
  const navigation = useNavigation();
  const [item] = items;
  const actorIds = uniq(items.map(({ actorId }) => actorId));
  const profiles = useProfiles(actorIds.slice(0, MAX_NAME_COUNT));
  const [profile] = profiles;
  const otherCount = actorIds.length - profiles.length;
  const description =
    items.length > 1
      ? activityStrings.formatGroupedPosts(
          profiles.map(getDisplayName),
          isPartial && otherCount > 0 ? null : otherCount,
        )
      : formatActivity(item, getDisplayName(profile));
  const timeLabel = formatTimeAgo(useNow().getTime() - item.createdAt);

  function openActivityTarget(): void {
    if (item.kind === 'posted' || item.kind === 'tagged') {
      navigation.navigate('MomentDetail', {
        momentId: item.refId,
        groupMomentIds: items.map(({ refId }) => refId),
      });
    } else {
      navigation.navigate('FriendStory', { userId: item.actorId });
    }
  }

  return (
    <Touchable
      aria-label={activityStrings.formatItemLabel(description, timeLabel, isUnread)}
      onPress={openActivityTarget}
      className="min-h-16 flex-row items-center gap-3 py-2"
    >
      <Avatar profile={profile} size={ROW_AVATAR_SIZE} />
      <View className="flex-1">
        <Text weight="semibold">{description}</Text>
        <View className="flex-row items-center gap-1.5">
          {isUnread && <View className="h-2 w-2 rounded-full bg-primary" />}
          <Text variant="caption" tone={isUnread ? 'accent' : 'muted'} className="shrink">
            {timeLabel}
          </Text>
        </View>
      </View>
      {item.thumbnail && (
        <View className="h-12 w-9 overflow-hidden rounded-[9px] bg-muted">
          <MediaImage media={item.thumbnail} />
        </View>
      )}
    </Touchable>
  );
}
