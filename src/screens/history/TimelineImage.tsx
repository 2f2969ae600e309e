import { formatSyncStatus } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MediaImage, ThumbHashImage } from '@/components/moment/MediaImage';
import { SYNC_STATUS_ICONS } from '@/components/moment/momentIcons';
import { VideoDurationBadge } from '@/components/moment/VideoBadges';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { useTimeout } from '@/hooks/ui/useTimeout';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { getFullImageKey } from '@/lib/media/mediaCache';

/** A row that unmounts within this time, as in a fast scroll, downloads only its thumbnail. */
const FULL_SIZE_DELAY_MS = 300;

/** The whole picture. Its ThumbHash fills the rest of the frame when it is not 3:4. */
export function TimelineImage({ entry }: { entry: JournalEntry }): ReactNode {
  const { durationMs, syncStatus, thumbHash } = entry;
  const [isThumbnailOnly, setIsThumbnailOnly] = useState(true);
  useTimeout(isThumbnailOnly, FULL_SIZE_DELAY_MS, () => setIsThumbnailOnly(false));

  return (
    <View className="aspect-[3/4] overflow-hidden rounded-button bg-muted">
      {thumbHash !== '' && <ThumbHashImage thumbHash={thumbHash} />}
      <MediaImage
        media={entry}
        photoKey={isThumbnailOnly ? undefined : getFullImageKey(entry)}
        resizeMode="contain"
      />
      <View className="flex-row gap-2 p-2.5">
        {syncStatus.kind !== 'saved' && (
          <MediaCapsule
            icon={SYNC_STATUS_ICONS[syncStatus.kind]}
            label={formatSyncStatus(syncStatus)}
          />
        )}
        {durationMs !== null && <VideoDurationBadge durationMs={durationMs} />}
      </View>
    </View>
  );
}
