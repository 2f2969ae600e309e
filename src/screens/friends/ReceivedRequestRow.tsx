import { commonStrings, friendRequestStrings, getDisplayName } from '@fernday/strings';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { PersonRow } from '@/components/friends/PersonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useRelationshipAction } from '@/hooks/friends/useFriendActions';
import { useProfile } from '@/hooks/friends/useProfile';

export function ReceivedRequestRow({ userId }: { userId: string }): ReactNode {
  const name = getDisplayName(useProfile(userId));
  const acceptAction = useRelationshipAction('acceptRequest', userId);
  const declineAction = useRelationshipAction('declineRequest', userId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <PersonRow
        userId={userId}
        caption={friendRequestStrings.received}
        actions={
          <>
            <IconButton
              icon={X}
              label={friendRequestStrings.formatDeclineLabel(name)}
              variant="neutral"
              isDisabled={declineAction.isPending}
              onPress={declineAction.runAction}
            />
            <IconButton
              icon={Check}
              label={friendRequestStrings.formatAcceptLabel(name)}
              variant="primary"
              isDisabled={declineAction.isPending}
              onPress={() => setIsConfirming(true)}
            />
          </>
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={friendRequestStrings.formatAcceptTitle(name)}
        body={friendRequestStrings.visibilityNotice}
        confirmLabel={friendRequestStrings.accept}
        cancelLabel={commonStrings.notNow}
        isLoading={acceptAction.isPending}
        onConfirm={acceptAction.runAction}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
