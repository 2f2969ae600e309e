import { getDisplayName } from '@fernday/strings';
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
  const name = getDisplayName(useProfile(userId));
  const isSelf = useSession().userId === userId;
  const label = <PersonLabel userId={userId} caption={caption} />;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      {isSelf || !hasStoryLink ? (
        <View className={LABEL_CLASS}>{label}</View>
      ) : (
        <Touchable
          aria-label={caption ? `${name}, ${caption}` : name}
          onPress={() => navigation.navigate('FriendStory', { userId })}
          className={LABEL_CLASS}
        >
          {label}
          {!actions && <Icon icon={ChevronRight} size={18} tone="muted" />}
        </Touchable>
      )}
      {actions && <View className="flex-row gap-1.5 py-2.5">{actions}</View>}
    </View>
  );
}
