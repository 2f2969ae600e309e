import {
  type Activity,
  INVITE_CODE_LENGTH,
  MAX_FRIEND_COUNT,
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
  type Moment,
  type Profile,
  type UserReportReason,
} from '@fernday/domain';

import { formatCount, formatList } from './common';
import { mediaTypeNames, moodNames } from './moment';

const FRIENDSHIP_EFFECT =
  'see each other’s shared moments, earlier ones too. “Only me” moments stay private.';

/** Returns a neutral name for a profile that is not loaded or no longer exists. */
export function getDisplayName(profile: Profile | null | undefined): string {
  return profile?.displayName ?? 'Someone';
}

/** Names are not unique, so a decision about a person also shows their handle. */
export function formatNameWithHandle(profile: Profile | null | undefined): string {
  return profile ? `${profile.displayName} (@${profile.handle})` : getDisplayName(profile);
}

/** Formats `names` and a number of further people as "Ada, Ben and 2 others". */
function formatNames(names: string[], otherCount: number): string {
  return formatList(otherCount > 0 ? [...names, formatCount(otherCount, 'other')] : names);
}

/** Splits an invite code into two groups, which are easier to read out and to type. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

export const friendStrings = {
  formatFriendCount: (friendCount: number): string =>
    friendCount === 0 ? 'No friends yet' : formatCount(friendCount, 'friend'),
  formatSharedCount: (momentCount: number): string => `${momentCount} shared today`,
  formatCardCaption: (time: string, taggedNames: string[], otherCount: number): string =>
    taggedNames.length > 0 ? `${time} · with ${formatNames(taggedNames, otherCount)}` : time,
  /** The user, within a sentence. */
  you: 'you',
  formatHandle: (handle: string): string => `@${handle}`,
  formatMomentLabel: (name: string, time: string, { mediaType, mood }: Moment): string =>
    `${name}’s ${mediaTypeNames[mediaType]}, ${time}${mood ? `, ${moodNames[mood]}` : ''}`,
  formatStoryLabel: (name: string, hasUnseenMoment: boolean): string =>
    `${name}’s story${hasUnseenMoment ? ', new today' : ''}`,
  quietTitle: 'A quiet day so far',
  quietBody: 'Moments your friends share today will appear here.',
  nameUnavailable: 'Name didn’t load',
  todayUnavailableTitle: 'Today’s moments didn’t load',
  todayUnavailableBody: 'They’ll appear once you’re connected.',
  emptyTitle: 'Better with a few close friends',
  emptyBody: 'See one moment from each other’s day. You choose what they see.',
  invite: 'Invite a friend',
  addByHandle: 'Add by username',
} as const;

function formatRequestName(profile: Profile | null | undefined): string {
  return `${getDisplayName(profile)}’s request${profile ? `, @${profile.handle}` : ''}`;
}

export const friendRequestStrings = {
  add: 'Add friend',
  formatAddLabel: (name: string): string => `Add friend: ${name}`,
  sent: 'Request sent',
  formatSentMessage: (name: string): string => `Request sent to ${name}`,
  sentList: 'Waiting for an answer',
  received: 'Wants to be friends',
  receivedList: 'Requests',
  accept: 'Accept',
  formatAcceptLabel: (profile: Profile | null | undefined): string =>
    `Accept ${formatRequestName(profile)}`,
  formatAcceptTitle: (name: string): string => `Be friends with ${name}?`,
  visibilityNotice: `As friends, you’ll ${FRIENDSHIP_EFFECT}`,
  formatAcceptedMessage: (name: string): string => `You and ${name} are now friends`,
  decline: 'Decline',
  formatDeclineLabel: (profile: Profile | null | undefined): string =>
    `Decline ${formatRequestName(profile)}`,
  declined: 'Request declined. They won’t be notified.',
  cancel: 'Cancel request',
  formatCancelLabel: (name: string): string => `Cancel request to ${name}`,
  cancelled: 'Request cancelled',
} as const;

/** Where the user stands with another person. */
export const relationshipStrings = {
  self: { title: 'That’s you', body: 'That’s you! Try a friend’s username.' },
  friend: { title: 'Friends', body: 'You’re already friends.' },
  blocked: {
    title: 'Blocked',
    body: 'You’ve blocked this person. They can’t find you or send you requests.',
  },
  'request-received': {
    title: friendRequestStrings.received,
    body: friendRequestStrings.visibilityNotice,
  },
  'request-sent': {
    title: friendRequestStrings.sent,
    body: 'You’ll see each other’s moments once they accept your request.',
  },
  none: { title: 'You’re not friends', body: friendRequestStrings.visibilityNotice },
} as const;

export const addFriendStrings = {
  title: 'Add a friend',
  searchLabel: 'Username or invite code',
  find: 'Find',
  invalidSearch: `That isn’t a username or a whole invite. A username has ${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} letters, numbers or underscores, and a code has ${INVITE_CODE_LENGTH} letters and numbers.`,
  noMatch: 'We couldn’t find that username, or a working invite with that code.',
  limitTitle: 'Your friend list is full',
} as const;

export const inviteStrings = {
  qrCodeLabel: 'QR code of your invite link',
  formatCodeLabel: (code: string): string => `Invite code ${[...code].join(' ')}`,
  formatScanHint: (dayCount: number): string =>
    `Scan it with any camera. Works for ${formatCount(dayCount, 'day')}.`,
  visibilityNotice:
    'Anyone who accepts it sees the moments you share with friends, earlier ones too.',
  share: 'Share invite link',
  formatInviteMessage: (name: string, url: string, code: string): string =>
    `${name} would like to share one moment a day with you on Fernday.\n${url}\n\nOr enter the code ${formatInviteCode(code)} under “Add a friend”.`,
  revoke: 'Cancel this link',
  revokeTitle: 'Cancel this link?',
  revokeBody:
    'The links and codes you’ve sent will stop working, and you’ll get a new one. You keep the friends you have.',
  revokeConfirm: 'Cancel link',
  revokeDismiss: 'Keep link',
  revoked: 'Link cancelled',
  title: 'Invite',
  formatInviteTitle: (name: string): string => `${name} invited you`,
  formatInviteDescription: (handle: string): string =>
    `You and @${handle} will ${FRIENDSHIP_EFFECT}`,
  accept: 'Accept invite',
  ownTitle: 'This is your own invite',
  ownBody: 'Send it to someone you’d like to share your days with.',
  formatFriendsTitle: (name: string): string => `You and ${name} are friends`,
  friendsBody: 'Their moments appear in Friends.',
  openStory: 'See their moments',
  unavailableTitle: 'This invite doesn’t work',
} as const;

export const activityStrings = {
  title: 'Activity',
  formatItemLabel: (description: string, time: string, isUnread: boolean): string =>
    `${description}, ${time}${isUnread ? ', new' : ''}`,
  empty: 'Requests, tags and new moments will show up here.',
  unavailable: 'Activity didn’t load.',
  showEarlier: 'Show earlier activity',
  /** `otherCount` is null when the number of further people is unknown. */
  formatGroupedPosts: (names: string[], otherCount: number | null): string =>
    `${otherCount === null ? formatList([...names, 'others']) : formatNames(names, otherCount)} shared moments`,
  /** Follows the name of the person. */
  actions: {
    request: 'wants to be friends',
    accepted: 'is now your friend',
    tagged: 'tagged you',
    posted: 'shared a moment',
  } satisfies Record<Activity['kind'], string>,
  pushBodies: {
    request: 'Open Fernday to answer.',
    accepted: 'You can see each other’s moments now.',
    tagged: 'You’re part of their day.',
    posted: 'Take a look at their day.',
  } satisfies Record<Activity['kind'], string>,
} as const;

type ActivitySubject = Pick<Activity, 'kind' | 'thumbnail'>;

/** Returns the text that follows the name of the person, such as "shared a photo". */
function formatActivityAction({ kind, thumbnail }: ActivitySubject): string {
  return kind === 'posted' && thumbnail?.mediaType
    ? `shared a ${mediaTypeNames[thumbnail.mediaType]}`
    : activityStrings.actions[kind];
}

export function formatActivity(activity: ActivitySubject, actorName: string): string {
  return `${actorName} ${formatActivityAction(activity)}`;
}

export const storyStrings = {
  today: 'Today',
  overline: 'Shared moments',
  emptyTitle: 'Nothing shared yet',
  formatEmptyBody: (name: string): string =>
    `Moments ${name} shares with friends will appear here.`,
  unavailableTitle: 'This account isn’t available',
  unavailableBody: 'Its profile and moments can’t be shown.',
  moreFailed: 'Earlier moments didn’t load.',
  viewLabel: 'Moments to show',
  views: { shared: 'Shared', together: 'Together' },
  togetherEmptyTitle: 'No days together yet',
  formatTogetherEmptyBody: (name: string): string =>
    `Tag ${name} in a moment, or get tagged together, and that day will appear here.`,
  togetherFailed: 'Some days didn’t load.',
  showEarlier: 'Look for earlier days',
} as const;

export const friendMomentStrings = {
  formatPosition: (pageNumber: number, pageCount: number): string =>
    `Moment ${pageNumber} of ${pageCount}`,
  formatNextLabel: (name: string): string => `Next: ${name}`,
  /** `ownerName` is set when the owner's clock differs from the user's. */
  formatCaptureTime: (day: string, time: string, ownerName: string | null): string =>
    `${day}, ${time}${ownerName === null ? '' : ` for ${ownerName}`}`,
  blockedBody: 'You’ve blocked this person, so their moments are hidden.',
  notFriendsBody: 'You can only see a person’s moments while you’re friends.',
} as const;

export const personMenuStrings = {
  open: 'More',
  remove: 'Remove friend',
  formatRemoveTitle: (name: string): string => `Remove ${name}?`,
  removeBody:
    'You’ll stop seeing each other’s moments, and tags between you are removed. They won’t be notified.',
  removeConfirm: 'Remove',
  formatRemovedMessage: (name: string): string => `${name} was removed`,
  block: 'Block',
  formatBlockTitle: (name: string): string => `Block ${name}?`,
  blockBody:
    'This ends any friendship and tags between you, cancels your invite links, and stops them finding or adding you. They won’t be notified.',
  formatBlockedMessage: (name: string): string => `${name} is blocked`,
  unblock: 'Unblock',
  report: 'Report',
  formatReportTitle: (name: string): string => `Report ${name}`,
  reportBody: 'What’s wrong? They won’t know who reported them.',
  reportReasons: {
    harassment: 'Bullying or harassment',
    inappropriate: 'Inappropriate content',
    impersonation: 'Pretending to be someone else',
    spam: 'Spam or a scam',
  } satisfies Record<UserReportReason, string>,
  reportConfirm: 'Send report',
  reported: 'Report sent. Thank you.',
} as const;

export const tagStrings = {
  sheetTitle: 'In this moment',
  formatBadgeLabel: (tagCount: number): string =>
    `${formatCount(tagCount, 'person', 'people')} tagged`,
  formatOverflowCount: (hiddenCount: number): string => `+${hiddenCount}`,
  removeMe: 'Remove me',
  removed: 'Your tag was removed',
  pickerTitle: 'Who was there?',
  removedOwnTag: 'Removed their tag',
  noFriends: 'Add a friend, and you can tag them in your moments.',
  shareFirstTitle: 'Share it with friends?',
  shareFirstBody: 'You can only tag people in a shared moment. All your friends will see this one.',
  shareFirstConfirm: 'Share and tag',
} as const;

export const friendErrorMessages = {
  'user-not-found': 'We couldn’t find anyone with that username.',
  'user-is-self': relationshipStrings.self.body,
  'user-blocked': 'You’ve blocked this person. You can unblock them in Settings.',
  'already-friends': relationshipStrings.friend.body,
  'own-friend-limit-reached': `You have ${MAX_FRIEND_COUNT} friends, which is the limit. Remove one to add someone new.`,
  'other-friend-limit-reached': `They already have ${MAX_FRIEND_COUNT} friends, which is the limit.`,
  'friend-request-not-found': 'That request was already answered or cancelled.',
  'invite-code-invalid': `An invite code has ${INVITE_CODE_LENGTH} letters and numbers.`,
  'invite-not-found':
    'The invite may be mistyped, expired or cancelled. Ask your friend for a new one.',
  'tags-on-private-moment': 'You can only tag people in a shared moment.',
};
