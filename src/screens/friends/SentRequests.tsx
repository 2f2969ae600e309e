import { commonStrings, friendRequestStrings, getDisplayName } from '@fernday/strings';
import type { ReactNode } from 'react';

import { PersonRow } from '@/components/friends/PersonRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { useRelationshipAction } from '@/hooks/friends/useFriendActions';
import { usePendingRequests } from '@/hooks/friends/useFriends';
import { useProfile } from '@/hooks/friends/useProfile';

export function SentRequests(): ReactNode {
  const { addresseeIds } = usePendingRequests();
  return (
    addresseeIds.length > 0 && (
      <ListGroup title={friendRequestStrings.sentList}>
        {addresseeIds.map(userId => (
          <PersonRow key={userId} userId={userId} actions={<CancelButton userId={userId} />} />
        ))}
      </ListGroup>
    )
  );
}

function CancelButton({ userId }: { userId: string }): ReactNode {
  const name = getDisplayName(useProfile(userId));
  const cancelAction = useRelationshipAction('cancelRequest', userId);
  return (
    <Button
      label={commonStrings.cancel}
      accessibilityLabel={friendRequestStrings.formatCancelLabel(name)}
      size="small"
      variant="neutral"
      isLoading={cancelAction.isPending}
      onPress={cancelAction.runAction}
    />
  );
}
