import { friendRequestStrings, tagStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSession } from '@/hooks/app/useSession';
import { useRemoveOwnTag } from '@/hooks/friends/useFriendActions';
import { type Relationship, useRelationship } from '@/hooks/friends/useFriends';
import { useVisibleUserIds } from '@/hooks/friends/useProfile';

import { AddFriendButton } from './AddFriendButton';
import { PersonRow } from './PersonRow';

const CAPTIONS: Partial<Record<Relationship, string>> = {
  'request-received': friendRequestStrings.received,
  'request-sent': friendRequestStrings.sent,
};

interface TagSheetProps {
  isOpen: boolean;
  momentId: string;
  taggedUserIds: string[];
  onClose(): void;
}

export function TagSheet({ isOpen, momentId, taggedUserIds, onClose }: TagSheetProps): ReactNode {
  const session = useSession();
  const removeOwnTag = useRemoveOwnTag(momentId, onClose);
  const removeButton = (
    <Button
      label={tagStrings.removeMe}
      size="small"
      variant="destructiveTinted"
      isLoading={removeOwnTag.isPending}
      onPress={removeOwnTag.runAction}
    />
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={tagStrings.sheetTitle}>
      <View className="-mt-1">
        {taggedUserIds.map(userId =>
          userId === session.userId ? (
            <PersonRow key={userId} userId={userId} actions={removeButton} />
          ) : (
            <TaggedPersonRow key={userId} userId={userId} />
          ),
        )}
      </View>
    </Sheet>
  );
}

function TaggedPersonRow({ userId }: { userId: string }): ReactNode {
  const relationship = useRelationship(userId);
  // Reads the profile again, because a block can start while the moment is on screen.
  const isVisible = useVisibleUserIds([userId]).includes(userId);
  return (
    isVisible && (
      <PersonRow
        userId={userId}
        caption={CAPTIONS[relationship]}
        actions={relationship === 'none' && <AddFriendButton userId={userId} size="small" />}
      />
    )
  );
}
