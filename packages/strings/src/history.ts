export const historyStrings = {};
