import { commonStrings, recapStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoodArt } from '@/components/ui/Artwork';
import type { Recap } from '@/lib/recap/buildRecap';
import type { PosterLayout } from '@/lib/recap/posterLayout';
import type { PosterColors } from '@/theme/posterColors';

import { PosterText } from './PosterText';

interface PosterFooterProps {
  recap: Recap;
  layout: PosterLayout;
  colors: PosterColors;
  showsMoods: boolean;
}

export function PosterFooter({ recap, layout, colors, showsMoods }: PosterFooterProps): ReactNode {
  return (
    <View className="absolute inset-x-5 flex-row items-center gap-2" style={layout.footerFrame}>
      <PosterText variant="caption" weight="medium" color={colors.mutedText} className="flex-1">
        {recapStrings.poster.formatCounts(recap.entries.length, recap.videoCount)}
      </PosterText>
      {showsMoods && (
        <View testID="poster-mood" className="flex-row gap-0.5">
          {recap.topMoods.map(mood => (
            <MoodArt key={mood} mood={mood} size={20} />
          ))}
        </View>
      )}
      <PosterText variant="label" weight="extrabold" color={colors.text} numberOfLines={1}>
        {commonStrings.appName}
      </PosterText>
    </View>
  );
}
