import { getAvatarKey, getGlobeMediaKeys, getMomentMediaKeys, parseMediaKey } from './mediaKeys';

describe('parseMediaKey', () => {
  it.each(['mediaKey', 'thumbKey'] as const)('returns the owner and date of a %s', keyName => {
    const keys = getMomentMediaKeys({
      ownerId: 'ada',
      localDate: '2027-03-05',
      captureId: 'c1',
      mediaType: 'video',
    });

    expect(parseMediaKey(keys[keyName])).toEqual({
      kind: 'moment',
      ownerId: 'ada',
      localDate: '2027-03-05',
    });
  });

  it('returns the owner of an avatar key', () => {
    expect(parseMediaKey(getAvatarKey('ada', 'p1'))).toEqual({ kind: 'avatar', ownerId: 'ada' });
  });

  it('returns the post of a globe key', () => {
    const { mediaKey } = getGlobeMediaKeys('post-1', 'copy-1', 'photo');

    expect(parseMediaKey(mediaKey)).toEqual({ kind: 'globe', postId: 'post-1' });
  });

  it.each([
    '',
    'exports/ada/1.zip',
    'moments/ada/../ben/2027-03-05/1.jpg',
    'avatars/ada/1.jpg\n',
    'avatars/ada/1.html',
  ])('returns null for %p', key => {
    expect(parseMediaKey(key)).toBeNull();
  });
});
