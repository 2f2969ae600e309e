import { type LocalDate, STORY_PAGE_SIZE } from '@fernday/domain';
import { getShortName, storyStrings } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { RetryRow } from '@/components/ui/RetryRow';
import { useServices } from '@/hooks/app/useServices';
import { useTodayMoments } from '@/hooks/friends/useFriends';
import { useProfile } from '@/hooks/friends/useProfile';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import { requireNetwork } from '@/lib/friends/requireNetwork';
import { getStoryQueryKey } from '@/lib/friends/stories';

import { EarlierTile, NewestTile, StorySkeleton } from './StoryTiles';

const LIST_MARGIN = 12;

export function StoryList({ userId }: { userId: string }): ReactNode {
  const { network, repositories } = useServices();
  const { contentPadding } = useBottomBar();
  const story = useInfiniteQuery({
    queryKey: getStoryQueryKey(userId),
    queryFn: ({ pageParam }) =>
      requireNetwork(network, () => repositories.sharedMoments.listStoryMoments(userId, pageParam)),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: page => (page.length === STORY_PAGE_SIZE ? page.at(-1)?.localDate : null),
    // Every visit asks again, because a moment can have turned private since the last one.
    staleTime: 0,
  });
  // Today's moment is stored on the phone, so it shows at once and offline.
  const todayMoments = (useTodayMoments().value ?? []).filter(moment => moment.ownerId === userId);
  const [newestMoment, ...earlierMoments] = story.data?.pages.flat() ?? todayMoments;
  const isIncomplete = story.hasNextPage || story.data === undefined;

  function loadNextPage(): void {
    if (story.hasNextPage && !story.isFetching && !story.isError) {
      void story.fetchNextPage();
    }
  }

  if (!newestMoment) {
    return (
      <ScreenScrollView>
        {story.isPending && (
          <View style={{ paddingHorizontal: LIST_MARGIN }}>
            <StorySkeleton hasNewestTile />
          </View>
        )}
        {story.isError && <ErrorState error={story.error} onRetry={story.refetch} />}
        {story.isSuccess && <EmptyStory userId={userId} />}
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
          {isIncomplete && story.isFetching && <StorySkeleton hasNewestTile={false} />}
          {isIncomplete && story.isError && !story.isFetching && (
            <View className="px-2">
              <RetryRow message={storyStrings.moreFailed} onRetry={story.fetchNextPage} />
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
  const name = getShortName(useProfile(userId));
  return (
    <EmptyState
      art={<BadgedCharacterArt character="marshmallow" icon={Images} />}
      title={storyStrings.emptyTitle}
      body={storyStrings.formatEmptyBody(name)}
    />
  );
}
