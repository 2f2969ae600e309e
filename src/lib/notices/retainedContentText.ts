import type { LocalDate, MediaType } from '@fernday/domain';
import {
  contentPartNames,
  formatMomentName,
  mediaTypeNames,
  pendingDayStrings,
  retainedContentStrings,
} from '@fernday/strings';

import type { DayRetainedContent, JournalEntry } from '@/lib/journal/journalTypes';

import { joinSentences, type NoticeText } from './noticeText';

const strings = retainedContentStrings;

/** Explains why `entry` is private. `lostTagNames` are the names for `content.lostTagUserIds`. */
export function formatRetainedNotice(
  { localDate, parts, reason, wasShared }: DayRetainedContent,
  entry: JournalEntry,
  lostTagNames: string[],
  today: LocalDate,
): NoticeText {
  const momentName = formatMomentName(localDate, today);
  const isConfirmed = entry.audienceStatus.kind === 'confirmed';
  const lostTags = lostTagNames.length > 0 && strings.formatLostTags(lostTagNames, isConfirmed);
  if (!parts.includes('moment')) {
    return {
      title: wasShared
        ? strings.formatPrivateTitle(momentName, isConfirmed)
        : pendingDayStrings.formatOverdueEditTitle(momentName),
      body: joinSentences([
        strings.formatEditBody(listPartNames(parts, entry.mediaType)),
        lostTags,
      ]),
    };
  }
  const confirmedPrivacy = wasShared ? strings.nowPrivate : strings.stillPrivate;
  return {
    title:
      reason === 'sealed'
        ? pendingDayStrings.formatOverdueDeletionTitle(momentName)
        : strings.formatRetakenTitle(momentName),
    body: joinSentences([
      strings.deletionBodies[reason],
      isConfirmed ? confirmedPrivacy : strings.pendingPrivate,
      lostTags,
    ]),
  };
}

/** Returns what sharing the moment would show again, or null when it would show nothing. */
export function formatSharingWarning(
  { parts }: DayRetainedContent,
  mediaType: MediaType,
): string | null {
  if (parts.includes('moment')) {
    return strings.deletionWarning;
  }
  // The tags were removed when the moment became private.
  const partNames = listPartNames(
    parts.filter(part => part !== 'tags'),
    mediaType,
  );
  return partNames.length > 0 ? strings.formatEditWarning(partNames) : null;
}

function listPartNames(parts: DayRetainedContent['parts'], mediaType: MediaType): string[] {
  return parts
    .filter(part => part !== 'moment')
    .map(part => (part === 'media' ? mediaTypeNames[mediaType] : contentPartNames[part]));
}
