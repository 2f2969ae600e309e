import type { MonthKey, Mood } from '@fernday/domain';

import { formatCount, formatList } from './common';
import { formatLocalDate } from './dates';
import { moodNames } from './moment';

export const historyStrings = {
  title: 'Calendar',
  formatOverline: (momentCount: number): string =>
    momentCount === 0 ? 'One moment a day' : `${formatCount(momentCount, 'moment')} kept`,
  restoring: 'Restoring moments…',
  restorePaused: 'Restore paused',
  restorePausedTitle: 'Waiting for a connection',
  restorePausedBody: 'Your earlier moments will appear once this phone is back online.',
  restoreNotice: {
    title: 'Still restoring your moments',
    month: 'Some days of this month aren’t on this phone yet.',
    year: 'Days with a dashed outline aren’t on this phone yet.',
    timeline: 'Some days aren’t on this phone yet, so they’re missing here.',
    search: 'Results are incomplete: some days aren’t on this phone yet.',
    recap: 'This recap is incomplete. You can share it once all its days are on this phone.',
  },
  viewLabel: 'Calendar view',
  views: { month: 'Month', timeline: 'Timeline', year: 'Year', map: 'Map' },
  previous: { week: 'Previous week', month: 'Previous month', year: 'Previous year' },
  next: { week: 'Next week', month: 'Next month', year: 'Next year' },
  noMoment: 'no moment',
  notRestored: 'not restored yet',
  captureToday: 'Capture today',
  emptyTitle: 'Your first moment starts today',
  emptyBody: 'Take one photo or video a day and watch this calendar fill in.',
  /** Follows the number `entryCount`. `dayCount` is null for a period before the user joined. */
  formatDayTotal(entryCount: number, dayCount: number | null): string {
    if (dayCount === null) {
      return entryCount === 1 ? 'day' : 'days';
    }
    return `of ${formatCount(dayCount, 'day')}`;
  },
  month: {
    formatMonthLabel: (monthKey: MonthKey, momentCount: number): string =>
      `${formatLocalDate(`${monthKey}-01`, 'monthYear')}, ${formatCount(momentCount, 'moment')}`,
    formatUnrestoredLabel: (monthKey: MonthKey): string =>
      `${formatLocalDate(`${monthKey}-01`, 'monthYear')}, not fully restored yet`,
    pickerTitle: 'Go to a month',
    current: 'This month',
    formatMoodCount: (mood: Mood, count: number): string =>
      `${moodNames[mood]}, ${formatCount(count, 'day')}`,
  },
  timeline: {
    unrestoredEnd: 'Earlier days aren’t on this phone yet',
    formatStartDate: (date: string): string => `It all began on ${date}`,
  },
  search: {
    open: 'Search and filter',
    close: 'Close search',
    field: 'Search your moments',
    placeholder: 'A word, person, place or month',
    options: 'Filter by type, person, place or year',
    mediaTypes: { photo: 'Photos', video: 'Videos' },
    playLabel: 'Play these moments',
    formatPlayTitle: (query: string): string => (query ? `“${query}”` : 'Search results'),
    formatPeople: (names: readonly string[]): string => `With ${formatList(names)}`,
    moodFilter: 'Filter by mood',
    formatResultCount: (count: number): string => `${formatCount(count, 'moment')} found`,
    formatPartialResultCount: (count: number): string =>
      `${formatCount(count, 'moment')} found so far`,
    noPartialResultsTitle: 'No matches so far',
    noResultsTitle: 'No moments match',
    noResultsBody: 'Try fewer words or filters.',
    clear: 'Clear search',
  },
  year: {
    modeLabel: 'Show the year as',
    modes: { photos: 'Photos', moods: 'Moods' },
  },
  onThisDay: {
    title: 'On this day',
    formatAge: ({ unit, count }: { unit: 'week' | 'month' | 'year'; count: number }): string =>
      count === 1 ? `A ${unit} ago` : `${formatCount(count, unit)} ago`,
    formatMemoryCount: (memoryCount: number): string =>
      formatCount(memoryCount, 'memory', 'memories'),
  },
} as const;

export const recapStrings = {
  open: 'Poster',
  title: 'Recap',
  unitLabel: 'Recap length',
  units: { week: 'Week', month: 'Month', year: 'Year' },
  styleLabel: 'Poster style',
  styles: { paper: 'Paper', night: 'Night', accent: 'Colour' },
  shapeLabel: 'Poster shape',
  shapes: { post: 'Post', story: 'Story' },
  showMoods: 'Show moods',
  share: 'Share poster',
  loading: 'Loading pictures',
  formatProgress: (loadedCount: number, totalCount: number): string =>
    `${loadedCount}/${totalCount}`,
  formatFailedTitle: (count: number): string => `${formatCount(count, 'picture')} didn’t load`,
  failedBody: 'You can still share the poster as it looks here.',
  placeholders: {
    empty: { title: 'No moments here', body: 'One moment is all a poster needs.' },
    excluded: { title: 'Every day is left out', body: 'Tap Choose days to bring one back.' },
    unrestored: {
      title: 'Not ready yet',
      body: 'The poster appears once these days are on this phone.',
    },
  },
  days: {
    title: 'Choose days',
    hint: 'Tap a day to leave it out of your posters. Tap a star to pick the big photo.',
    includePrivate: 'Include “Only me” days',
    allPrivate: 'These days are all “Only me”. Include them to make a poster.',
    formatSummary(shownCount: number, privateCount: number): string {
      if (shownCount === 0) {
        return 'None shown';
      }
      if (shownCount === 1) {
        return privateCount === 1 ? '1 shown, and it’s “Only me”' : '1 shown, not “Only me”';
      }
      return `${shownCount} shown, ${privateCount === 0 ? 'none' : privateCount} of them “Only me”`;
    },
    formatDayLabel: (date: string, isPrivate: boolean): string =>
      isPrivate ? `${date}, Only me` : date,
    formatLeadLabel: (date: string): string => `Big photo: ${date}`,
  },
  poster: {
    formatPosterLabel: (period: string, momentCount: number): string =>
      `Poster for ${period}, ${formatCount(momentCount, 'moment')}`,
    yearSubtitle: 'My year in moments',
    formatCounts: (momentCount: number, videoCount: number): string =>
      videoCount === 0
        ? formatCount(momentCount, 'moment')
        : `${formatCount(momentCount, 'moment')} · ${formatCount(videoCount, 'video')}`,
  },
} as const;
