import type { CallableRequest } from '@fernday/domain';

import type { Caller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import { endFriendship, updateRelationship } from './relationship';

export function removeFriend(
  dependencies: Dependencies,
  { userId }: CallableRequest<'removeFriend'>,
  caller: Caller,
): Promise<void> {
  return updateRelationship(dependencies, caller.userId, userId, endFriendship);
}
