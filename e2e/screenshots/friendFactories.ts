import { AVATAR_CHARACTERS, type AvatarCharacter, MINUTE_MS, MOODS } from '@fernday/domain';

import type { MomentOptions, SeededMoment } from '../../dev/seed/moments';
import type { SeedBackend } from '../../dev/seed/seedBackend';
import { type Account, createAccount, createFriendship, createMoment } from '../support';

/** Two names of the maximum length: one that can wrap, and one that cannot. */
export const LONG_NAMES = [
  'Alexandria Montgomery-Oyelaran',
  'Wolfeschlegelsteinhausenberger',
] as const;

export function createPerson(
  backend: SeedBackend,
  displayName: string,
  avatarValue: AvatarCharacter = 'marshmallow',
): Promise<Account> {
  return createAccount(backend, { displayName, avatarValue });
}

export async function createFriend(
  backend: SeedBackend,
  account: Account,
  displayName: string,
  avatarValue?: AvatarCharacter,
): Promise<Account> {
  const friend = await createPerson(backend, displayName, avatarValue);
  await createFriendship(backend, friend, account);
  return friend;
}

export async function createFriends(
  backend: SeedBackend,
  account: Account,
  displayNames: string[],
): Promise<Account[]> {
  const friends: Account[] = [];
  for (const [index, displayName] of displayNames.entries()) {
    const character = AVATAR_CHARACTERS.at(-1 - (index % AVATAR_CHARACTERS.length));
    friends.push(await createFriend(backend, account, displayName, character));
  }
  return friends;
}

/** A higher `index` gives an earlier moment, with another picture and mood. */
export function shareMoment(
  backend: SeedBackend,
  owner: Account,
  index: number,
  options: MomentOptions = {},
): Promise<SeededMoment> {
  return createMoment(backend, owner, {
    visibility: 'friends',
    mediaIndex: index,
    mood: MOODS[index % MOODS.length],
    capturedAt: Date.now() - (index + 1) * 21 * MINUTE_MS,
    ...options,
  });
}
