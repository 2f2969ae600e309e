import { formatActivity, friendStrings } from './friends';

const THUMBNAIL = { thumbKey: 'thumbnail.jpg', thumbHash: 'hash' };

describe('formatActivity', () => {
  it.each([
    ['photo', 'Ada shared a photo'],
    ['video', 'Ada shared a video'],
    [undefined, 'Ada shared a moment'],
  ] as const)('describes a post of media type %s as %p', (mediaType, expectedText) => {
    const thumbnail = { ...THUMBNAIL, mediaType };

    expect(formatActivity({ kind: 'posted', thumbnail }, 'Ada')).toBe(expectedText);
  });

  it('omits the media type of a tag', () => {
    const thumbnail = { ...THUMBNAIL, mediaType: 'photo' as const };

    expect(formatActivity({ kind: 'tagged', thumbnail }, 'Ada')).toBe('Ada tagged you');
  });
});

describe('formatFriendCount', () => {
  it.each([
    [0, 'No friends yet'],
    [1, '1 friend'],
    [25, '25 friends'],
  ])('formats %d as %p', (friendCount, expectedText) => {
    expect(friendStrings.formatFriendCount(friendCount)).toBe(expectedText);
  });
});
