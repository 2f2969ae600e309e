export const introductionStrings = {
  title: 'How Fernday works',
  capture: { title: 'One moment a day', body: 'Tap for a photo, or hold for a short video.' },
  sealing: {
    title: 'Yours to change until midnight',
    body: 'Then it’s sealed: kept for good, and it can’t be edited or deleted.',
  },
  privacy: {
    title: 'Private unless you share it',
    body: 'You can make any day private again, even a sealed one.',
  },
  continue: 'Continue',
} as const;
