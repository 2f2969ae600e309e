export const uploadStrings = {
  formatUploadWarning: (hourCount: number): { title: string; body: string } => ({
    title: 'A moment is waiting to be saved',
    body: `Open Fernday while you’re online in the next ${hourCount} hours, or it will stay only on this phone.`,
  }),
  editWarning: {
    title: 'A change to today’s moment isn’t saved yet',
    body: 'Connect before midnight to keep this change.',
  },
  deletionWarning: {
    title: 'Today’s moment isn’t deleted yet',
    body: 'Connect before midnight. After that, it can only be made private.',
  },
} as const;
