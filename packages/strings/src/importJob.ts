import type { ErrorReason } from '@fernday/domain';

import { formatNumber } from './common';
import { formatDayCount } from './import';

interface StatusText {
  title: string;
  body: string;
}

const WAIT_TEXTS: Partial<Record<'outbox' | 'offline' | 'background' | ErrorReason, StatusText>> = {
  outbox: {
    title: 'Saving your own moment first',
    body: 'The import carries on right after.',
  },
  offline: {
    title: 'Waiting for a connection',
    body: 'The import carries on when this phone is back online.',
  },
  background: {
    title: 'Waiting for you to return',
    body: 'The import carries on when Fernday is open again.',
  },
  unreachable: {
    title: 'We can’t reach Fernday',
    body: 'Check your connection. The import keeps trying by itself.',
  },
  'server-error': {
    title: 'Fernday’s server is having trouble',
    body: 'The import keeps trying by itself.',
  },
  'rate-limited': {
    title: 'That’s a lot of days at once',
    body: 'The import carries on by itself in a while.',
  },
};

export const importJobStrings = {
  running: { title: 'Bringing in your days', body: 'You can leave this screen meanwhile.' },
  paused: { title: 'Import paused', body: 'It stays paused until you resume it.' },
  getWaitText: (reason: keyof typeof WAIT_TEXTS): StatusText =>
    WAIT_TEXTS[reason] ?? {
      title: 'Something went wrong',
      body: 'The import keeps trying by itself.',
    },
  failedTitle: 'The import can’t carry on',
  undone: {
    title: 'This import was undone',
    body: 'Its days have been removed, except any that were already permanent.',
  },
  formatFinishedText: (savedDayCount: number): StatusText =>
    savedDayCount === 0
      ? { title: 'No days were brought in', body: 'Your journal is as it was.' }
      : {
          title: `${formatDayCount(savedDayCount)} brought in`,
          body: `${savedDayCount === 1 ? 'It' : 'They'} arrived as “Only me”.`,
        },
  formatProgress: (savedDayCount: number, totalDayCount: number): string =>
    savedDayCount === 0
      ? `${formatDayCount(totalDayCount)} to bring in`
      : `${formatNumber(savedDayCount)} of ${formatDayCount(totalDayCount)} saved`,
  formatPercentage: (fraction: number): string => `${Math.floor(fraction * 100)}%`,
  keepOpen: {
    title: 'It runs while Fernday is open',
    body: 'If you leave the app, the import waits, and carries on when you come back.',
  },
  formatUnreadableTitle: (dayCount: number): string =>
    `${formatDayCount(dayCount)} couldn’t be read`,
  unreadableBody: 'The photo or video is damaged, or in a format that this phone can’t open.',
  showDates: 'See which',
  formatRefusedTitle: (dayCount: number): string =>
    `${formatDayCount(dayCount)} already had a moment`,
  refusedBody: 'An import never replaces a moment.',
  pause: 'Pause',
  resume: 'Resume',
  retryNow: 'Try again now',
  restart: 'Choose files',
  openCalendar: 'Open calendar',
  importMore: 'Bring in more days',
  stop: {
    action: 'Stop import',
    title: 'Stop this import?',
    body: 'The days that are already saved stay. To bring in the rest later, choose the same files again.',
    confirmLabel: 'Stop',
    cancelLabel: 'Don’t stop',
  },
  /** For the entries on Today and in Settings. */
  entry: {
    open: 'Open import',
    reviewTitle: 'Your past days are ready to check',
    reviewBody: 'Nothing has been brought in yet.',
    undoneRowValue: 'Undone',
    rowValues: {
      loading: undefined,
      idle: undefined,
      reading: 'Reading',
      reviewing: 'Ready to check',
      running: 'Running',
      paused: 'Paused',
      waiting: 'Waiting',
      failed: 'Interrupted',
      finished: 'Finished',
    },
  },
} as const;

export const importUndoStrings = {
  formatTitle: (dayCount: number): string =>
    `You can undo ${formatDayCount(dayCount)} until midnight`,
  body: 'After that, imported days are permanent and can’t be deleted.',
  offlineBody: 'Undo needs a connection. At midnight, imported days become permanent.',
  rule: {
    title: 'Undo lasts until midnight',
    body: 'Each day becomes permanent at the midnight after it arrives.',
  },
  unknown: {
    title: 'Undo needs a connection',
    body: 'We can’t check what can still be undone. Each day becomes permanent at the midnight after it arrives.',
  },
  permanent: {
    title: 'These days are now permanent',
    body: 'Midnight has passed, so the import can’t be undone.',
  },
  action: 'Undo import',
  formatConfirmTitle: (dayCount: number): string => `Remove ${formatDayCount(dayCount)}?`,
  confirmBody:
    'Every day you imported today leaves your journal, on all your phones. Your original files stay as they are.',
  permanentRemark: 'Days that arrived before midnight are permanent, and stay.',
  formatConfirmLabel: (dayCount: number): string => `Remove ${formatDayCount(dayCount)}`,
  formatResult: (dayCount: number): string =>
    dayCount === 0 ? 'There was nothing left to undo' : `${formatDayCount(dayCount)} removed`,
} as const;
