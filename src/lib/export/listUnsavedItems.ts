import { type ExportedMoment, formatInstant, type Moment } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { pick } from 'es-toolkit/object/pick';
import isEqual from 'fast-deep-equal';

import type { DayUnsavedContent, JournalEntry } from '@/lib/journal/journalTypes';

import type { PhoneContent } from './listPhoneContent';

const DETAIL_NAMES = ['mood', 'note', 'place'] as const;

/** A capture or details that the phone has and the archive's entry for that date does not. */
export interface UnsavedItem extends Pick<
  Moment,
  'localDate' | 'timeZone' | 'mood' | 'note' | 'place' | 'taggedUserIds'
> {
  reason: 'unsent' | DayUnsavedContent['reason'];
  media: Pick<Moment, 'mediaKey' | 'mediaType'> | null;
  capturedAt: number | null;
  rawRecord: string | null;
}

/** Returns null when `entry` has the same content as `exportedMoment`. */
function createUnsentItem(entry: JournalEntry, exportedMoment: ExportedMoment): UnsavedItem | null {
  const isRetake = formatInstant(entry.capturedAt) !== exportedMoment.capturedAt;
  const hasOtherDetails = !isEqual(pick(entry, DETAIL_NAMES), pick(exportedMoment, DETAIL_NAMES));
  const hasNewTags = entry.taggedUserIds.some(
    id => !exportedMoment.tags.some(tag => tag.id === id),
  );
  if (!isRetake && !hasOtherDetails && !hasNewTags) {
    return null;
  }
  return {
    ...pick(entry, ['localDate', 'timeZone', 'capturedAt', 'taggedUserIds', ...DETAIL_NAMES]),
    reason: 'unsent',
    media: isRetake ? pick(entry, ['mediaKey', 'mediaType']) : null,
    rawRecord: null,
  };
}

function createRefusedItem(content: DayUnsavedContent, timeZone: string): UnsavedItem {
  const { alternative, details } = content;
  return {
    ...pick(content, ['localDate', 'reason', 'media', 'taggedUserIds', 'rawRecord']),
    timeZone,
    capturedAt: alternative?.capturedAt ?? null,
    mood: details.mood ?? null,
    note: details.note ?? null,
    place: details.place ?? alternative?.place ?? null,
  };
}

/** Lists the items by date. `phoneTimeZone` applies to refused content whose date has no moment. */
export function listUnsavedItems(
  { entries, unsavedContents }: PhoneContent,
  exportedMoments: ExportedMoment[],
  phoneTimeZone: string,
): UnsavedItem[] {
  const momentsByDate = new Map(exportedMoments.map(moment => [moment.localDate, moment]));
  const unsentItems = entries.map(entry => {
    const exportedMoment = momentsByDate.get(entry.localDate);
    return exportedMoment && createUnsentItem(entry, exportedMoment);
  });
  const refusedItems = unsavedContents.map(content =>
    createRefusedItem(content, momentsByDate.get(content.localDate)?.timeZone ?? phoneTimeZone),
  );
  return sortBy([...compact(unsentItems), ...refusedItems], ['localDate']);
}
