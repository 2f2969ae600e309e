import { commonStrings, recapStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Recap } from '@/lib/recap/buildRecap';

import { PosterText } from './PosterText';

export function PosterFooter({ recap }: { recap: Recap }): ReactNode {
  const { entries, longestStreak, videoCount } = recap;
  const { formatMomentUnit, streak, formatVideoUnit } = recapStrings.poster;
  const [prefix, suffix] = commonStrings.wordmark;
  return (
    <View className="flex-row items-end gap-5">
      <Statistic value={entries.length} label={formatMomentUnit(entries.length)} />
      {videoCount > 0 && <Statistic value={videoCount} label={formatVideoUnit(videoCount)} />}
      {longestStreak > 1 && <Statistic value={longestStreak} label={streak} />}
      <PosterText weight="extrabold" className="ml-auto">
        {prefix}
        <PosterText weight="extrabold" tone="accent">
          {suffix}
        </PosterText>
      </PosterText>
    </View>
  );
}

function Statistic({ value, label }: { value: number; label: string }): ReactNode {
  return (
    <View>
      <PosterText variant="heading" weight="extrabold">
        {value}
      </PosterText>
      <PosterText variant="micro" weight="regular" className="pb-0.5">
        {label}
      </PosterText>
    </View>
  );
}
