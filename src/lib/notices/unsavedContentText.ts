import type { LocalDate, Moment } from '@fernday/domain';
import {
  contentPartNames,
  formatMomentName,
  mediaTypeNames,
  pendingDayStrings,
  unsavedContentStrings,
} from '@fernday/strings';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import type { DayUnsavedContent } from '@/lib/journal/journalTypes';

import { joinSentences, type NoticeText } from './noticeText';

const strings = unsavedContentStrings;

/** Returns the sentence that lists what `contents` hold, or null when they hold nothing readable. */
export function formatUnsavedParts(contents: readonly DayUnsavedContent[]): string | null {
  const partNames = uniq(contents.flatMap(listPartNames));
  return partNames.length > 0 ? strings.formatUnsavedPartsHint(partNames) : null;
}

/** Returns why `content` was not saved. `moment` is the moment of its date, if there is one. */
export function formatUnsavedReason({ reason }: DayUnsavedContent, moment?: Moment | null): string {
  const wasMadePrivate = reason === 'unreadable-record' && moment?.visibility === 'private';
  return joinSentences([strings.reasons[reason], wasMadePrivate && strings.unreadablePrivateHint]);
}

export function formatUnsavedNotice(
  content: DayUnsavedContent,
  today: LocalDate,
  moment?: Moment | null,
): NoticeText {
  return {
    title: formatTitle(content, today),
    body: joinSentences([formatUnsavedReason(content, moment), formatUnsavedParts([content])]),
  };
}

function formatTitle({ localDate, media, reason }: DayUnsavedContent, today: LocalDate): string {
  const momentName = formatMomentName(localDate, today);
  const partName = media ? mediaTypeNames[media.mediaType] : contentPartNames.note;
  switch (reason) {
    case 'superseded':
      return strings.formatSupersededTitle(partName, momentName);
    case 'future-date':
      return strings.formatFutureDateTitle(partName, localDate);
    case 'unreadable-record':
      return strings.formatUnreadableTitle(momentName);
    default:
      return pendingDayStrings.formatFailedEditTitle(momentName);
  }
}

function listPartNames({ details, media, taggedUserIds }: DayUnsavedContent): string[] {
  return compact([
    media && mediaTypeNames[media.mediaType],
    details.note && contentPartNames.note,
    details.mood && contentPartNames.mood,
    details.place && contentPartNames.place,
    taggedUserIds.length > 0 && contentPartNames.tags,
  ]);
}
