import { commonStrings, friendStrings, getDisplayName } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/profile/Avatar';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/app/useSession';
import { useHasProfileFailed, useProfile } from '@/hooks/friends/useProfile';

export const ROW_AVATAR_SIZE = 44;

interface PersonLabelProps {
  userId: string;
  /** Rendered below the handle. */
  caption?: string;
}

/** A person's avatar, name and handle, for use in a row. */
export function PersonLabel({ userId, caption }: PersonLabelProps): ReactNode {
  const profile = useProfile(userId);
  const hasProfileFailed = useHasProfileFailed(userId);
  const isSelf = useSession().userId === userId;
  return (
    <View className="shrink flex-row items-center gap-3">
      <Avatar profile={profile} size={ROW_AVATAR_SIZE} />
      <View className="shrink">
        <Text weight="semibold" numberOfLines={3}>
          {isSelf ? commonStrings.you : getDisplayName(profile)}
        </Text>
        <Text variant="caption" tone="muted">
          {profile
            ? friendStrings.formatHandle(profile.handle)
            : hasProfileFailed && friendStrings.nameUnavailable}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}
