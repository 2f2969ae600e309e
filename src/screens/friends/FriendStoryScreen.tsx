import { friendStrings, getDisplayName, relationshipStrings, storyStrings } from '@fernday/strings';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PersonMenu } from '@/components/friends/PersonMenu';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackScreen } from '@/components/layout/StackScreen';
import { Avatar } from '@/components/profile/Avatar';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Spinner } from '@/components/ui/Spinner';
import { useRelationship } from '@/hooks/friends/useFriends';
import { useProfile, useProfileRefresh } from '@/hooks/friends/useProfile';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { RelationshipActions } from './RelationshipActions';
import { StoryList } from './StoryList';
import { TogetherList } from './TogetherList';

const VIEW_SEGMENTS = [
  { value: 'shared', label: storyStrings.views.shared },
  { value: 'together', label: storyStrings.views.together },
] as const;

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
        <FriendContent key={userId} userId={userId} />
      ) : (
        <StrangerContent userId={userId} />
      )}
    </StackScreen>
  );
}

function FriendContent({ userId }: { userId: string }): ReactNode {
  const [view, setView] = useState<keyof typeof storyStrings.views>('shared');
  return (
    <>
      <SegmentedControl
        label={storyStrings.viewLabel}
        segments={VIEW_SEGMENTS}
        value={view}
        onChange={setView}
        className="mx-4 mb-2"
      />
      {view === 'shared' ? <StoryList userId={userId} /> : <TogetherList userId={userId} />}
    </>
  );
}

function StrangerContent({ userId }: { userId: string }): ReactNode {
  const profile = useProfile(userId);
  const relationship = useRelationship(userId);
  const isRefreshing = useProfileRefresh(userId);
  // A friendship also ends when the account is deleted, which only the profile shows.
  if (relationship === 'none' && isRefreshing) {
    return (
      <View className="flex-1 items-center justify-center">
        <Spinner />
      </View>
    );
  }
  return (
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
  );
}
