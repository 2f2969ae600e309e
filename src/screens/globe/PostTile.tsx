import type { GlobePost } from '@fernday/domain';
import { globeStrings, moodNames } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { VideoBadge } from '@/components/moment/VideoBadges';
import { MoodArt } from '@/components/ui/Artwork';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';

const TILE_CLASS = 'm-1 aspect-[3/4] overflow-hidden rounded-card bg-muted';
const SKELETON_TILE_COUNT = 6;

interface PostTileProps {
  post: GlobePost;
  isOwn: boolean;
  onPress(): void;
}

export function PostTile({ post, isOwn, onPress }: PostTileProps): ReactNode {
  const { mood, mediaType } = post;
  return (
    <Touchable
      aria-label={globeStrings.describePost(post, isOwn)}
      onPress={() => onPress()}
      className={TILE_CLASS}
    >
      <MediaImage media={post} />
      {mediaType === 'video' && <VideoBadge size={32} className="absolute right-2 top-2" />}
      <View className="absolute inset-x-2 bottom-2 items-start gap-1">
        {isOwn && <MediaCapsule label={globeStrings.post.ownTitle} />}
        {mood && (
          <MediaCapsule leading={<MoodArt mood={mood} size={22} />} label={moodNames[mood]} />
        )}
      </View>
    </Touchable>
  );
}

export function PostTilesSkeleton(): ReactNode {
  return (
    <Skeleton className="flex-row flex-wrap px-3">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} className="w-1/2">
          <View className={TILE_CLASS} />
        </View>
      ))}
    </Skeleton>
  );
}
