import type { LocalDate } from '@fernday/domain';
import { recapStrings } from '@fernday/strings';
import { type ReactNode, type Ref, useMemo } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';
import type { Recap } from '@/lib/recap/buildRecap';
import type { PosterImageLoader } from '@/lib/recap/posterImageLoader';
import { buildPosterLayout, POSTER_SIZES } from '@/lib/recap/posterLayout';
import type { PosterAppearance } from '@/lib/recap/recapChoices';
import { formatPeriodName } from '@/lib/recap/recapPeriod';
import { getPosterColors } from '@/theme/posterColors';

import { PosterFooter } from './PosterFooter';
import { PosterTile } from './PosterTile';
import { PosterTitle } from './PosterTitle';

interface PosterProps {
  ref: Ref<View>;
  /** Has at least one entry. */
  recap: Recap;
  appearance: PosterAppearance;
  mountedDates: ReadonlySet<LocalDate>;
  imageLoader: PosterImageLoader;
}

/** Tiles are keyed by date, so a change of style or shape moves them without reloading an image. */
export function Poster({
  ref,
  recap,
  appearance,
  mountedDates,
  imageLoader,
}: PosterProps): ReactNode {
  const { posterStyle, shape, showsMoods } = appearance;
  const { period, entries } = recap;
  const colors = getPosterColors(useTheme().accent)[posterStyle];
  const layout = useMemo(
    () => buildPosterLayout(posterStyle, shape, entries.length),
    [entries.length, posterStyle, shape],
  );
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={recapStrings.poster.formatPosterLabel(formatPeriodName(period), entries.length)}
      style={[POSTER_SIZES[shape], { backgroundColor: colors.background }]}
    >
      {entries.map((entry, index) => {
        const frame = layout.tileFrames[index];
        return (
          frame &&
          mountedDates.has(entry.localDate) && (
            <PosterTile
              key={entry.localDate}
              entry={entry}
              frame={frame}
              showsMood={showsMoods}
              showsWeekday={period.unit === 'week'}
              imageLoader={imageLoader}
            />
          )
        );
      })}
      <PosterTitle period={period} layout={layout} colors={colors} />
      <PosterFooter recap={recap} layout={layout} colors={colors} showsMoods={showsMoods} />
    </View>
  );
}
