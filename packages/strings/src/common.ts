/** On Hermes, `toLocaleString` would create a formatter for each call. */
const COUNT_FORMAT = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return COUNT_FORMAT.format(value);
}

/** Formats a count with its noun, such as "1 moment" or "1,204 moments". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats `items` as "photo, note and mood". */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

export const commonStrings = {
  appName: 'Fernday',
  wordmark: ['Fern', 'day'],
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  notNow: 'Not now',
  offline: 'You’re offline',
  offlineBadge: 'Offline',
  openSystemSettings: 'Open settings',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  you: 'You',
  loadFailed: 'That didn’t load',
  crash: {
    title: 'Something went wrong',
    body: 'Your moments are safe. Let’s start again from Today.',
    action: 'Back to Today',
  },
} as const;

export const tabStrings = {
  today: 'Today',
  calendar: 'Calendar',
  friends: 'Friends',
  globe: 'Globe',
  settings: 'Settings',
  addFriend: 'Add a friend',
  formatUnreadLabel: (tabName: string, count: number): string => `${tabName}, ${count} new`,
} as const;
