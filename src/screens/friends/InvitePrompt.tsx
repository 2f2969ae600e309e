import { friendRequestStrings, friendStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { CharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { usePendingRequests } from '@/hooks/friends/useFriends';
import { useUnreadMarks } from '@/hooks/friends/useUnreadMarks';

import { AvatarGroup } from './AvatarGroup';
import { ReceivedRequestRow } from './ReceivedRequestRow';
import { SentRequests } from './SentRequests';
import { useRevealRequests } from './useRevealRequests';

/** The Friends tab of a user without friends. */
export function InvitePrompt(): ReactNode {
  const navigation = useNavigation();
  const { requesterIds } = usePendingRequests();
  // Clears the tab's badge, which a received request sets.
  useUnreadMarks();
  const scrollRef = useRef<ScrollView>(null);
  useRevealRequests(() => scrollRef.current?.scrollTo({ y: 0, animated: false }));
  return (
    <ScreenScrollView ref={scrollRef}>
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
        art={<FriendsArt />}
        title={friendStrings.emptyTitle}
        body={friendStrings.emptyBody}
      >
        <Button
          label={friendStrings.invite}
          icon={Link}
          onPress={() => navigation.navigate('AddFriend')}
        />
        <Button
          label={friendStrings.addByHandle}
          variant="tinted"
          onPress={() => navigation.navigate('AddFriend', { focusesSearch: true })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

/** Shrinks on a short screen, so that both buttons stay above the tab bar. */
function FriendsArt(): ReactNode {
  const centerSize = Math.min(104, Math.round(useSafeAreaFrame().height / 8));
  const sideSize = Math.round(centerSize * 0.85);
  return (
    <AvatarGroup
      left={<CharacterArt character="ghost" size={sideSize} />}
      center={<CharacterArt character="marshmallow" size={centerSize} />}
      right={<CharacterArt character="slime" size={sideSize} />}
    />
  );
}
