import type { Moment } from '@fernday/domain';
import { formatTimeAgo, friendStrings, getDisplayName } from '@fernday/strings';
import { intersection } from 'es-toolkit/array/intersection';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/profile/Avatar';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useNow } from '@/hooks/device/useClock';
import { useProfile, useProfiles } from '@/hooks/friends/useProfile';

import { MomentTile } from './MomentTile';

const MAX_TAG_NAME_COUNT = 2;

/** Names only the user and their friends, because any other profile would cost a read. */
function useTaggedNames({ taggedUserIds }: Moment): string[] {
  const { userId } = useSession();
  const names = useProfiles(intersection(taggedUserIds, useUser().friendIds)).map(getDisplayName);
  return taggedUserIds.includes(userId) ? [friendStrings.you, ...names] : names;
}

export function TodayCard({ moment }: { moment: Moment }): ReactNode {
  const profile = useProfile(moment.ownerId);
  const timeLabel = formatTimeAgo(useNow().getTime() - moment.capturedAt);
  const taggedNames = useTaggedNames(moment);
  const shownNames = taggedNames.slice(0, MAX_TAG_NAME_COUNT);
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
            {profile?.displayName}
          </Text>
          <Text
            variant="caption"
            tone="onMedia"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {friendStrings.formatCardCaption(
              timeLabel,
              shownNames,
              taggedNames.length - shownNames.length,
            )}
          </Text>
        </View>
      </View>
    </MomentTile>
  );
}
