import { addLocalDays, BYTES_PER_MB, type LocalDate } from '@fernday/domain';

import { formatCount, formatList } from './common';
import { formatLocalDate } from './dates';

const MAX_LISTED_DATE_COUNT = 5;

/** Counts from 1. Null when the export has only one volume. */
type VolumeNumber = number | null;

/** Formats a file size as "0.4 MB", "84 MB" or "2.9 GB". */
function formatFileSize(byteCount: number): string {
  const megabytes = Math.max(0.1, byteCount / BYTES_PER_MB);
  if (Math.round(megabytes) >= 1_000) {
    return `${(megabytes / 1_000).toFixed(1)} GB`;
  }
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}

function formatRelativeDate(localDate: LocalDate, today: LocalDate): string {
  const namesByDate = {
    [addLocalDays(today, -1)]: 'yesterday',
    [today]: 'today',
    [addLocalDays(today, 1)]: 'tomorrow',
  };
  return namesByDate[localDate] ?? `on ${formatLocalDate(localDate, 'dayMonth')}`;
}

function formatMissingBody(localDates: readonly LocalDate[]): string {
  const items = localDates
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map(localDate => formatLocalDate(localDate, 'dayShortMonthYear'));
  if (localDates.length > items.length) {
    items.push(formatCount(localDates.length - items.length, 'more day'));
  }
  const dateList = items.length > 0 ? `Missing: ${formatList(items)}. ` : '';
  return `${dateList}Everything else is included.`;
}

export const exportStrings = {
  row: 'Export everything',
  title: 'Export',
  states: {
    none: {
      title: 'Your journal, to keep',
      body: 'Everything you’ve kept, in a ZIP that opens on any computer.',
      action: 'Create export',
    },
    queued: {
      title: 'Packing up your journal',
      body: 'This can take a few minutes. You can leave and come back.',
      action: 'Preparing…',
    },
    failed: {
      title: 'That export didn’t finish',
      body: 'Something went wrong on our side. Your moments are safe.',
      action: 'Try again',
    },
    outdated: {
      title: 'Time for a fresh export',
      body: 'Your last one may be missing your latest changes.',
      action: 'Create export',
    },
    expired: {
      title: 'Your last export has expired',
      body: 'We keep each one for 24 hours. A new one is a tap away.',
      action: 'Create export',
    },
  },
  formatPackingProgress: (momentCount: number): string =>
    `${formatCount(momentCount, 'moment')} packed so far. You can leave and come back.`,
  formatTime: (time: string, localDate: LocalDate, today: LocalDate): string =>
    `${time} ${formatRelativeDate(localDate, today)}`,
  formatEarlierTitle: (time: string): string => `Your export from ${time}`,
  earlierBody: 'It’s still here, with your journal as it was then.',
  openEarlier: 'Use that export',
  readyTitle: 'Your export is ready',
  earlierTitle: 'Your earlier export',
  formatSummary: (momentCount: number, byteCount: number): string =>
    `${formatCount(momentCount, 'moment')} · ${formatFileSize(byteCount)}`,
  formatCreationTime: (time: string): string => `Made at ${time}`,
  formatExportExpiry: (time: string): string => `Available until ${time}`,
  formatVolumesTitle: (volumeCount: number): string => `Your journal, in ${volumeCount} parts`,
  formatVolumeName: (volumeNumber: number): string => `Part ${volumeNumber}`,
  formatDateRange: ({ first, last }: { first: LocalDate; last: LocalDate }): string =>
    (first === last ? [first] : [first, last])
      .map(date => formatLocalDate(date, 'dayShortMonthYear'))
      .join(' – '),
  formatVolumeStatus: (volumeNumber: number, byteCount: number, isSaved: boolean): string =>
    `Part ${volumeNumber} · ${isSaved ? 'Saved' : formatFileSize(byteCount)}`,
  formatVolumeLabel: (volumeNumber: number, volumeCount: number): string =>
    `Download part ${volumeNumber} of ${volumeCount}`,
  allSavedTitle: 'Every part is saved',
  formatDownloadAction: (volumeNumber: VolumeNumber): string =>
    volumeNumber ? `Download part ${volumeNumber}` : 'Download',
  restart: 'Start a new export',
  formatDownloadingTitle: (volumeNumber: VolumeNumber): string =>
    volumeNumber ? `Downloading part ${volumeNumber}` : 'Downloading your journal',
  formatDownloadProgress: (fraction: number, byteCount: number): string =>
    `${Math.floor(fraction * 100)}% of ${formatFileSize(byteCount)}`,
  downloadingHint: 'Keep this screen open',
  pause: 'Pause',
  pausedTitle: 'Download paused',
  pausedHint: 'It carries on from where it stopped',
  resume: 'Resume',
  finishing: 'Finishing up…',
  formatDownloadedTitle: (volumeNumber: VolumeNumber): string =>
    `Choose where to keep ${volumeNumber ? `part ${volumeNumber}` : 'it'}`,
  downloadedBody: 'Save it before you leave this screen. It includes your private moments.',
  share: 'Share',
  saved: 'Saved to your files',
  formatMissingTitle: (count: number): string => `${formatCount(count, 'file')} couldn’t be found`,
  formatMissingBody,
  contents: {
    title: 'What’s inside',
    media: { title: 'Photos and videos', body: 'Even those only on this phone' },
    details: { title: 'The details', body: 'Every note, mood, place and tag' },
    page: { title: 'A journal you can read', body: 'Opens in any browser, and prints' },
    account: { title: 'Your account', body: 'Profile, settings and friends' },
  },
  formatFileName: (
    localDate: LocalDate,
    volumeNumber: VolumeNumber,
    volumeCount: number,
  ): string =>
    volumeNumber
      ? `fernday-${localDate}-part-${volumeNumber}-of-${volumeCount}.zip`
      : `fernday-${localDate}.zip`,
} as const;
