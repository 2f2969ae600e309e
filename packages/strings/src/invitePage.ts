export const invitePageStrings = {
  open: {
    formatTitle: (name: string): string => `${name} invited you to Fernday`,
    body: 'See one moment from each other’s day. You choose what they see.',
  },
  expired: {
    title: 'This invite no longer works',
    body: 'It may have expired, or been cancelled or mistyped. Ask your friend for a new one.',
  },
  unavailable: {
    title: 'We can’t show this invite right now',
    body: 'Try again in an hour, or open it in the app.',
  },
  openApp: 'Open in Fernday',
  installTitle: 'New to Fernday?',
  description:
    'Fernday is a journal of one photo or short video a day. It’s private unless you share it with close friends, and there are no likes or followers.',
  appStore: 'App Store',
  playStore: 'Google Play',
  noStoreLinks: 'Ask your friend where to get the app.',
  codeHint: 'Once you have the app, open this link again, or enter this code under “Add a friend”.',
} as const;
