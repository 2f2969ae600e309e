import type { Mood } from '@fernday/domain';

import { formatCount } from './common';
import { moodNames } from './moment';

export const historyStrings = {
  title: 'Calendar',
  overline: (momentCount: number): string =>
    momentCount === 0 ? 'One moment a day' : `${formatCount(momentCount, 'moment')} kept`,
  restoring: 'Restoring your moments',
  viewLabel: 'Calendar view',
  views: { month: 'Month', timeline: 'Timeline', year: 'Year' },
  noMoment: 'no moment',
  today: 'Today',
  previous: (unit: string): string => `Previous ${unit}`,
  next: (unit: string): string => `Next ${unit}`,
  empty: {
    title: 'Your first moment starts today',
    body: 'Keep one photo or video a day and watch this calendar fill in.',
    action: 'Capture today',
  },
  restorePaused: {
    title: 'Your moments are on their way',
    body: 'They’ll appear here as soon as this phone is back online.',
  },
  month: {
    choose: (month: string): string => `${month}, choose a month`,
    pickerTitle: 'Go to a month',
    pickerOption: (month: string, momentCount: number): string =>
      `${month}, ${formatCount(momentCount, 'moment')}`,
    current: 'This month',
    daysKept: (dayCount: number): string => `of ${formatCount(dayCount, 'day')} kept`,
    moodCount: (mood: Mood, count: number): string =>
      `${moodNames[mood]}, ${formatCount(count, 'day')}`,
  },
  timeline: {
    search: 'Search notes',
    closeSearch: 'Close search',
    moodFilter: 'Filter by mood',
    resultCount: (count: number): string => `${formatCount(count, 'moment')} found`,
    noResultsTitle: 'No moments match',
    noResultsBody: 'Try another word or a different mood.',
    clearFilter: 'Clear search',
    start: (date: string): string => `It all began on ${date}`,
  },
  year: {
    daysKept: (keptCount: number, dayCount: number): string => `${keptCount} of ${dayCount} days`,
  },
  onThisDay: {
    title: 'On this day',
    month: 'A month ago',
    year: 'A year ago',
  },
} as const;

export const recapStrings = {
  title: 'Recap',
  overline: 'Share your days',
  unitLabel: 'Recap length',
  units: { week: 'Week', month: 'Month', year: 'Year' },
  includePrivate: 'Include “Only me” moments',
  share: 'Share poster',
  progress: (loadedCount: number, totalCount: number): string =>
    `Gathering pictures, ${loadedCount} of ${totalCount}`,
  failedTitle: (count: number): string => `${formatCount(count, 'picture')} didn’t load`,
  failedBody: 'You can try again, or share the poster with a soft blur in their place.',
  offlineBody: 'They’ll load when you’re back online. Until then the poster shows a soft blur.',
  emptyTitle: (unit: string): string => `A quiet ${unit}`,
  emptyBody: 'There are no moments for this poster.',
  allPrivateTitle: 'These are all “Only me”',
  allPrivateBody: 'Include them below to make this poster.',
  hiddenNote: (count: number): string => `${formatCount(count, 'hidden day')} left out`,
  poster: {
    label: (period: string, momentCount: number): string =>
      `Poster for ${period}, ${formatCount(momentCount, 'moment')}`,
    yearSubtitle: 'A year in moments',
    moments: (count: number): string => (count === 1 ? 'moment' : 'moments'),
    videos: (count: number): string => (count === 1 ? 'video' : 'videos'),
    streak: 'days in a row',
  },
} as const;
