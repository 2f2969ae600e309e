import { recapStrings } from '@fernday/strings';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useTheme } from '@/hooks/ui/useTheme';
import { POSTER_SIZE } from '@/lib/recap/posterLayout';
import { getPeriodName } from '@/lib/recap/recapPeriod';
import { POSTER_COLORS } from '@/theme/posterColors';

import { PosterBody, type PosterBodyProps } from './PosterBody';
import { PosterFooter } from './PosterFooter';
import { PosterText } from './PosterText';
import { PosterWeekdays } from './PosterWeekdays';

export function Poster({
  ref,
  recap,
  imageLoader,
}: PosterBodyProps & { ref: Ref<View> }): ReactNode {
  const colors = POSTER_COLORS[useTheme().accent];
  const { title, subtitle } = getPeriodName(recap.period);
  const periodName = subtitle === undefined ? title : `${title} ${subtitle}`;
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={recapStrings.poster.formatPosterLabel(periodName, recap.entries.length)}
      style={[POSTER_SIZE, { backgroundColor: colors.bottomColor }]}
    >
      <Gradient {...colors} className="inset-0" />
      <ThemeScope colorScheme="dark" className="flex-1 gap-2.5 px-[18px] py-4">
        <View className="flex-row items-baseline justify-between">
          <PosterText variant="title">{title}</PosterText>
          <PosterText variant="label" className="opacity-75">
            {subtitle ?? recapStrings.poster.yearSubtitle}
          </PosterText>
        </View>
        <PosterBody recap={recap} imageLoader={imageLoader} />
        {recap.period.unit === 'week' && <PosterWeekdays days={recap.days} />}
        <PosterFooter recap={recap} />
      </ThemeScope>
    </View>
  );
}
