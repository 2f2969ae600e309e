import { createHash } from 'node:crypto';

/** Returns the item at `index`, wrapping around. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`items has no element for index ${index}; its length is ${items.length}`);
  }
  return item;
}

/** Maps `key` to a uniformly distributed integer, so that every run seeds the same data. */
export function hashToInteger(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE();
}
