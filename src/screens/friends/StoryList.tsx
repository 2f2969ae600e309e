import { getDisplayName, storyStrings } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { RetryRow } from '@/components/ui/RetryRow';
import { useMarkAsSeen } from '@/hooks/friends/useFriendMoments';
import { useProfile } from '@/hooks/friends/useProfile';
import { useStory } from '@/hooks/friends/useStory';
import { useBottomBar } from '@/hooks/ui/useBottomBar';

import { EarlierTile, LIST_MARGIN, NewestTile, StorySkeleton } from './StoryTiles';

export function StoryList({ userId }: { userId: string }): ReactNode {
  const { contentPadding } = useBottomBar();
  const { moments, pages, loadNextPage } = useStory(userId);
  const [newestMoment, ...earlierMoments] = moments;
  const isIncomplete = pages.hasNextPage || pages.data === undefined;
  useMarkAsSeen(newestMoment);

  if (!newestMoment) {
    return (
      <ScreenScrollView>
        {pages.isPending && (
          <View style={{ paddingHorizontal: LIST_MARGIN }}>
            <StorySkeleton hasNewestTile />
          </View>
        )}
        {pages.isError && <ErrorState error={pages.error} onRetry={pages.refetch} />}
        {pages.isSuccess && <EmptyStory userId={userId} />}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      testID="story-list"
      data={earlierMoments}
      numColumns={3}
      keyExtractor={moment => moment.localDate}
      renderItem={({ item }) => <EarlierTile moment={item} />}
      ListHeaderComponent={<NewestTile moment={newestMoment} />}
      ListFooterComponent={
        <>
          {isIncomplete && pages.isFetching && <StorySkeleton hasNewestTile={false} />}
          {isIncomplete && pages.isError && !pages.isFetching && (
            <View className="px-2">
              <RetryRow message={storyStrings.moreFailed} onRetry={pages.fetchNextPage} />
            </View>
          )}
        </>
      }
      contentContainerStyle={{ paddingHorizontal: LIST_MARGIN, paddingBottom: contentPadding }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
    />
  );
}

function EmptyStory({ userId }: { userId: string }): ReactNode {
  const name = getDisplayName(useProfile(userId));
  return (
    <EmptyState
      art={<BadgedCharacterArt character="marshmallow" icon={Images} />}
      title={storyStrings.emptyTitle}
      body={storyStrings.formatEmptyBody(name)}
    />
  );
}
