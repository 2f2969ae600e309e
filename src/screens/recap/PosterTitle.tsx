import { recapStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import type { PosterLayout } from '@/lib/recap/posterLayout';
import { getPeriodName, type RecapPeriod } from '@/lib/recap/recapPeriod';
import type { PosterColors } from '@/theme/posterColors';

import { PosterText } from './PosterText';

const SCRIM_OPACITY = 0.85;

interface PosterTitleProps {
  period: RecapPeriod;
  layout: PosterLayout;
  colors: PosterColors;
}

export function PosterTitle({ period, layout, colors }: PosterTitleProps): ReactNode {
  const { title, subtitle = recapStrings.poster.yearSubtitle } = getPeriodName(period);
  return (
    <View className="absolute inset-x-0 justify-center" style={layout.titleFrame}>
      {layout.isTitleOverLead && (
        <Gradient
          color={colors.background}
          topOpacity={0}
          bottomOpacity={SCRIM_OPACITY}
          className="inset-x-0 bottom-0 h-24"
        />
      )}
      <View className="flex-row items-baseline px-5">
        <PosterText variant="title" color={colors.text} className="flex-1">
          {title}
        </PosterText>
        <PosterText variant="label" weight="medium" color={colors.mutedText} numberOfLines={1}>
          {subtitle}
        </PosterText>
      </View>
    </View>
  );
}
