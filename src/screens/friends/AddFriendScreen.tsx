import { MAX_FRIEND_COUNT } from '@fernday/domain';
import { addFriendStrings, errorMessages, inviteStrings } from '@fernday/strings';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/app/useSession';
import { useOwnInvite } from '@/hooks/friends/useInvites';
import { useSharing } from '@/hooks/media/useSharing';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { FriendSearch } from './FriendSearch';
import { InviteCard } from './InviteCard';
import { SentRequests } from './SentRequests';

export function AddFriendScreen({ route }: RootScreenProps<'AddFriend'>): ReactNode {
  const { displayName, friendIds } = useUser();
  const { shareText } = useSharing();
  const { data: invite, error, refetch } = useOwnInvite();

  function shareInvite(): void {
    if (invite) {
      shareText(inviteStrings.formatInviteMessage(displayName, invite.url, invite.code));
    }
  }

  return (
    <StackScreen
      title={addFriendStrings.title}
      action={
        <Button
          label={inviteStrings.share}
          icon={Share}
          isDisabled={!invite}
          onPress={shareInvite}
        />
      }
    >
      {friendIds.length >= MAX_FRIEND_COUNT && (
        <Notice
          icon={Users}
          iconColor="orange"
          title={addFriendStrings.limitTitle}
          body={errorMessages['own-friend-limit-reached']}
        />
      )}
      <FriendSearch autoFocus={route.params?.focusesSearch} />
      <InviteCard invite={invite} error={error} onRetry={refetch} />
      <Text variant="caption" tone="muted" className="-mt-1.5 px-4 text-center">
        {inviteStrings.visibilityNotice}
      </Text>
      <SentRequests />
    </StackScreen>
  );
}
