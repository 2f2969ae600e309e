import { friendStrings, tabStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { IconButton } from '@/components/ui/IconButton';
import { useUser } from '@/hooks/app/useSession';
import { useTodayMoments } from '@/hooks/friends/useFriendMoments';

import { FriendsFeed } from './FriendsFeed';
import { InvitePrompt } from './InvitePrompt';

export function FriendsScreen(): ReactNode {
  const navigation = useNavigation();
  const friendCount = useUser().friendIds.length;
  const sharedCount = useTodayMoments().moments.length;
  return (
    <TabScreen
      title={tabStrings.friends}
      overline={
        sharedCount > 0
          ? friendStrings.formatSharedCount(sharedCount)
          : friendStrings.formatFriendCount(friendCount)
      }
      headerAction={
        <IconButton
          icon={UserPlus}
          label={tabStrings.addFriend}
          onPress={() => navigation.navigate('AddFriend')}
        />
      }
    >
      <DeferredMount>{friendCount > 0 ? <FriendsFeed /> : <InvitePrompt />}</DeferredMount>
    </TabScreen>
  );
}
