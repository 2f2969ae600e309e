import { blockedPeopleStrings, getDisplayName } from '@fernday/strings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';

import { PersonRow } from '@/components/friends/PersonRow';
import { StackScreen } from '@/components/layout/StackScreen';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/app/useSession';
import { useRelationshipAction } from '@/hooks/friends/useFriendActions';
import { useProfile } from '@/hooks/friends/useProfile';

export function BlockedPeopleScreen(): ReactNode {
  const { blockedUserIds } = useUser();
  return (
    <StackScreen title={blockedPeopleStrings.title}>
      {blockedUserIds.length === 0 ? (
        <EmptyState
          art={<BadgedCharacterArt character="penguin" icon={ShieldCheck} />}
          title={blockedPeopleStrings.emptyTitle}
          body={blockedPeopleStrings.emptyBody}
        />
      ) : (
        <>
          <Text tone="muted" className="-mt-2 px-1">
            {blockedPeopleStrings.hint}
          </Text>
          <ListGroup>
            {blockedUserIds.map(userId => (
              <PersonRow
                key={userId}
                userId={userId}
                hasStoryLink={false}
                actions={<UnblockButton userId={userId} />}
              />
            ))}
          </ListGroup>
        </>
      )}
    </StackScreen>
  );
}

function UnblockButton({ userId }: { userId: string }): ReactNode {
  const profile = useProfile(userId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unblockAction = useRelationshipAction('unblockUser', userId, () => setIsSheetOpen(false));
  return (
    <>
      <Button
        label={blockedPeopleStrings.unblock}
        accessibilityLabel={blockedPeopleStrings.formatUnblockLabel(getDisplayName(profile))}
        variant="tinted"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={blockedPeopleStrings.formatConfirmTitle(profile?.displayName)}
        body={blockedPeopleStrings.confirmBody}
        confirmLabel={blockedPeopleStrings.unblock}
        isLoading={unblockAction.isPending}
        onConfirm={unblockAction.runAction}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
