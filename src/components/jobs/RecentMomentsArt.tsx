import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { FannedCard } from '@/components/ui/FannedCard';
import { useUser } from '@/hooks/app/useSession';
import { useJournalSummary, useLoadedEntries } from '@/hooks/journal/useJournal';
import { SCENE_IMAGES } from '@/theme/artwork';

const THUMBNAIL_COUNT = 3;
const CARD_HEIGHT = 152;

/** Shows the three latest entries outside `hiddenDates`, with fallback artwork for missing ones. */
export function RecentMomentsArt(): ReactNode {
  const { hiddenDates } = useUser();
  const entries = useLoadedEntries(useJournalSummary().monthKeys.slice(-THUMBNAIL_COUNT));
  const [centerEntry, rightEntry, leftEntry] = entries
    .filter(entry => !hiddenDates.includes(entry.localDate))
    .reverse();
  return (
    <View aria-hidden className="h-40 overflow-hidden bg-accent pt-6">
      <View className="flex-1 items-center">
        <FannedCard artwork={SCENE_IMAGES.lake} height={CARD_HEIGHT} side={-1}>
          {leftEntry && <MediaImage media={leftEntry} />}
        </FannedCard>
        <FannedCard artwork={SCENE_IMAGES.coffee} height={CARD_HEIGHT} side={1}>
          {rightEntry && <MediaImage media={rightEntry} />}
        </FannedCard>
        <FannedCard artwork={SCENE_IMAGES.sailboat} height={CARD_HEIGHT} side={0}>
          {centerEntry && <MediaImage media={centerEntry} />}
        </FannedCard>
      </View>
    </View>
  );
}
