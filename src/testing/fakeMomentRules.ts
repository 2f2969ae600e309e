import {
  AppError,
  getMomentId,
  HOUR_MS,
  isSealed,
  LATE_UPLOAD_WINDOW_MS,
  MAX_NOTE_LENGTH,
  MAX_VIDEO_DURATION_MS,
  type Moment,
  parseLocalDate,
} from '@fernday/domain';
import isEqual from 'fast-deep-equal';

import type { MomentWrite } from '@/repositories/momentDocuments';

const MAX_NOTE_UTF16_LENGTH = MAX_NOTE_LENGTH * 15;

/**
 * Returns the document after its owner's `write`, or throws where firestore.rules denies it. The
 * moment repository's contract test runs the same cases against both.
 */
export function authorizeWrite(
  momentId: string,
  before: Moment | null,
  write: MomentWrite,
  now: Date,
): Moment | null {
  if (write.kind === 'create' && !before) {
    const times = { createdAt: now.getTime(), updatedAt: now.getTime() };
    const after: Moment = { ...write.fields, ...times, state: 'draft', taggedUserIds: [] };
    if (
      hasValidContent(after) &&
      hasValidVisibility(after, now) &&
      hasValidDate(momentId, after, now)
    ) {
      return after;
    }
  }
  if (write.kind === 'update' && before) {
    const after = { ...before, ...write.fields };
    const isValidChange = isSealed(before, now)
      ? hasSameContent(before, after)
      : hasValidContent(after);
    if (isValidChange && hasValidVisibility(after, now)) {
      return after;
    }
  }
  if (write.kind === 'delete' && before && !isSealed(before, now)) {
    return null;
  }
  throw new AppError('permission-denied', `The rules deny the ${write.kind} of ${momentId}`);
}

function isBetween(value: number | null, min: number, max: number): boolean {
  return value !== null && value >= min && value <= max;
}

function hasSameContent(before: Moment, after: Moment): boolean {
  const maskedFields = { visibility: null, visibilityChosenAt: null };
  return isEqual({ ...before, ...maskedFields }, { ...after, ...maskedFields });
}

function hasValidContent(moment: Moment): boolean {
  const { ownerId, localDate, mediaType, durationMs, note } = moment;
  return (
    (mediaType === 'video'
      ? isBetween(durationMs, 0, MAX_VIDEO_DURATION_MS)
      : durationMs === null) &&
    [moment.mediaKey, moment.thumbKey].every(key =>
      key.startsWith(`moments/${ownerId}/${localDate}/`),
    ) &&
    moment.capturedAt < moment.sealAt &&
    (note?.length ?? 0) <= MAX_NOTE_UTF16_LENGTH
  );
}

function hasValidVisibility(moment: Moment, now: Date): boolean {
  return moment.visibility !== 'globe' || (moment.place !== null && !isSealed(moment, now));
}

function hasValidDate(
  momentId: string,
  { ownerId, localDate, sealAt }: Moment,
  now: Date,
): boolean {
  return (
    momentId === getMomentId(ownerId, localDate) &&
    isBetween(sealAt - parseLocalDate(localDate).getTime(), 10 * HOUR_MS, 36 * HOUR_MS) &&
    isBetween(sealAt - now.getTime(), -LATE_UPLOAD_WINDOW_MS, 26 * HOUR_MS)
  );
}
