import { commonStrings, getErrorMessage } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useBottomBar } from '@/hooks/useBottomBar';

import { GlobeEmptyState } from './GlobeEmptyState';
import { PostCard, PostCardsSkeleton } from './PostCard';
import type { PostPages } from './usePostPages';

interface PostGridProps {
  pages: PostPages;
  onSelect(postId: string): void;
}

export function PostGrid({ pages, onSelect }: PostGridProps): ReactNode {
  const { contentPadding } = useBottomBar();
  const { posts, error, isRefreshing, loadMore, refresh, retry } = pages;

  if (!posts && !error) {
    return <PostCardsSkeleton />;
  }
  if (!posts?.length) {
    return (
      <ScrollView contentContainerClassName="grow">
        <View className="grow" style={{ paddingBottom: contentPadding }}>
          {error ? <ErrorState error={error} onRetry={retry} /> : <GlobeEmptyState />}
        </View>
      </ScrollView>
    );
  }
  return (
    <View className="flex-1 px-3">
      <FlashList
        testID="globe-list"
        data={posts}
        numColumns={2}
        keyExtractor={post => post.id}
        renderItem={({ item }) => <PostCard post={item} onPress={() => onSelect(item.id)} />}
        refreshing={isRefreshing}
        onRefresh={refresh}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: contentPadding }}
        ListFooterComponent={<GridFooter {...pages} />}
      />
    </View>
  );
}

function GridFooter({ error, isLoadingMore, retry }: PostPages): ReactNode {
  if (isLoadingMore) {
    return (
      <View className="py-5">
        <Spinner />
      </View>
    );
  }
  return (
    error && (
      <View className="items-center gap-3 px-6 pt-5">
        <Text variant="caption" tone="muted" className="text-center">
          {getErrorMessage(error)}
        </Text>
        <Button size="small" variant="tinted" label={commonStrings.retry} onPress={retry} />
      </View>
    )
  );
}
