import { friendStrings, tabStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';
import { useUser } from '@/hooks/app/useSession';

import { FriendsFeed } from './FriendsFeed';
import { InvitePrompt } from './InvitePrompt';

export function FriendsScreen(): ReactNode {
  const friendCount = useUser().friendIds.length;
  return (
    <TabScreen title={tabStrings.friends} overline={friendStrings.formatFriendCount(friendCount)}>
      {friendCount > 0 ? <FriendsFeed /> : <InvitePrompt />}
    </TabScreen>
  );
}
