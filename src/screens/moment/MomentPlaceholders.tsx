import { momentStrings } from '@fernday/strings';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';

import { useMediaHeight } from './useMediaHeight';

export function MomentSkeleton(): ReactNode {
  const height = useMediaHeight('summary');
  return (
    <Skeleton>
      <View className="rounded-b-media bg-muted" style={{ height }} />
      <View className="gap-3 p-5">
        <View className="h-6 w-1/2 rounded-lg bg-muted" />
        <View className="h-4 w-1/3 rounded-lg bg-muted" />
        <View className="h-5 w-5/6 rounded-lg bg-muted" />
      </View>
    </Skeleton>
  );
}

export function MomentUnavailable({
  body = momentStrings.detail.unavailableBody,
}: {
  body?: string;
}): ReactNode {
  return (
    <EmptyState
      art={<BadgedCharacterArt character="ghost" icon={ImageOff} />}
      title={momentStrings.detail.unavailableTitle}
      body={body}
    />
  );
}
