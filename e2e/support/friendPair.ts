import { type Account, createAccount } from '../../dev/seed/accounts';
import { createFriendship } from '../../dev/seed/friendships';
import type { SeedBackend } from '../../dev/seed/seedBackend';

export async function createFriendPair(
  backend: SeedBackend,
): Promise<{ ada: Account; ben: Account }> {
  const ada = await createAccount(backend, { displayName: 'Ada' });
  const ben = await createAccount(backend, { displayName: 'Ben' });
  await createFriendship(backend, ada, ben);
  return { ada, ben };
}
