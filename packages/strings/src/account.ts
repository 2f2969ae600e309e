import { EMAIL_CHANGE_DELAY_DAYS, formatEmail, type LocalDate } from '@fernday/domain';

import { formatLocalDate } from './dates';

export const accountStrings = {
  group: 'Account',
  email: {
    row: 'Email',
    title: 'Change email',
    current: 'You sign in with',
    field: 'New email address',
    submit: 'Send a code',
    steps: {
      title: 'How it works',
      newCode: { title: 'A code to the new address', body: 'So we know it reaches you.' },
      currentCode: {
        title: 'A code to the old one',
        body: `So we know it’s you. If you’ve lost it, you can wait ${EMAIL_CHANGE_DELAY_DAYS} days instead.`,
      },
    },
    newCode: {
      title: 'Check your new email',
      fieldLabel: 'Code from your new email',
      submitLabel: 'Continue',
    },
    choice: {
      title: 'Now the old one',
      formatBody: (newEmail: string): string =>
        `${formatEmail(newEmail)} is confirmed. One more step keeps your journal safe.`,
      codeTitle: 'Still have the old address?',
      formatCodeBody: (email: string): string =>
        `Enter a code from ${formatEmail(email)} and your email changes straight away. Your other phones will ask you to sign in again.`,
      submit: 'Send the second code',
    },
    currentCode: {
      title: 'Check your old email',
      fieldLabel: 'Code from your old email',
      submitLabel: 'Change email',
    },
    changed: 'Email changed',
    delay: {
      title: 'Lost the old address?',
      body: `Without its code, the change takes ${EMAIL_CHANGE_DELAY_DAYS} days.`,
      action: `Wait ${EMAIL_CHANGE_DELAY_DAYS} days instead`,
      confirmTitle: `Change it in ${EMAIL_CHANGE_DELAY_DAYS} days?`,
      formatConfirmBody: (email: string): string =>
        `We’ll tell ${formatEmail(email)}, and signing in with it cancels the change. Stay signed in on this phone until then.`,
      confirm: 'Start the wait',
    },
    scheduled: {
      formatTitle: (dueDate: LocalDate): string =>
        `Your email changes on ${formatLocalDate(dueDate, 'dayMonth')}`,
      formatBody: (newEmail: string): string =>
        `It becomes ${formatEmail(newEmail)}, and you’ll sign in again with that. Until then, signing in with the old address cancels this.`,
      cancel: 'Cancel the change',
      cancelled: 'Your email stays as it is',
    },
  },
  handle: {
    row: 'Username',
    title: 'Change username',
    formatHint: (handle: string): string =>
      `People find you as @${handle}. If you change it, your friends and invites stay, and someone else can take the old one.`,
    changed: 'Username changed',
  },
  otherPhones: {
    row: 'Sign out other phones',
    title: 'Sign out other phones?',
    body: 'This phone stays signed in. The others lose access now, and close your journal when they next connect. Moments they haven’t sent stay on them until you sign in there again. An export you haven’t downloaded is removed.',
    confirm: 'Sign them out',
    done: 'Your other phones are signed out',
  },
  sessionRevoked: {
    title: 'Signed out from another phone',
    body: 'Anything not yet sent is safe here. Sign in with your current email to send it.',
  },
} as const;
