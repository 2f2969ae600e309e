import type { GlobePost } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';

import { MapPin } from '@/components/map/MapPin';
import type { Pin } from '@/lib/globe/pins';
import type { MapMarker } from '@/platform/worldMap';

const MAX_BADGE_COUNT = 99;

interface MarkerOptions {
  /** True when the map holds a sample, so that a cluster's count is a lower bound. */
  isPartial: boolean;
  ownPostId: string | null;
  selectedPostId: string | undefined;
  onPress(): void;
}

function formatBadge(postCount: number, isPartial: boolean): string {
  const suffix = isPartial || postCount > MAX_BADGE_COUNT ? '+' : '';
  return `${Math.min(postCount, MAX_BADGE_COUNT)}${suffix}`;
}

/** A cluster that contains the selected post shows that post instead of its `coverItem`. */
export function buildMarker(
  { coordinates, coverItem, items }: Pin<GlobePost>,
  { isPartial, ownPostId, selectedPostId, onPress }: MarkerOptions,
): MapMarker {
  const selectedPost = items.find(({ id }) => id === selectedPostId);
  const isCluster = items.length > 1;
  const isOwn = coverItem.id === ownPostId;
  const ownBadge = isOwn ? globeStrings.ownBadge : undefined;
  return {
    id: coverItem.id,
    coordinates,
    accessibilityLabel: isCluster
      ? globeStrings.describeCluster(items.length, coverItem)
      : globeStrings.describePost(coverItem, isOwn),
    content: (
      <MapPin
        media={selectedPost ?? coverItem}
        badge={isCluster ? formatBadge(items.length, isPartial) : ownBadge}
        isSelected={selectedPost !== undefined}
      />
    ),
    onPress,
  };
}
