import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { FannedCard } from '@/components/ui/FannedCard';
import { useUser } from '@/hooks/app/useSession';
import { useJournalMonths, useJournalSummary } from '@/hooks/journal/useJournal';
import { SCENE_IMAGES } from '@/theme/artwork';

const THUMBNAIL_COUNT = 3;
const CARD_HEIGHT = 152;

/** The three latest moments that are not hidden, with artwork in place of any that is lacking. */
export function RecentMomentsArt(): ReactNode {
  const { hiddenDates } = useUser();
  const months = useJournalMonths(useJournalSummary().monthKeys.slice(-THUMBNAIL_COUNT));
  const [first, second, third] = months
    .flatMap(entries => entries ?? [])
    .filter(entry => !hiddenDates.includes(entry.localDate))
    .reverse();
  return (
    <View aria-hidden className="h-40 overflow-hidden bg-accent pt-6">
      <View className="flex-1 items-center">
        <FannedCard artwork={SCENE_IMAGES.lake} height={CARD_HEIGHT} side={-1}>
          {third && <MediaImage media={third} />}
        </FannedCard>
        <FannedCard artwork={SCENE_IMAGES.coffee} height={CARD_HEIGHT} side={1}>
          {second && <MediaImage media={second} />}
        </FannedCard>
        <FannedCard artwork={SCENE_IMAGES.sailboat} height={CARD_HEIGHT} side={0}>
          {first && <MediaImage media={first} />}
        </FannedCard>
      </View>
    </View>
  );
}
