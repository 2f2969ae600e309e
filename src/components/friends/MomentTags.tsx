import { getMomentId, type Moment } from '@fernday/domain';
import { commonStrings, getDisplayName, tagStrings } from '@fernday/strings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/profile/Avatar';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/hooks/app/useSession';
import { useProfile, useVisibleUserIds } from '@/hooks/friends/useProfile';

import { TagSheet } from './TagSheet';

/** The minimum capsule widths at which a name or the count is not truncated. */
const NAME_CAPSULE_WIDTH = 96;
const COUNT_CAPSULE_WIDTH = 60;

interface MomentTagsProps {
  moment: Pick<Moment, 'ownerId' | 'localDate' | 'taggedUserIds'>;
  /** Starts the row with the person badge and the tag count, in place of the avatars. */
  hasBadge?: boolean;
}

/** A row of name capsules for placing on a photo. It opens the tag sheet, and is absent without tags. */
export function MomentTags({ moment, hasBadge = false }: MomentTagsProps): ReactNode {
  const { userId } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [rowWidth, setRowWidth] = useState(0);
  const visibleUserIds = useVisibleUserIds(moment.taggedUserIds);
  const taggedUserIds = [
    ...visibleUserIds.filter(id => id === userId),
    ...visibleUserIds.filter(id => id !== userId),
  ];
  const tagCount = taggedUserIds.length;
  const needsCount = hasBadge || tagCount * NAME_CAPSULE_WIDTH > rowWidth;
  const namesWidth = needsCount ? rowWidth - COUNT_CAPSULE_WIDTH : rowWidth;
  const nameCount = Math.max(1, Math.floor(namesWidth / NAME_CAPSULE_WIDTH));

  return (
    <>
      {tagCount > 0 && (
        <Touchable
          aria-label={tagStrings.formatBadgeLabel(tagCount)}
          onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 flex-row items-center gap-1.5"
        >
          {hasBadge && (
            <View>
              <MediaCapsule icon={UsersRound} label={String(tagCount)} />
            </View>
          )}
          {taggedUserIds.slice(0, nameCount).map(id => (
            <NameCapsule key={id} userId={id} isSelf={id === userId} hasAvatar={!hasBadge} />
          ))}
          {tagCount > nameCount && !hasBadge && (
            <View>
              <MediaCapsule label={tagStrings.formatOverflowCount(tagCount - nameCount)} />
            </View>
          )}
        </Touchable>
      )}
      <TagSheet
        isOpen={isSheetOpen && tagCount > 0}
        momentId={getMomentId(moment.ownerId, moment.localDate)}
        taggedUserIds={taggedUserIds}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

interface NameCapsuleProps {
  userId: string;
  isSelf: boolean;
  hasAvatar: boolean;
}

function NameCapsule({ userId, isSelf, hasAvatar }: NameCapsuleProps): ReactNode {
  const profile = useProfile(userId);
  return (
    <MediaCapsule
      label={isSelf ? commonStrings.you : getDisplayName(profile)}
      leading={hasAvatar ? <Avatar profile={profile} size={22} /> : undefined}
    />
  );
}
