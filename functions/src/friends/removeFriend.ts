import type { CallableRequest } from '@fernday/domain';

import type { Caller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import { excludeFromInvites } from './invites';
import { endFriendship, updateRelationship } from './relationship';

export async function removeFriend(
  dependencies: Dependencies,
  { userId }: CallableRequest<'removeFriend'>,
  caller: Caller,
): Promise<void> {
  await updateRelationship(dependencies, caller.userId, userId, async relationship => {
    await excludeFromInvites(relationship);
    endFriendship(relationship);
  });
}
