import { activityStrings } from '@fernday/strings';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactNode, useRef } from 'react';
import { RefreshControl, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type FeedRow, useActivityFeed } from '@/hooks/friends/useActivityFeed';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import { useTheme } from '@/hooks/ui/useTheme';

import { ActivityRow } from './ActivityRow';
import { FeedStatusRow } from './FeedStatusRow';
import { FriendAvatars } from './FriendAvatars';
import { ReceivedRequestRow } from './ReceivedRequestRow';
import { TodayCarousel } from './TodayCarousel';
import { useRevealRequests } from './useRevealRequests';

/** Leaves room for the heading above the first row, which is the newest request. */
const REQUEST_SCROLL_TARGET = { index: 0, viewPosition: 0.2, animated: false };

export function FriendsFeed(): ReactNode {
  const { colors } = useTheme();
  const { contentPadding } = useBottomBar();
  const { rows, isRefreshing, refreshActivity, loadNextPage, retryLoad } = useActivityFeed();
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(listRef);
  useRevealRequests(() => void listRef.current?.scrollToIndex(REQUEST_SCROLL_TARGET));

  return (
    <FlashList
      ref={listRef}
      testID="friends-feed"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item: row, index }) => (
        // Together the rows draw one card.
        <View
          className={clsx(
            'mx-3 border-x border-border bg-card px-3.5',
            index === 0 && 'rounded-t-card border-t pt-1',
            index === rows.length - 1 && 'rounded-b-card border-b pb-1',
          )}
        >
          {row.type === 'request' && <ReceivedRequestRow key={row.key} userId={row.userId} />}
          {row.type === 'activity' && <ActivityRow row={row} />}
          {row.type === 'status' && (
            <FeedStatusRow status={row.status} onRetry={retryLoad} onLoadMore={loadNextPage} />
          )}
        </View>
      )}
      ListHeaderComponent={FeedHeader}
      contentContainerStyle={{ paddingBottom: contentPadding }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshActivity}
          colors={[colors.primary]}
          progressBackgroundColor={colors.card}
          tintColor={colors.mutedForeground}
        />
      }
    />
  );
}

function FeedHeader(): ReactNode {
  return (
    <>
      <FriendAvatars />
      <TodayCarousel />
      <Text role="heading" variant="overline" tone="muted" className="px-5 pb-2 pt-4">
        {activityStrings.title}
      </Text>
    </>
  );
}
