import { friendStrings, getDisplayName, relationshipStrings, storyStrings } from '@fernday/strings';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PersonMenu } from '@/components/friends/PersonMenu';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackScreen } from '@/components/layout/StackScreen';
import { Avatar } from '@/components/profile/Avatar';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRelationship } from '@/hooks/friends/useFriends';
import { useProfile } from '@/hooks/friends/useProfile';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { RelationshipActions } from './RelationshipActions';
import { StoryList } from './StoryList';

export function FriendStoryScreen({ route }: RootScreenProps<'FriendStory'>): ReactNode {
  const { userId } = route.params;
  const profile = useProfile(userId);
  const relationship = useRelationship(userId);
  const isFriend = relationship === 'friend';
  const hasMenu = profile !== null && relationship !== 'self';
  return (
    <StackScreen
      title={getDisplayName(profile)}
      overline={profile ? friendStrings.formatHandle(profile.handle) : storyStrings.overline}
      headerTrailing={isFriend && <Avatar profile={profile} size={48} />}
      isScrollable={false}
      action={
        hasMenu && (
          <View className="self-end">
            <PersonMenu userId={userId} />
          </View>
        )
      }
    >
      {isFriend ? (
        <StoryList userId={userId} />
      ) : (
        <ScreenScrollView>
          {profile === null ? (
            <EmptyState
              art={<BadgedCharacterArt character="ghost" icon={UserX} />}
              title={storyStrings.unavailableTitle}
              body={storyStrings.unavailableBody}
            />
          ) : (
            <EmptyState
              art={<Avatar profile={profile} size={104} />}
              {...relationshipStrings[relationship]}
            >
              <RelationshipActions userId={userId} />
            </EmptyState>
          )}
        </ScreenScrollView>
      )}
    </StackScreen>
  );
}
