import { formatSyncStatus } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { MediaImage } from '@/components/moment/MediaImage';
import { SYNC_STATUS_ICONS } from '@/components/moment/momentIcons';
import { VideoDurationBadge } from '@/components/moment/VideoBadges';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import type { JournalEntry } from '@/lib/journal/journalTypes';

/** A row that is recycled within this time, as in a fast scroll, never downloads its full photo. */
const FULL_PHOTO_DELAY_MS = 300;

export function TimelineImage({ entry }: { entry: JournalEntry }): ReactNode {
  const { durationMs, mediaKey, mediaType, syncStatus } = entry;
  const [debouncedKey] = useDebounce(mediaKey, FULL_PHOTO_DELAY_MS);
  const showsFullPhoto = mediaType === 'photo' && debouncedKey === mediaKey;

  return (
    <View className="aspect-[4/3] overflow-hidden rounded-button bg-muted">
      <MediaImage media={entry} photoKey={showsFullPhoto ? mediaKey : undefined} />
      <View className="flex-row justify-end gap-2 p-2.5">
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
