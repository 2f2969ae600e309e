import { isSealed, MINUTE_MS, type Moment } from '@fernday/domain';
import { pick } from 'es-toolkit/object/pick';

import { applyPendingChange } from './applyPendingChange';
import type { Alternative, LocalMedia, PendingCapture, PendingChange } from './pendingChangeFormat';
import { addUnsavedContent } from './unsavedContent';

const DOWNLOAD_SEAL_MARGIN_MS = 10 * MINUTE_MS;

/**
 * Returns the time until which the commit of `capture` waits for the download of the capture that it
 * replaces. The server signs no URL for that one after the commit.
 */
export function getDownloadDeadline(capture: PendingCapture): number {
  return capture.sealAt - DOWNLOAD_SEAL_MARGIN_MS;
}

/** Keeps `media`, the files of the capture of `moment`, for the user to choose until the seal. */
export function addAlternative(
  change: PendingChange,
  reason: 'retaken' | 'superseded',
  moment: Pick<Moment, keyof Alternative>,
  media: LocalMedia | null,
): PendingChange {
  const alternative = {
    ...pick(moment, ['capturedAt', 'durationMs', 'visibility', 'place', 'taggedUserIds']),
    visibilityChosenAt: moment.visibilityChosenAt ?? 0,
  };
  return addUnsavedContent(change, { reason, media, alternative });
}

/**
 * Returns the media that retakes replaced, once their moment is sealed or deleted. The user chose to
 * replace them, so they are removed without a notice.
 */
export function listExpiredMedia(
  change: PendingChange,
  storedMoment: Moment | null,
  now: Date,
): LocalMedia[] {
  const moment = applyPendingChange(storedMoment, change);
  return moment && !isSealed(moment, now) ? [] : listRetakenMedia(change);
}

export function listRetakenMedia({ unsavedContents }: PendingChange): LocalMedia[] {
  return unsavedContents
    .filter(content => content.reason === 'retaken')
    .map(content => content.media)
    .filter(media => media !== null);
}
