import { friendRequestStrings, friendStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { usePendingRequests } from '@/hooks/useFriends';

import { AvatarGroup } from './AvatarGroup';
import { InvitePanel } from './InvitePanel';
import { ReceivedRequestRow } from './ReceivedRequestRow';
import { ScrollableState } from './ScrollableState';
import { SentRequests } from './SentRequests';

/** The Friends tab of a user without friends. */
export function InvitePrompt(): ReactNode {
  const navigation = useNavigation();
  const { requesterIds } = usePendingRequests();
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  return (
    <ScrollableState>
      <View className="gap-4 px-4">
        {requesterIds.length > 0 && (
          <ListGroup title={friendRequestStrings.receivedList}>
            {requesterIds.map(userId => (
              <ReceivedRequestRow key={userId} userId={userId} />
            ))}
          </ListGroup>
        )}
        <SentRequests />
      </View>
      <EmptyState
        art={
          <AvatarGroup
            left={<CharacterArt character="ghost" size={88} />}
            center={<CharacterArt character="marshmallow" size={104} />}
            right={<CharacterArt character="slime" size={88} />}
          />
        }
        title={friendStrings.emptyTitle}
        body={friendStrings.emptyBody}
      >
        <Button label={friendStrings.invite} icon={Link} onPress={() => setIsInviteOpen(true)} />
        <Button
          label={friendStrings.addByHandle}
          variant="tinted"
          onPress={() => navigation.navigate('AddFriend')}
        />
      </EmptyState>
      <Sheet
        isOpen={isInviteOpen}
        title={friendStrings.invite}
        onClose={() => setIsInviteOpen(false)}
      >
        <InvitePanel />
      </Sheet>
    </ScrollableState>
  );
}
