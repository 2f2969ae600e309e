import type { GlobePost } from '@fernday/domain';
import type { ReactNode } from 'react';

import { MapPin } from '@/components/map/MapPin';
import type { Pin } from '@/lib/globe/pins';

const MAX_BADGE_COUNT = 99;

interface PinThumbnailProps {
  pin: Pin<GlobePost>;
  /** True when the map holds a sample, so that a cluster's count is a lower bound. */
  isPartial: boolean;
}

export function PinThumbnail({
  pin: { coverItem, items },
  isPartial,
}: PinThumbnailProps): ReactNode {
  const suffix = isPartial || items.length > MAX_BADGE_COUNT ? '+' : '';
  const badge = `${Math.min(items.length, MAX_BADGE_COUNT)}${suffix}`;
  return <MapPin media={coverItem} badge={items.length > 1 ? badge : undefined} />;
}
