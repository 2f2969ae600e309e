import type { LocalDate } from '@fernday/domain';

import { updateLocalMedia } from '@/lib/journal/outbox/pendingChange';
import type { LocalMedia } from '@/lib/journal/outbox/pendingChangeFormat';

import type { SyncContext } from './syncContext';

/** Takes `media` to the stage `uploaded`. */
export async function uploadMedia(
  { files, outbox, services }: SyncContext,
  localDate: LocalDate,
  media: LocalMedia,
  signal: AbortSignal,
): Promise<void> {
  const { mediaPath, thumbPath } = files.getPaths(media);
  const uploads = [
    services.repositories.media.put(media.mediaKey, mediaPath, signal),
    services.repositories.media.put(media.thumbKey, thumbPath, signal),
  ];
  // If one upload fails, the other must end first, or it could store its key after its removal.
  await Promise.allSettled(uploads);
  await Promise.all(uploads);
  await outbox.updateChange(localDate, change =>
    updateLocalMedia(change, media.mediaKey, { stage: 'uploaded' }),
  );
}
