import { activityStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RetryRow } from '@/components/ui/RetryRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { FeedStatus } from '@/hooks/friends/useActivityFeed';

export function FeedStatusRow({
  status,
  onRetry,
  onLoadMore,
}: {
  status: FeedStatus;
  onRetry(): void;
  onLoadMore(): void;
}): ReactNode {
  switch (status) {
    case 'loading':
      return (
        <Skeleton>
          <SkeletonRow />
          <SkeletonRow />
        </Skeleton>
      );
    case 'failed':
      return <RetryRow message={activityStrings.unavailable} onRetry={onRetry} />;
    case 'has-more':
      return (
        <Button
          label={activityStrings.showEarlier}
          size="small"
          variant="link"
          onPress={onLoadMore}
        />
      );
    case 'empty':
      return (
        <Text variant="label" weight="regular" tone="muted" className="py-4 text-center">
          {activityStrings.empty}
        </Text>
      );
  }
}

function SkeletonRow(): ReactNode {
  return (
    <View className="h-16 flex-row items-center gap-3">
      <View className="h-11 w-11 rounded-full bg-muted" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 w-3/4 rounded-full bg-muted" />
        <View className="h-3 w-1/3 rounded-full bg-muted" />
      </View>
      <View className="h-12 w-9 rounded-[9px] bg-muted" />
    </View>
  );
}
