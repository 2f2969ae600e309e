import type { CallableRequest } from '@fernday/domain';

import type { Caller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import { removeUnreferencedObjects, requireOwnMediaKey } from './mediaReferences';

/** Removes the caller's own objects, and skips any that a moment or profile still refers to. */
export async function removeMedia(
  dependencies: Dependencies,
  { keys }: CallableRequest<'removeMedia'>,
  { userId }: Caller,
): Promise<void> {
  keys.forEach(key => requireOwnMediaKey(key, userId));
  await removeUnreferencedObjects(dependencies, keys);
}
