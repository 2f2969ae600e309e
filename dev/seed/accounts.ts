import { randomInt, randomUUID } from 'node:crypto';

import type { User } from '@fernday/domain';

import { buildUser } from '../../functions/src/testing/documentBuilders';
import { createAuthUser, createUserDocuments } from '../../functions/src/testing/factories';
import type { SeedBackend } from './seedBackend';

const MAX_HANDLE_PREFIX_LENGTH = 12;

export interface Account extends User {
  id: string;
  email: string;
}

export type AccountFields = Partial<Omit<Account, 'email'>>;

export function getTestEmail(handle: string): string {
  return `${handle}@fernday.test`;
}

/** Returns a time zone in which `now` is between 12:00 and 13:00, far from a change of date. */
export function getMiddayTimeZone(now: Date): string {
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  const hoursBehindUtc = now.getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Creates a user who has finished profile setup. By default its id and handle are unique. */
export async function createAccount(
  backend: SeedBackend,
  { id = randomUUID(), displayName = 'Sam', ...fields }: AccountFields = {},
): Promise<Account> {
  const { clock } = backend;
  const user = buildUser(id, clock.now(), {
    displayName,
    handle: createUniqueHandle(displayName),
    timeZone: getMiddayTimeZone(clock.now()),
    ...fields,
  });
  const email = getTestEmail(user.handle);

  await createAuthUser(backend, id, email);
  await createUserDocuments(backend, { [id]: user });
  return { ...user, id, email };
}

export function createUniqueHandle(displayName: string): string {
  const letters = displayName.toLowerCase().replace(/[^a-z]/g, '');
  return `${letters.slice(0, MAX_HANDLE_PREFIX_LENGTH)}_${randomInt(1e6, 1e7)}`;
}
