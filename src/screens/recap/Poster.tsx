import { recapStrings } from '@fernday/strings';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useIncrementalMount } from '@/hooks/ui/useIncrementalMount';
import { useTheme } from '@/hooks/ui/useTheme';
import type { Recap } from '@/lib/recap/buildRecap';
import type { PosterImageLoader } from '@/lib/recap/posterImageLoader';
import { buildPosterLayout, POSTER_SIZES, type TileFrame } from '@/lib/recap/posterLayout';
import type { PosterAppearance } from '@/lib/recap/recapChoices';
import { formatPeriodName } from '@/lib/recap/recapPeriod';
import { getPosterColors } from '@/theme/posterColors';

import { PosterFooter } from './PosterFooter';
import { PosterTile } from './PosterTile';
import { PosterTitle } from './PosterTitle';

const MOUNT_BATCH_SIZE = 32;

interface PosterProps {
  ref: Ref<View>;
  /** Has at least one entry. */
  recap: Recap;
  appearance: PosterAppearance;
  imageLoader: PosterImageLoader;
}

export function Poster({ ref, recap, appearance, imageLoader }: PosterProps): ReactNode {
  const { posterStyle, shape, showsMoods } = appearance;
  const { period, entries } = recap;
  const colors = getPosterColors(useTheme().accent)[posterStyle];
  const layout = buildPosterLayout(posterStyle, shape, entries.length);
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={recapStrings.poster.formatPosterLabel(formatPeriodName(period), entries.length)}
      style={[POSTER_SIZES[shape], { backgroundColor: colors.background }]}
    >
      <PosterTiles
        recap={recap}
        frames={layout.tileFrames}
        showsMoods={showsMoods}
        imageLoader={imageLoader}
      />
      <PosterTitle period={period} layout={layout} colors={colors} />
      <PosterFooter recap={recap} layout={layout} colors={colors} showsMoods={showsMoods} />
    </View>
  );
}

interface PosterTilesProps extends Pick<PosterProps, 'recap' | 'imageLoader'> {
  frames: readonly TileFrame[];
  showsMoods: boolean;
}

/** Tiles are keyed by date, so a change of style or shape moves them without reloading an image. */
function PosterTiles({ recap, frames, showsMoods, imageLoader }: PosterTilesProps): ReactNode {
  const localDates = recap.entries.map(entry => entry.localDate);
  const mountedDates = useIncrementalMount(localDates, MOUNT_BATCH_SIZE);
  return recap.entries.map((entry, index) => {
    const frame = frames[index];
    return (
      frame &&
      mountedDates.has(entry.localDate) && (
        <PosterTile
          key={entry.localDate}
          entry={entry}
          frame={frame}
          showsMood={showsMoods}
          showsWeekday={recap.period.unit === 'week'}
          imageLoader={imageLoader}
        />
      )
    );
  });
}
