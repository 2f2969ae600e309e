import { LATE_UPLOAD_WINDOW_MS, type LocalDate, type MediaKeys } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { pickBy } from 'es-toolkit/object/pickBy';
import isEqual from 'fast-deep-equal';

import type { Details, LocalMedia, PendingCapture, PendingChange } from './pendingChangeFormat';

export const EMPTY_DETAILS: Details = { mood: null, note: null, place: null, weather: null };

export function createEmptyChange(ownerId: string, localDate: LocalDate): PendingChange {
  return {
    ownerId,
    localDate,
    deletion: null,
    narrowing: null,
    capture: null,
    details: {},
    widening: null,
    taggedUserIds: null,
    unusedKeys: [],
    maxServerVisibility: 'private',
    unsavedContents: [],
    retainedContent: null,
  };
}

export function hasMediaChange(change: PendingChange): boolean {
  return change.deletion !== null || change.capture !== null;
}

export function hasDetails({ details }: { details: Partial<Details> }): boolean {
  return Object.keys(details).length > 0;
}

/** Returns true when `change` has an action of the user that the server has not confirmed. */
export function hasUnsentEdits(change: PendingChange): boolean {
  return (
    hasMediaChange(change) ||
    hasDetails(change) ||
    change.narrowing !== null ||
    change.widening !== null ||
    change.taggedUserIds !== null
  );
}

export function isEmptyChange(change: PendingChange): boolean {
  return (
    !hasUnsentEdits(change) &&
    change.unusedKeys.length === 0 &&
    change.unsavedContents.length === 0 &&
    change.retainedContent === null
  );
}

export function listLocalMedia({ capture, unsavedContents }: PendingChange): LocalMedia[] {
  return compact([capture, ...unsavedContents].map(content => content?.media));
}

/** Returns the media of `capture` if it has `mediaKey`. */
export function getPendingMedia(
  { capture }: PendingChange,
  { mediaKey }: MediaKeys,
): LocalMedia | null {
  return capture?.media.mediaKey === mediaKey ? capture.media : null;
}

export function getUploadDeadline(capture: PendingCapture): number {
  return capture.sealAt + LATE_UPLOAD_WINDOW_MS;
}

/** Returns the defined entries of `fields` whose values differ from those of `currentFields`. */
export function omitUnchangedFields<Fields extends Record<string, unknown>>(
  fields: Fields,
  currentFields: Partial<Record<keyof Fields, unknown>>,
): Partial<Fields> {
  return pickBy(
    fields,
    (value, name) => value !== undefined && !isEqual(value, currentFields[name]),
  );
}

export function addUnusedMedia(
  change: PendingChange,
  { mediaKey, thumbKey }: MediaKeys,
): PendingChange {
  return { ...change, unusedKeys: [...change.unusedKeys, mediaKey, thumbKey] };
}

/** Removes `change.capture` and the widening chosen for it, and lists its uploads as unused. */
export function clearCapture(change: PendingChange): PendingChange {
  const clearedChange = { ...change, capture: null, widening: null };
  return change.capture ? addUnusedMedia(clearedChange, change.capture.media) : clearedChange;
}

/** As `clearCapture`, and also removes the details and tags. A deletion or narrowing remains. */
export function clearContent(change: PendingChange): PendingChange {
  return { ...clearCapture(change), details: {}, taggedUserIds: null };
}

/** Sets `fields` on the media with `mediaKey`, whether it is pending or unsaved. */
export function updateLocalMedia(
  change: PendingChange,
  mediaKey: string,
  fields: Partial<LocalMedia>,
): PendingChange {
  function updateContent<Content extends { media: LocalMedia | null }>(content: Content): Content {
    const { media } = content;
    return media?.mediaKey === mediaKey ? { ...content, media: { ...media, ...fields } } : content;
  }
  return {
    ...change,
    capture: change.capture && updateContent(change.capture),
    unsavedContents: change.unsavedContents.map(updateContent),
  };
}

/** Returns `media` at a stage from which it is uploaded again. */
export function resetUploadStage(media: LocalMedia): LocalMedia {
  return media.stage === 'uploaded' ? { ...media, stage: 'compressed' } : media;
}
