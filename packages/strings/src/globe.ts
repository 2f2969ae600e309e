import {
  formatCoordinates,
  GLOBE_DECIMAL_COUNT,
  type GlobePost,
  type GlobeReportReason,
  type GlobeStatus,
  HOUR_MS,
  MINUTE_MS,
  type Mood,
} from '@fernday/domain';

import { formatCount } from './common';
import { mediaTypeNames, moodNames } from './moment';

export const globeErrorMessages = {
  'globe-post-gone': 'That moment has already left the globe.',
  'globe-post-is-own': 'This is your own moment. You can take it off the globe on Today.',
};

const GLOBE_HINTS: Record<GlobeStatus | 'pending', string> = {
  pending: 'On its way to the globe. Friends see it too.',
  published: 'On the globe until midnight, without your name.',
  'invalid-media': 'This file couldn’t go on the globe, so only friends see it. Try a retake.',
  removed: 'People reported it, so it’s off the globe for today. Friends still see it.',
  banned: 'Your account can’t share to the globe. Friends still see this moment.',
};

/** Returns the line under the visibility selector for a moment that is shared to the globe. */
export function getGlobeHint(globeStatus: GlobeStatus | undefined): string {
  return GLOBE_HINTS[globeStatus ?? 'pending'];
}

const REPORT_REASON_NAMES: Record<GlobeReportReason, string> = {
  sexual: 'Nudity or sexual content',
  violence: 'Violence or self-harm',
  hate: 'Hate or harassment',
  privacy: 'Exposes someone’s privacy',
  spam: 'Spam or advertising',
  other: 'Something else',
};

function describePosition(post: GlobePost): string {
  return `near ${formatCoordinates(post, GLOBE_DECIMAL_COUNT)}`;
}

export const globeStrings = {
  loading: 'Finding today’s moments',
  formatPostCount: (count: number): string => `${formatCount(count, 'moment')} today`,
  formatOfflinePostCount: (count: number): string => `Offline · ${formatCount(count, 'moment')}`,
  ownBadge: 'You',
  showNearest: 'Show the nearest moment',
  describePost: (post: GlobePost, isOwn: boolean): string =>
    [
      `${isOwn ? 'Your' : 'Someone’s'} ${mediaTypeNames[post.mediaType]}`,
      post.mood && moodNames[post.mood].toLowerCase(),
      describePosition(post),
    ]
      .filter(Boolean)
      .join(', '),
  describeCluster: (count: number, coverPost: GlobePost): string =>
    `${formatCount(count, 'moment')} ${describePosition(coverPost)}`,
  empty: {
    title: 'No moments yet today',
    body: 'People everywhere can share today’s moment here, without their name. Be the first.',
    action: 'Go to Today',
  },
  list: {
    open: 'List',
    openLabel: 'Show as a list',
    worldTitle: 'Around the world',
    areaTitle: 'Around here',
    overline: 'Today on the globe',
  },
  post: {
    title: 'Someone, today',
    ownTitle: 'Your moment',
    ownHint: 'Shown without your name',
    formatMood: (mood: Mood): string => `Feeling ${moodNames[mood].toLowerCase()}`,
    formatPostExpiry: (remainingMs: number): string =>
      remainingMs < HOUR_MS
        ? `Here for ${formatCount(Math.max(1, Math.floor(remainingMs / MINUTE_MS)), 'more minute')}`
        : `Here for ${formatCount(Math.floor(remainingMs / HOUR_MS), 'more hour')}`,
    showFullScreen: 'Show full screen',
    showOnMap: 'Show on map',
    formatPagePosition: (index: number, count: number, hasMore: boolean): string =>
      `${index + 1} of ${count}${hasMore ? '+' : ''}`,
    previous: 'Previous moment',
    next: 'Next moment',
    gone: 'That moment has left the globe.',
    showArea: 'More nearby',
    report: 'Report',
  },
  reportSheet: {
    title: 'Report this moment',
    body: 'You won’t see it again, and whoever shared it won’t know it was you.',
    reasonNames: REPORT_REASON_NAMES,
    confirmLabel: 'Report and hide',
    successMessage: 'Thank you. You won’t see it again.',
  },
  consent: {
    title: 'Share on the globe?',
    strangersTitle: 'Anyone on Fernday can see it',
    strangersBody:
      'They see the photo or video, with its sound, and your mood. Never your name, note or tags.',
    placeTitle: 'Your exact location stays hidden',
    placeBody: 'The map shows it only to about 10 km (6 miles).',
    friendsTitle: 'Friends see it too',
    friendsBody: 'With your name and note, as usual.',
    expiryTitle: 'It leaves the globe at midnight',
    expiryBody: 'After midnight, only friends see it.',
    confirm: 'Share on the globe',
  },
  retake: {
    title: 'Put the new one on the globe?',
    body: 'Today’s moment is on the globe. If you keep it there, strangers will see this retake instead.',
    confirm: 'Keep on the globe',
    decline: 'Friends only',
  },
} as const;
