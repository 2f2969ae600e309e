export const lockStrings = {
  title: 'Fernday is locked',
  body: 'Your days are just for you.',
  unlock: 'Unlock',
  failed: 'Your phone couldn’t confirm that it’s you. Try again.',
  noPasscode: {
    body: 'This phone no longer has a passcode. Set one to unlock, or sign in again, which turns the lock off. Your moments are kept.',
    action: 'Sign in again',
  },
  /** Shown in the system's prompt. */
  reasons: {
    unlock: 'Unlock Fernday',
    enable: 'Turn on the lock',
    disable: 'Turn off the lock',
    change: 'Change the lock',
    changeEmail: 'Change your email',
    deleteAccount: 'Delete your account',
    export: 'Export your moments',
  },
  settings: {
    group: 'App lock',
    toggle: 'Lock Fernday',
    timeoutRow: 'Locks',
    timeoutTitle: 'When should it lock?',
    timeoutHint:
      'Counted from when you leave Fernday. Your face, fingerprint or passcode opens it again.',
    timeouts: { 0: 'At once', 1: 'After 1 minute', 15: 'After 15 minutes' },
    widgetPhotos: 'Photos in the widget',
    unavailable: {
      'no-passcode': {
        title: 'The lock needs a passcode',
        body: 'Set one in your phone’s settings to lock Fernday with your face, fingerprint or passcode.',
      },
      unsupported: {
        title: 'The lock needs Android 11 or later',
        body: 'Your phone’s own screen lock still protects Fernday.',
      },
    },
  },
} as const;
