import { blockedPeopleStrings } from '@fernday/strings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/app/useSession';

import { BlockedPersonRow } from './BlockedPersonRow';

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
              <BlockedPersonRow key={userId} userId={userId} />
            ))}
          </ListGroup>
        </>
      )}
    </StackScreen>
  );
}
