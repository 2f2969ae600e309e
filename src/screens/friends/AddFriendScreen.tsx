import { MAX_FRIEND_COUNT } from '@fernday/domain';
import { addFriendStrings, errorMessages, friendStrings, inviteStrings } from '@fernday/strings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/layout/StackScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { useUser } from '@/hooks/app/useSession';

import { HandleSearch } from './HandleSearch';
import { InviteOptions } from './InviteOptions';
import { InvitePanel } from './InvitePanel';
import { SentRequests } from './SentRequests';

export function AddFriendScreen(): ReactNode {
  const friendCount = useUser().friendIds.length;
  return (
    <StackScreen
      title={addFriendStrings.title}
      overline={friendStrings.formatFriendCount(friendCount)}
    >
      {friendCount >= MAX_FRIEND_COUNT && (
        <Notice
          icon={Users}
          iconColor="orange"
          title={addFriendStrings.limitTitle}
          body={errorMessages['own-friend-limit-reached']}
        />
      )}
      <HandleSearch />
      <ListGroup title={inviteStrings.cardTitle}>
        <View className="py-3.5">
          <InvitePanel />
        </View>
      </ListGroup>
      <InviteOptions />
      <SentRequests />
    </StackScreen>
  );
}
