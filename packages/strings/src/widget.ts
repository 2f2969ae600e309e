export const widgetStrings = {
  name: 'Today',
  description: 'Your moment for today, next to your friends’ moments.',
  today: 'Today',
  captureToday: 'Capture today',
  locked: 'Fernday is locked',
  noFriendMoments: 'Friends’ moments will appear here',
  ownMomentLabel: 'Your moment for today',
  formatFriendMomentLabel: (displayName: string): string => `${displayName}’s moment for today`,
};
