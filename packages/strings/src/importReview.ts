import {
  type ImportSource,
  type LocalDate,
  MAX_NOTE_LENGTH,
  MAX_VIDEO_DURATION_MS,
  MIN_IMPORT_DATE,
  SECOND_MS,
} from '@fernday/domain';

import { formatCount, formatList, formatNumber } from './common';
import { formatLocalDate } from './dates';
import { formatDayCount, importSourceNames } from './import';

const MAX_VIDEO_SECONDS = MAX_VIDEO_DURATION_MS / SECOND_MS;
const MIN_YEAR = MIN_IMPORT_DATE.slice(0, 4);

interface SummaryText {
  formatTitle(count: number): string;
  /** Shown above the list of the dates or files. */
  body: string;
}

function createSummaryText(singular: string, plural: string, body: string): SummaryText {
  return { formatTitle: count => formatCount(count, singular, plural), body };
}

export const importReviewStrings = {
  formatOverline: (sources: readonly ImportSource[]): string =>
    `From ${formatList(sources.map(source => importSourceNames[source]))}`,
  formatTitle: (dayCount: number): string => `${formatDayCount(dayCount)} found`,
  formatMonthRange: (firstDate: LocalDate, lastDate: LocalDate): string =>
    [...new Set([firstDate, lastDate].map(date => formatLocalDate(date, 'monthYear')))].join(
      ' to ',
    ),
  hint: 'Tap a day to change or skip it',
  formatStartLabel: (dayCount: number): string =>
    dayCount === 0 ? 'Every day is skipped' : `Bring in ${formatDayCount(dayCount)}`,
  formatOverflowLabel: (lineCount: number): string => `See all ${lineCount} changes`,
  undoHint: 'You can undo this import until midnight',
  add: { title: 'Add more', library: 'Add photos', archives: 'Add another ZIP file' },
  empty: {
    title: 'No days to bring in',
    skippedBody: 'Here’s why everything is left out.',
    emptyBody: 'What you chose has no entries or photos in it.',
    action: 'Choose something else',
  },
  leave: {
    title: 'Leave without these days?',
    body: 'Nothing has been brought in yet, and your choices won’t be kept.',
    confirmLabel: 'Leave',
    cancelLabel: 'Keep checking',
  },
  confirm: {
    formatTitle: (dayCount: number): string => `Bring in ${formatDayCount(dayCount)}?`,
    privacy: {
      title: 'They arrive as “Only me”',
      body: 'Nobody is notified, and they can’t be edited. Fernday keeps smaller copies without camera data; your originals stay as they are.',
    },
    undo: {
      title: 'You can undo until midnight',
      body: 'After that the days are permanent, and can’t be deleted.',
    },
    action: 'Start import',
  },
  day: {
    formatPhotoCount: (photoCount: number): string => formatCount(photoCount, 'photo'),
    skipped: 'skipped',
    candidatesLabel: 'Choose this day’s photo',
    formatCandidateLabel: (isVideo: boolean, index: number, candidateCount: number): string =>
      `${isVideo ? 'Video' : 'Photo'} ${index + 1} of ${candidateCount}`,
    noNote: 'No note',
    remarks: {
      skipped: 'This day is skipped, and won’t be brought in.',
      'shortened-note': `The note is cut to ${MAX_NOTE_LENGTH} characters.`,
      'omitted-text': 'The text of this day’s other entries is left out.',
      still: `This clip is over ${MAX_VIDEO_SECONDS} seconds, so it becomes a still.`,
    },
    skip: 'Skip this day',
    include: 'Include this day',
  },
  list: {
    formatMoreLabel: (hiddenCount: number): string =>
      `Show more (${formatNumber(hiddenCount)} left)`,
  },
  summary: {
    'several-photos': createSummaryText(
      'day has several photos to choose from',
      'days have several photos to choose from',
      'A day keeps one photo, and the others are left out. Tap the day in the grid to choose.',
    ),
    'shortened-note': createSummaryText(
      `note will be cut to ${MAX_NOTE_LENGTH} characters`,
      `notes will be cut to ${MAX_NOTE_LENGTH} characters`,
      'The whole text stays in your original file.',
    ),
    'omitted-text': createSummaryText(
      'day keeps only one entry’s text',
      'days keep only one entry’s text',
      'A day has one note. The text of its other entries is left out.',
    ),
    still: createSummaryText(
      `clip over ${MAX_VIDEO_SECONDS} seconds becomes a still`,
      `clips over ${MAX_VIDEO_SECONDS} seconds become stills`,
      'One frame of the clip is kept as the day’s photo.',
    ),
    'bereal-selfie': createSummaryText(
      'BeReal keeps one of its two pictures',
      'BeReals keep one of their two pictures',
      'A day has room for the main picture or the selfie. Tap the day in the grid to choose.',
    ),
    'fernday-sharing': createSummaryText(
      'day arrives without tags or audience',
      'days arrive without tags or audience',
      'Friends belong to the other account, so these days arrive as “Only me”, with nobody tagged.',
    ),
    skipped: createSummaryText(
      'day you skipped is left out',
      'days you skipped are left out',
      'Tap a day in the grid to include it again.',
    ),
    'no-media': createSummaryText(
      'day has no photo and is left out',
      'days have no photo and are left out',
      'A day in Fernday needs a photo or a video.',
    ),
    'media-missing': createSummaryText(
      'file is missing from the export',
      'files are missing from the export',
      'The export names these but doesn’t contain them. Add its other parts, or export again with photos.',
    ),
    unreadable: createSummaryText(
      'file can’t be read and is left out',
      'files can’t be read and are left out',
      'These are damaged, or in a format that Fernday can’t open.',
    ),
    undated: createSummaryText(
      'file has no date and is left out',
      'files have no date and are left out',
      'Fernday found no date in these files or in their names. Screenshots and photos from chats often have none.',
    ),
    'too-early': createSummaryText(
      `day before ${MIN_YEAR} is left out`,
      `days before ${MIN_YEAR} are left out`,
      `Fernday’s calendar starts in ${MIN_YEAR}.`,
    ),
    'not-before-joining': createSummaryText(
      'day since you joined is left out',
      'days since you joined are left out',
      'From the day you joined, a moment can only be taken on the day itself.',
    ),
    'has-moment': createSummaryText(
      'day already has a moment, which stays',
      'days already have a moment, which stays',
      'An import never replaces a moment.',
    ),
  },
} as const;
