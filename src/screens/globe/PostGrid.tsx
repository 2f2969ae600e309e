import type { GlobePost } from '@fernday/domain';
import { getErrorMessage } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ErrorState } from '@/components/ui/ErrorState';
import { RetryRow } from '@/components/ui/RetryRow';
import { Spinner } from '@/components/ui/Spinner';
import type { PostPages } from '@/hooks/globe/usePostPages';
import { useBottomBar } from '@/hooks/ui/useBottomBar';

import { GlobeEmptyState } from './GlobeEmptyState';
import { PostTile, PostTilesSkeleton } from './PostTile';

interface PostGridProps {
  pages: PostPages;
  ownPostId: string | null;
  onSelect(post: GlobePost): void;
}

export function PostGrid({ pages, ownPostId, onSelect }: PostGridProps): ReactNode {
  const { contentPadding } = useBottomBar();
  const { posts, error, isRefreshing, loadNextPage, refreshPosts, retryLoad } = pages;

  if (!posts && !error) {
    return <PostTilesSkeleton />;
  }
  if (!posts?.length) {
    return (
      <ScreenScrollView>
        {error ? <ErrorState error={error} onRetry={retryLoad} /> : <GlobeEmptyState />}
      </ScreenScrollView>
    );
  }
  return (
    <View className="flex-1 px-3">
      <FlashList
        testID="globe-list"
        data={posts}
        numColumns={2}
        keyExtractor={post => post.id}
        renderItem={({ item }) => (
          <PostTile post={item} isOwn={item.id === ownPostId} onPress={() => onSelect(item)} />
        )}
        refreshing={isRefreshing}
        onRefresh={refreshPosts}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: contentPadding }}
        ListFooterComponent={<GridFooter {...pages} />}
      />
    </View>
  );
}

function GridFooter({ error, isLoadingMore, retryLoad }: PostPages): ReactNode {
  if (isLoadingMore) {
    return (
      <View className="py-5">
        <Spinner />
      </View>
    );
  }
  return (
    error && (
      <View className="px-2">
        <RetryRow message={getErrorMessage(error)} onRetry={retryLoad} />
      </View>
    )
  );
}
