import type { Activity } from '@fernday/domain';
import {
  activityStrings,
  formatActivity,
  formatActivityAction,
  formatTimeAgo,
  getDisplayName,
  getShortName,
} from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROW_AVATAR_SIZE } from '@/components/friends/PersonLabel';
import { MediaImage } from '@/components/moment/MediaImage';
import { Avatar } from '@/components/profile/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/device/useClock';
import { useProfile } from '@/hooks/friends/useProfile';

export function ActivityRow({ item, isUnread }: { item: Activity; isUnread: boolean }): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile(item.actorId);
  const name = getDisplayName(profile);
  const timeLabel = formatTimeAgo(useNow().getTime() - item.createdAt);

  function openActivityTarget(): void {
    if (item.kind === 'posted' || item.kind === 'tagged') {
      navigation.navigate('MomentDetail', { momentId: item.refId });
    } else {
      navigation.navigate('FriendStory', { userId: item.actorId });
    }
  }

  return (
    <Touchable
      aria-label={activityStrings.formatItemLabel(formatActivity(item, name), timeLabel, isUnread)}
      onPress={openActivityTarget}
      className="min-h-16 flex-row items-center gap-3 py-2"
    >
      <Avatar profile={profile} size={ROW_AVATAR_SIZE} />
      <View className="flex-1 gap-0.5">
        <Text>
          <Text weight="semibold">{getShortName(profile)}</Text> {formatActivityAction(item)}
        </Text>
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
