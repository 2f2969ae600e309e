export const playStrings = {
  play: 'Play',
  pause: 'Pause',
  resume: 'Resume',
  replay: 'Play again',
  previous: 'Previous moment',
  next: 'Next moment',
  openDay: 'Opens this day',
  formatPosition: (position: number, momentCount: number): string =>
    `${position} of ${momentCount}`,
  formatPartialPosition: (position: number, momentCount: number): string =>
    `${position} of ${momentCount} so far`,
  unrestoredNotice: 'Some days aren’t on this phone yet',
  offlineNotice: 'Offline · playing what’s on this phone',
  failureNotice: 'Skipping days that didn’t load',
  emptyTitle: 'Nothing to play',
  emptyBody: 'Hidden days are left out, and there are no other moments here.',
  unavailableTitle: 'These moments didn’t load',
  unavailableBody: 'They aren’t on this phone yet. Check your connection to play them.',
} as const;
