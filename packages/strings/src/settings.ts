import { DELETE_CONFIRMATION, type LocalDate } from '@fernday/domain';

import { formatCount } from './common';
import { formatLocalDate } from './dates';

/** Formats one date as "your 5 March moment", and several as "3 moments". */
function formatMoments(localDates: readonly LocalDate[]): string {
  const [firstDate] = localDates;
  return firstDate && localDates.length === 1
    ? `your ${formatLocalDate(firstDate, 'dayMonth')} moment`
    : formatCount(localDates.length, 'moment');
}

export const accountErrorMessages = {
  'export-unavailable': 'This export is no longer available. Start a new one.',
  'confirmation-incorrect': `Type ${DELETE_CONFIRMATION}, in capital letters.`,
};

export const settingsStrings = {
  title: 'Settings',
  groups: { everyDay: 'Every day', privacy: 'Privacy', data: 'Your data', about: 'About' },
  formatEditProfileLabel: (name: string, handle: string): string =>
    `Edit profile: ${name}, @${handle}`,
  reminder: {
    toggle: 'Daily reminder',
    time: 'Remind me at',
    timeHint: 'One reminder, and only if you haven’t taken today’s moment yet.',
    deniedTitle: 'Reminders are off',
    deniedBody: 'Notifications aren’t allowed for Fernday. Turn them on in your phone’s settings.',
  },
  appearance: {
    title: 'Appearance',
    hint: 'Light and dark follow your phone.',
    accentNames: { green: 'Green', rose: 'Rose', purple: 'Purple' },
  },
  defaultVisibility: {
    row: 'Who sees new moments',
    title: 'Who sees new moments?',
    hint: 'You can change it for any moment. Earlier ones stay as they are.',
    descriptions: {
      private: 'Private until you share it',
      friends: 'Friends see it as soon as you take it',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'Your journal is safe. It will all be here when you sign back in.',
    unsentBody: 'Some changes are only on this phone. Nothing is sent while you’re signed out.',
    warnings: {
      globe: {
        formatTitle: (localDates: LocalDate[]): string =>
          `Anyone on Fernday can still see ${formatMoments(localDates)}`,
        body: 'It stays on the globe until midnight, and friends see it after that. Stay signed in and connect to change this.',
      },
      friends: {
        formatTitle: (localDates: LocalDate[]): string =>
          `Friends can still see ${formatMoments(localDates)}`,
        body: 'Stay signed in and connect to change this.',
      },
      deletion: {
        formatTitle: (localDates: LocalDate[]): string =>
          `Not deleted yet: ${formatMoments(localDates)}`,
        body: 'Sign in here and connect before that day’s midnight. After that it can only become private.',
      },
      'new-moment': {
        formatTitle: (localDates: LocalDate[]): string =>
          `Not uploaded yet: ${formatMoments(localDates)}`,
        body: 'Sign in here and connect within 48 hours of that day’s midnight, or it stays on this phone only.',
      },
      'local-only': {
        formatTitle: (localDates: LocalDate[]): string =>
          `On this phone only: ${formatMoments(localDates)}`,
        body: 'It’s too late to upload. Sign in here to see it again.',
      },
      edit: {
        formatTitle: (localDates: LocalDate[]): string =>
          `Changes to ${formatMoments(localDates)} aren’t saved yet`,
        body: 'Sign in here and connect before that day’s midnight, or it’s sealed without them.',
      },
      visibility: {
        formatTitle: (localDates: LocalDate[]): string =>
          `Sharing hasn’t changed yet for ${formatMoments(localDates)}`,
        body: 'It changes when you sign in here and connect.',
      },
    },
    unsentSettings: {
      title: 'Your latest settings aren’t saved yet',
      body: 'They’re saved when you sign in here, unless you change them on another phone first.',
    },
    cancel: 'Stay signed in',
  },
  failure: {
    title: 'Some changes weren’t saved',
    settingLabels: {
      displayName: 'Your name',
      avatarKind: 'Your picture',
      avatarValue: 'Your picture',
      reminderTime: 'Daily reminder',
      previousReminderTime: 'Daily reminder',
      defaultVisibility: 'Who sees new moments',
    },
    formatHiddenDateLabel: (localDate: LocalDate, isHidden: boolean): string =>
      `${isHidden ? 'Hiding' : 'Unhiding'} ${formatLocalDate(localDate, 'dayShortMonthYear')}`,
    refusedBody: 'It’s back as it was. Please change it again.',
    unreadable: {
      title: 'Your latest settings couldn’t be read',
      body: 'To be safe, new moments are set to Only me. Check your profile, reminder and hidden days in Settings.',
    },
    dismiss: 'Got it',
  },
  about: {
    terms: 'Terms',
    privacy: 'Privacy notice',
    support: 'Contact support',
    formatSupportSubject: (version: string): string => `Fernday ${version}`,
    formatSupportAddress: (email: string): string => `Write to us at ${email}`,
    formatVersion: (version: string): string => `Version ${version}`,
  },
} as const;

export const editProfileStrings = {
  title: 'Your profile',
  formatHandleHint: (handle: string): string => `Friends find you as @${handle}.`,
  saved: 'Profile saved',
  savedOffline: 'Saved on this phone. Friends see it once you connect.',
  discard: {
    title: 'Discard your changes?',
    body: 'Your profile will stay as it was.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
} as const;

export const hiddenDaysStrings = {
  title: 'Hidden days',
  hint: 'These days stay in your calendar, but never appear in On this day or a recap.',
  unhide: 'Unhide',
  shown: 'Shown',
  emptyTitle: 'No hidden days',
  emptyBody:
    'Rather not be reminded of a day? Open it, tap More and choose “Leave out of On this day and recaps”.',
  emptyAction: 'Open the calendar',
} as const;

export const blockedPeopleStrings = {
  title: 'Blocked people',
  hint: 'They can’t add you or see what you share with friends, and they aren’t told.',
  unblock: 'Unblock',
  formatUnblockLabel: (name: string): string => `Unblock ${name}`,
  formatConfirmTitle: (name: string | undefined): string => `Unblock ${name ?? 'this person'}?`,
  confirmBody: 'They can send you a friend request again. You won’t be friends unless you accept.',
  unblocked: 'Unblocked',
  emptyTitle: 'Nobody is blocked',
  emptyBody: 'To block someone, tap their picture, then More. They’re never told.',
} as const;

export const deleteAccountStrings = {
  title: 'Delete account',
  warning: 'This erases your whole journal, sealed moments included. It can’t be undone.',
  exportTitle: 'Take your journal with you',
  exportBody: 'Save a copy of every moment before you go.',
  exportAction: 'Export first',
  consequences: {
    title: 'What happens',
    immediate: {
      title: 'Straight away',
      body: 'You’re signed out everywhere. Friends and the globe stop seeing your moments.',
    },
    eventual: {
      title: 'Within 24 hours',
      formatBody: (handle: string): string =>
        `Your photos, videos, notes, tags and friendships are erased, and @${handle} becomes free for anyone to take.`,
    },
  },
  confirmationLabel: `Type ${DELETE_CONFIRMATION} to confirm`,
  action: 'Delete forever',
  done: 'Your account has been deleted',
  unconfirmed: 'We couldn’t confirm the deletion. Check your connection and try again.',
  withoutProfile: {
    title: 'Delete this account?',
    body: 'You haven’t started a journal yet. We’ll erase your email address and sign you out.',
  },
} as const;
