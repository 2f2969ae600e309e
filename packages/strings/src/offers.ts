const PLACE_EXPLANATION =
  'Each moment remembers roughly where you took it, and the globe needs a place too. Fernday checks your location only for that, and you can remove a place until midnight.';

/** The features that Today suggests. A `hint` names its card from above the fold. */
export const offerStrings = {
  dismiss: 'Don’t suggest this again',
  reminder: {
    title: 'Get a daily reminder',
    action: 'Choose a time',
    hint: 'Set a reminder',
    sheetTitle: 'When should we remind you?',
    sheetBody:
      'One notification a day, and none once you have today’s moment. Your phone will ask you to allow it.',
    timeLabel: 'Reminder time',
    formatConfirmLabel: (time: string): string => `Remind me at ${time}`,
    formatConfirmation: (time: string): string => `Daily reminder set for ${time}`,
    notGranted: 'Notifications are off, so there will be no reminder.',
  },
  place: {
    title: 'Remember where you were',
    action: 'Add a place to your moments',
    hint: 'Remember places',
    row: 'Places on moments',
    formatRowValue: (isOn: boolean): string => (isOn ? 'On' : 'Off'),
    confirm: 'Continue',
    sheets: {
      request: { title: 'Add a place to your moments?', body: PLACE_EXPLANATION },
      granted: {
        title: 'New moments get a place',
        body: `${PLACE_EXPLANATION} To stop, turn off location in your phone’s settings.`,
      },
      denied: {
        title: 'Location is off',
        body: 'Allow location in your phone’s settings to add a place or share a moment on the globe.',
      },
    },
  },
  friend: {
    title: 'Share your days with someone',
    action: 'Add your first friend',
    hint: 'Find a friend',
  },
  widget: {
    title: 'Friends on your home screen',
    action: 'See how to add the widget',
    hint: 'Try the widget',
    row: 'Home screen widget',
    sheetTitle: 'Add the widget',
    sheetBody: 'See today’s moment next to your friends’, without opening Fernday.',
    steps: {
      ios: [
        'Touch and hold an empty part of your Home Screen.',
        'Tap Edit, then Add Widget. On older iPhones, tap +.',
        'Search for Fernday, choose a size and tap Add Widget.',
      ],
      android: [
        'Touch and hold an empty part of your home screen.',
        'Tap Widgets and find Fernday.',
        'Touch and hold the widget, then drag it into place.',
      ],
    },
  },
} as const;
