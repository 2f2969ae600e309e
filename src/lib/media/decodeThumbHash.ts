import { toByteArray } from 'base64-js';
import { memoize } from 'es-toolkit/function/memoize';
import { thumbHashToDataURL } from 'thumbhash';

/**
 * Returns a PNG data URL of under 1 KB. A patch makes the library decode at 12 px instead of 32,
 * which is six times faster and enough for a hash of 7 coefficients an axis.
 */
export const decodeThumbHash = memoize((thumbHash: string) =>
  thumbHashToDataURL(toByteArray(thumbHash)),
);
