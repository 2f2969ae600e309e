import { getMomentId, type Moment } from '@fernday/domain';
import { commonStrings, getShortName, tagStrings } from '@fernday/strings';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/profile/Avatar';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { Touchable } from '@/components/ui/Touchable';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';

import { TagSheet } from './TagSheet';

/** As many as stay readable beside the badge on the narrowest phone. */
const MAX_NAME_COUNT = 2;

interface MomentTagsProps {
  moment: Pick<Moment, 'ownerId' | 'localDate' | 'taggedUserIds'>;
  /** Adds the person badge with the tag count at the end of the row. */
  hasBadge?: boolean;
}

/** A row of name capsules for placing on a photo. It opens the tag sheet, and is absent without tags. */
export function MomentTags({ moment, hasBadge = false }: MomentTagsProps): ReactNode {
  const { userId } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const taggedUserIds = [
    ...moment.taggedUserIds.filter(id => id === userId),
    ...moment.taggedUserIds.filter(id => id !== userId),
  ];
  const tagCount = taggedUserIds.length;

  return (
    <>
      {tagCount > 0 && (
        <Touchable
          aria-label={tagStrings.badge(tagCount)}
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 flex-row items-center gap-1.5"
        >
          {taggedUserIds.slice(0, MAX_NAME_COUNT).map(id => (
            <NameCapsule key={id} userId={id} isSelf={id === userId} />
          ))}
          {tagCount > MAX_NAME_COUNT && !hasBadge && (
            <View>
              <MediaCapsule label={tagStrings.more(tagCount - MAX_NAME_COUNT)} />
            </View>
          )}
          {hasBadge && (
            <View className="ml-auto">
              <MediaCapsule icon={UserRound} label={String(tagCount)} />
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

function NameCapsule({ userId, isSelf }: { userId: string; isSelf: boolean }): ReactNode {
  const profile = useProfile(userId);
  return (
    profile !== null && (
      <MediaCapsule
        label={isSelf ? commonStrings.you : getShortName(profile)}
        leading={<Avatar profile={profile} size={22} />}
      />
    )
  );
}
