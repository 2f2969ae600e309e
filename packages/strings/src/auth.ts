import { SIGN_IN_CODE_LENGTH } from '@fernday/domain';

import { formatCount } from './common';

export const signInStrings = {
  headline: 'One moment a day.\nKept for good.',
  tagline: 'No likes, no followers. Just your days and a few close friends.',
  sampleDays: ['Mon', 'Tue', 'Wed'],
  email: 'Email address',
  sendCode: 'Send me a code',
  consent: 'By continuing you accept the',
  consentConjunction: 'and',
  code: {
    title: 'Check your email',
    deliveries: {
      sent: `We sent a ${SIGN_IN_CODE_LENGTH}-digit code to`,
      'already-sent': 'No new code yet. Use the one we sent to',
      unconfirmed: 'Email is slow right now. A code may still reach',
    },
    formatHint: (minutes: number): string =>
      `It works for ${formatCount(minutes, 'minute')}. Not there? Check your spam.`,
    formatResentHint: (minutes: number): string =>
      `That’s your second code. Not there? Check your spam, or ask for another in ${formatCount(minutes, 'minute')}.`,
    label: 'Sign-in code',
    submit: 'Sign in',
    resend: 'Send a new code',
    formatResendCountdown: (seconds: number): string => `New code in ${seconds} s`,
    resent: 'A new code is on its way',
  },
} as const;

export const profileStrings = {
  title: 'Make it yours',
  subtitle: 'This is how your friends will see you.',
  avatar: 'Avatar',
  characters: {
    bear: 'Bear',
    ghost: 'Ghost',
    'black-cat': 'Black cat',
    marshmallow: 'Marshmallow',
    slime: 'Slime',
    fox: 'Fox',
    frog: 'Frog',
    penguin: 'Penguin',
  },
  choosePhoto: 'Choose a photo',
  name: 'Name',
  namePlaceholder: 'What friends call you',
  handle: 'Username',
  handlePlaceholder: 'yourname',
  handleAvailable: 'Available',
  submit: 'Start my journal',
  switchAccount: 'Use a different email',
  loading: 'Opening your journal…',
  loadingOffline: 'You’re offline. Your journal will open when you reconnect.',
} as const;
