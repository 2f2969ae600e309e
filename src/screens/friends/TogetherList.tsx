import { getMomentId } from '@fernday/domain';
import { getDisplayName, storyStrings } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Avatar } from '@/components/profile/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { RetryRow } from '@/components/ui/RetryRow';
import { useUser } from '@/hooks/app/useSession';
import { useProfile } from '@/hooks/friends/useProfile';
import { useTogetherMoments } from '@/hooks/friends/useTogetherMoments';
import { useBottomBar } from '@/hooks/ui/useBottomBar';

import { AvatarGroup } from './AvatarGroup';
import { EarlierTile, LIST_MARGIN, StorySkeleton } from './StoryTiles';

/** The days on which the user and `userId` are in the same moment. */
export function TogetherList({ userId }: { userId: string }): ReactNode {
  const { contentPadding } = useBottomBar();
  const { moments, isLoading, hasMore, error, loadNextPage, restartListener } =
    useTogetherMoments(userId);

  if (moments.length === 0 && error) {
    return (
      <ScreenScrollView>
        <ErrorState error={error} onRetry={restartListener} />
      </ScreenScrollView>
    );
  }
  if (moments.length === 0 && !isLoading && !hasMore) {
    return <NoDaysTogether userId={userId} />;
  }
  return (
    <FlashList
      data={moments}
      numColumns={3}
      keyExtractor={moment => getMomentId(moment.ownerId, moment.localDate)}
      renderItem={({ item }) => <EarlierTile moment={item} />}
      ListFooterComponent={
        <>
          {isLoading && !error && <StorySkeleton hasNewestTile={false} />}
          {isLoading && error && (
            <View className="px-2">
              <RetryRow message={storyStrings.togetherFailed} onRetry={restartListener} />
            </View>
          )}
          {!isLoading && hasMore && (
            <Button label={storyStrings.showEarlier} variant="link" onPress={loadNextPage} />
          )}
        </>
      }
      contentContainerStyle={{ paddingHorizontal: LIST_MARGIN, paddingBottom: contentPadding }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function NoDaysTogether({ userId }: { userId: string }): ReactNode {
  const user = useUser();
  const profile = useProfile(userId);
  return (
    <ScreenScrollView>
      <EmptyState
        art={
          <AvatarGroup
            center={<Avatar profile={profile} size={88} />}
            right={<Avatar profile={user} size={88} />}
          />
        }
        title={storyStrings.togetherEmptyTitle}
        body={storyStrings.formatTogetherEmptyBody(getDisplayName(profile))}
      />
    </ScreenScrollView>
  );
}
