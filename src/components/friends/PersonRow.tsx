import { friendStrings, getDisplayName } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/hooks/app/useSession';
import { useProfile } from '@/hooks/friends/useProfile';

import { PersonLabel } from './PersonLabel';

/** The label is as wide as its text, so the actions move below a name that needs the whole row. */
const LABEL_CLASS = 'min-h-16 max-w-full grow flex-row items-center justify-between gap-2 py-2';

interface PersonRowProps {
  userId: string;
  caption?: string;
  /** Buttons at the end of the row, in place of the chevron. */
  actions?: ReactNode;
  hasStoryLink?: boolean;
}

/** Opens the person's story, unless it is the user's own row or `hasStoryLink` is false. */
export function PersonRow({
  userId,
  caption,
  actions,
  hasStoryLink = true,
}: PersonRowProps): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile(userId);
  const name = getDisplayName(profile);
  const isSelf = useSession().userId === userId;
  const label = <PersonLabel userId={userId} caption={caption} />;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      {isSelf || !hasStoryLink ? (
        <View className={LABEL_CLASS}>{label}</View>
      ) : (
        <Touchable
          aria-label={caption ? `${name}, ${caption}` : name}
          accessibilityHint={profile ? friendStrings.formatHandle(profile.handle) : undefined}
          onPress={() => navigation.navigate('FriendStory', { userId })}
          className={LABEL_CLASS}
        >
          {label}
          {!actions && <Icon icon={ChevronRight} size={18} tone="muted" />}
        </Touchable>
      )}
      {actions && <View className="flex-row items-center gap-1 py-2.5">{actions}</View>}
    </View>
  );
}
