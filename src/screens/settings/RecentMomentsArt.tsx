import type { Moment } from '@fernday/domain';
import type { ReactNode } from 'react';
import { Image, type ImageRequireSource, View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { useJournalMonths, useJournalSummary } from '@/hooks/useJournal';
import { useUser } from '@/hooks/useSession';
import { SCENE_IMAGES } from '@/theme/artwork';
import { SHADOWS } from '@/theme/fixedColors';

const THUMBNAIL_COUNT = 3;
const THUMBNAIL_SIZE = { width: 108, height: 144 };

/** The three latest moments that are not hidden, with artwork in place of any that is lacking. */
export function RecentMomentsArt(): ReactNode {
  const { hiddenDates } = useUser();
  const months = useJournalMonths(useJournalSummary().monthKeys.slice(-THUMBNAIL_COUNT));
  const [first, second, third] = months
    .flatMap(entries => entries ?? [])
    .filter(entry => !hiddenDates.includes(entry.localDate))
    .reverse();
  return (
    <View aria-hidden className="h-40 items-center overflow-hidden bg-accent">
      <Thumbnail moment={third} artwork={SCENE_IMAGES.lake} side={-1} />
      <Thumbnail moment={second} artwork={SCENE_IMAGES.coffee} side={1} />
      <Thumbnail moment={first} artwork={SCENE_IMAGES.sailboat} side={0} />
    </View>
  );
}

interface ThumbnailProps {
  moment: Moment | undefined;
  artwork: ImageRequireSource;
  /** Left of the centre, at it, or right of it. */
  side: -1 | 0 | 1;
}

function Thumbnail({ moment, artwork, side }: ThumbnailProps): ReactNode {
  const transform = [
    { translateX: side * 74 },
    { translateY: Math.abs(side) * 22 },
    { rotate: `${side * 12}deg` },
  ];
  return (
    <View
      className="absolute top-6 rounded-[18px] bg-white p-1"
      style={[SHADOWS.floating, { transform }]}
    >
      <View className="overflow-hidden rounded-input" style={THUMBNAIL_SIZE}>
        {moment ? <MediaImage media={moment} /> : <Image source={artwork} style={THUMBNAIL_SIZE} />}
      </View>
    </View>
  );
}
