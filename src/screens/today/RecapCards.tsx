import { playStrings, todayStrings } from '@fernday/strings';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/device/useClock';
import { useFirstWeekday } from '@/hooks/device/useLocale';
import { useOpenPlay } from '@/hooks/moment/useOpenPlay';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { formatPeriodName, listFinishedPeriods, type RecapPeriod } from '@/lib/recap/recapPeriod';

import { usePeriodPreview } from './usePeriodPreview';

const THUMBNAIL_ANGLE_DEGREES = 7;

const strings = todayStrings.recap;

/** A card for each week, month and year that has just ended and has a moment. */
export function RecapCards(): ReactNode {
  const periods = listFinishedPeriods(useToday(), useFirstWeekday());
  return periods.map(period => <RecapCard key={period.unit} period={period} />);
}

function RecapCard({ period }: { period: RecapPeriod }): ReactNode {
  const { unit, dates } = period;
  const openPlay = useOpenPlay();
  const preview = useDeferredValue(usePeriodPreview(period));
  if (!preview || preview.entryCount === 0) {
    return null;
  }
  const countLabel = strings.formatMomentCount(preview.entryCount);
  return (
    <Touchable
      aria-label={`${strings.titles[unit]}, ${countLabel}`}
      accessibilityHint={playStrings.play}
      onPress={() => openPlay(formatPeriodName(period), dates)}
      className="mx-3 mt-3 flex-row items-center gap-3.5 rounded-card border border-border bg-card p-3.5"
    >
      <ThumbnailStack entries={preview.latestEntries} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text weight="semibold">{strings.titles[unit]}</Text>
          <Text variant="caption" tone="muted">
            {countLabel}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5 rounded-full bg-primary px-2 py-2 min-[360px]:px-4">
          <Icon icon={Play} size={13} tone="onPrimary" isFilled />
          <Text
            variant="label"
            tone="onPrimary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="hidden min-[360px]:flex"
          >
            {playStrings.play}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

function ThumbnailStack({ entries }: { entries: JournalEntry[] }): ReactNode {
  const centerIndex = (entries.length - 1) / 2;
  return (
    <View className="flex-row pl-[18px]">
      {entries.map((entry, index) => (
        <View
          key={entry.localDate}
          className="-ml-[18px] rounded-cell bg-card p-0.5"
          style={{
            transform: [{ rotate: `${(index - centerIndex) * THUMBNAIL_ANGLE_DEGREES}deg` }],
          }}
        >
          <View className="h-[50px] w-[38px] overflow-hidden rounded-[9px] bg-muted">
            <MediaImage media={entry} />
          </View>
        </View>
      ))}
    </View>
  );
}
