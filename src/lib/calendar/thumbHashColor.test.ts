import { fromByteArray } from 'base64-js';
import { rgbaToThumbHash } from 'thumbhash';

import { getThumbHashColor } from './thumbHashColor';

describe('getThumbHashColor', () => {
  it('returns the colour of a one-colour image, within the precision of the hash', () => {
    const thumbHash = fromByteArray(rgbaToThumbHash(1, 1, [200, 100, 40, 255]));

    const channels = getThumbHashColor(thumbHash)?.match(/\d+/g)?.map(Number);

    expect(channels).toEqual([200, 100, 40].map(channel => expect.closeTo(channel, -1)));
  });

  it('returns undefined for a capture that has not been processed', () => {
    expect(getThumbHashColor('')).toBeUndefined();
  });
});
