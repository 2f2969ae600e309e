import { friendRequestStrings, personMenuStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { AddFriendButton } from '@/components/friends/AddFriendButton';
import { Button } from '@/components/ui/Button';
import { useRelationshipAction } from '@/hooks/friends/useFriendActions';
import { useRelationship } from '@/hooks/friends/useFriends';

const BUTTONS = [
  {
    relationship: 'request-received',
    actionName: 'acceptRequest',
    label: friendRequestStrings.accept,
  },
  {
    relationship: 'request-received',
    actionName: 'declineRequest',
    label: friendRequestStrings.decline,
  },
  { relationship: 'request-sent', actionName: 'cancelRequest', label: friendRequestStrings.cancel },
  { relationship: 'blocked', actionName: 'unblockUser', label: personMenuStrings.unblock },
] as const;

/** Renders the actions for the relationship with `userId`. A friend and the user have none. */
export function RelationshipActions({ userId }: { userId: string }): ReactNode {
  const relationship = useRelationship(userId);
  if (relationship === 'none') {
    return <AddFriendButton userId={userId} size="large" />;
  }
  return BUTTONS.filter(button => button.relationship === relationship).map(button => (
    <ActionButton key={button.actionName} userId={userId} button={button} />
  ));
}

interface ActionButtonProps {
  userId: string;
  button: (typeof BUTTONS)[number];
}

function ActionButton({ userId, button }: ActionButtonProps): ReactNode {
  const { isPending, runAction } = useRelationshipAction(button.actionName, userId);
  return (
    <Button
      label={button.label}
      variant={button.actionName === 'acceptRequest' ? 'primary' : 'neutral'}
      isLoading={isPending}
      onPress={runAction}
    />
  );
}
