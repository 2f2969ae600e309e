export const uploadStrings = {
  warningTitle: 'A moment is waiting to be saved',
  getWarningBody: (hourCount: number): string =>
    `Open Fernday while you’re online in the next ${hourCount} hours, or it will stay only on this phone.`,
};
