export const friendErrorMessages = {
  'tags-on-private-moment': 'A moment only you can see can’t have tags.',
};
