import { toByteArray } from 'base64-js';
import { thumbHashToAverageRGBA } from 'thumbhash';

/** Returns the average colour without decoding pixels, or undefined for an empty `thumbHash`. */
export function getThumbHashColor(thumbHash: string): string | undefined {
  if (thumbHash === '') {
    return undefined;
  }
  const { r, g, b } = thumbHashToAverageRGBA(toByteArray(thumbHash));
  return `rgb(${[r, g, b].map(channel => Math.round(channel * 255)).join(', ')})`;
}
