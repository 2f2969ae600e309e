import { isDeepStrictEqual } from 'node:util';

import type { DocumentChange } from './defineTrigger';

export function hasFieldChanged({ before, after }: DocumentChange, fieldNames: string[]): boolean {
  return fieldNames.some(name => !isDeepStrictEqual(before.get(name), after.get(name)));
}
