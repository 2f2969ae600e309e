import { addLocalDays, type LocalDate, MAX_NOTE_LENGTH, type MediaType } from '@fernday/domain';

import { formatCount, formatList } from './common';
import { formatLocalDate } from './dates';
import { mediaTypeNames } from './moment';

// A `momentName` parameter is a result of `formatMomentName`, and a `deadline` of `formatDeadline`.

/** Returns "today’s moment", "yesterday’s moment" or "your 3 March moment". */
export function formatMomentName(localDate: LocalDate, today: LocalDate): string {
  if (localDate === today) {
    return 'today’s moment';
  }
  return localDate === addLocalDays(today, -1)
    ? 'yesterday’s moment'
    : `your ${formatLocalDate(localDate, 'dayMonth')} moment`;
}

/** Formats `time` on `localDate`, such as "18:00 tomorrow". A null `time` is the end of that day. */
export function formatDeadline(
  time: string | null,
  localDate: LocalDate,
  today: LocalDate,
): string {
  const timeName = time ?? 'midnight';
  if (localDate === today) {
    return timeName;
  }
  return localDate === addLocalDays(today, 1)
    ? `${timeName} tomorrow`
    : `${timeName} on ${formatLocalDate(localDate, 'dayMonth')}`;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const noticeStrings = {
  dismiss: 'Dismiss notice',
  openDay: 'Open that day',
  formatOpenDayLabel: (localDate: LocalDate): string =>
    `Open ${formatLocalDate(localDate, 'dayMonth')}`,
  review: 'Review',
  collapse: 'Show fewer',
  formatExpandLabel: (count: number): string => formatCount(count, 'more notice'),
} as const;

export const pendingDayStrings = {
  formatEditTitle: (deadline: string, isDisconnected: boolean): string =>
    isDisconnected
      ? `Connect before ${deadline} to keep this change`
      : `This change has to be saved before ${deadline}`,
  editBody: 'Once the day seals, it can’t be changed.',
  formatOverdueEditTitle: (momentName: string): string => `Too late to change ${momentName}`,
  overdueEditBody:
    'The day sealed while your change was waiting. What you added stays on this phone.',
  overdueSharedEditBody: 'If you removed or replaced anything, the moment will turn private.',

  formatDeletionTitle: (momentName: string): string =>
    `${capitalizeText(momentName)} isn’t deleted yet`,
  formatDeletionBody: (deadline: string, isDisconnected: boolean): string =>
    isDisconnected
      ? `Connect before ${deadline}, or it can only be made private.`
      : `After ${deadline}, it can only be made private.`,
  formatOverdueDeletionTitle: (momentName: string): string => `Too late to delete ${momentName}`,
  overdueDeletionBody:
    'The day sealed while the deletion was waiting, so the moment will return as private.',

  formatNarrowingTitle: (momentName: string): string =>
    `${capitalizeText(momentName)} is still shared`,

  formatUploadTitle: (momentName: string): string =>
    `${capitalizeText(momentName)} is waiting to upload`,
  formatUploadsTitle: (dayCount: number): string =>
    `${formatCount(dayCount, 'earlier day is', 'earlier days are')} waiting to upload`,
  formatUploadBody: (deadline: string, dayCount: number): string =>
    `${dayCount === 1 ? 'It' : 'The oldest'} must upload before ${deadline}, or it stays only on this phone.`,

  localOnlyTitle: 'This moment isn’t backed up',
  formatLocalOnlyDaysTitle: (dayCount: number): string =>
    `${formatCount(dayCount, 'earlier day')} can no longer upload`,
  formatLocalOnlyBody: (dayCount: number): string =>
    dayCount === 1
      ? 'It couldn’t upload within 48 hours. It stays on this phone and goes into your exports.'
      : 'They couldn’t upload within 48 hours. They stay on this phone and go into your exports.',

  formatFailedUploadTitle: (momentName: string): string =>
    `${capitalizeText(momentName)} wasn’t saved`,
  formatFailedEditTitle: (momentName: string): string => `A change to ${momentName} wasn’t saved`,
} as const;

export const contentPartNames = {
  note: 'note',
  mood: 'mood',
  place: 'place',
  weather: 'weather',
  tags: 'tags',
} as const;

export const unsavedContentStrings = {
  label: 'Not saved, only on this phone',
  formatSupersededTitle: (partName: string, momentName: string): string =>
    `A ${partName} was left out of ${momentName}`,
  formatFutureDateTitle: (partName: string, localDate: LocalDate): string =>
    `A ${partName} dated ${formatLocalDate(localDate, 'dayMonth')} wasn’t saved`,
  formatUnreadableTitle: (momentName: string): string =>
    `A change to ${momentName} couldn’t be read`,
  reasons: {
    sealed: 'The day sealed before this change arrived.',
    superseded: 'You used two phones, and a day holds only one moment.',
    retaken: 'You took a new one in its place.',
    'note-too-long': `The note was longer than ${MAX_NOTE_LENGTH} characters.`,
    'moment-deleted': 'The moment was deleted on another phone before this change arrived.',
    'future-date': 'This phone’s date was wrong, and that day hadn’t begun.',
    'unreadable-record': 'Fernday couldn’t read a change that was waiting on this phone.',
  },
  unreadablePrivateHint: 'To be safe, the moment is set to Only me.',
  formatUnsavedPartsHint: (partNames: string[]): string =>
    `This phone still has the unsaved ${formatList(partNames)}.`,
  copyRawRecord: 'Copy or share its data',
} as const;

export const retainedContentStrings = {
  formatPrivateTitle: (momentName: string, isConfirmed: boolean): string =>
    `${capitalizeText(momentName)} ${isConfirmed ? 'is now' : 'will turn'} private`,
  formatRetakenTitle: (momentName: string): string =>
    `${capitalizeText(momentName)} wasn’t deleted`,
  formatEditBody: (partNames: string[]): string =>
    `The day sealed before your change arrived, so it kept the old ${formatList(partNames)}.`,
  deletionBodies: {
    sealed: 'The day sealed before the deletion arrived.',
    'retaken-elsewhere': 'It had been retaken on another phone.',
  },
  nowPrivate: 'The moment is now private.',
  stillPrivate: 'The moment stays private.',
  pendingPrivate: 'The moment will turn private.',
  formatLostTags: (names: string[], isConfirmed: boolean): string => {
    const confirmedPhrase = names.length === 1 ? 'is no longer' : 'are no longer';
    return `${formatList(names)} ${isConfirmed ? confirmedPhrase : 'will no longer be'} tagged.`;
  },
  shareTitle: 'Share it as it was?',
  formatEditWarning: (partNames: string[]): string =>
    `Friends would see the old ${formatList(partNames)}, which you had removed or replaced.`,
  deletionWarning: 'Friends would see a moment that you tried to delete.',
  shareConfirm: 'Share anyway',
} as const;

export const captureChoiceStrings = {
  title: 'Keep which one?',
  optionNames: { earlier: 'Earlier', new: 'New' },
  confirmLabels: { earlier: 'Keep the earlier one', new: 'Keep the new one' },
  formatOptionLabel: (name: string, mediaType: MediaType, time: string): string =>
    `${name} ${mediaTypeNames[mediaType]}, ${time}`,
  audienceHints: {
    private: 'Only you will see this one.',
    friends: 'Friends will see this one, with any note and mood.',
    globe: 'This one goes on the globe. Friends also see any note.',
  },
  noticeTitle: 'Today has two moments',
  formatNoticeBody: (deadline: string): string =>
    `Only one can stay. You can choose until ${deadline}.`,
  noticeAction: 'Choose',
  sealed: 'The day has sealed, so it’s too late to choose.',
  unavailable: 'Today’s moment changed on another phone.',
} as const;
