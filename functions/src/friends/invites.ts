import { randomInt } from 'node:crypto';

import {
  AppError,
  type CallableRequest,
  DAY_MS,
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type Person,
  timestampSchema,
} from '@fernday/domain';
import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Caller } from '../core/callers';
import { parseSnapshot } from '../core/documents';
import { deleteDocuments } from '../core/paging';
import { consumeRateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { readVisiblePerson } from './findUser';
import { INVITE_LIMIT, LOOKUP_LIMIT } from './friendRateLimits';
import { type Relationship, startFriendship, updateRelationship } from './relationship';

const INVITE_TTL_MS = 7 * DAY_MS;
const MIN_REMAINING_TTL_MS = 2 * DAY_MS;

const inviteDocumentSchema = z.object({
  inviterId: z.string(),
  /** People whom the inviter has removed since creating the invite. */
  excludedUserIds: z.array(z.string()),
  expiresAt: timestampSchema,
});
type InviteDocument = z.infer<typeof inviteDocumentSchema>;

/**
 * Returns whether a stored invite can be sent to a new recipient: `excludedUserIds` is empty, and
 * `expiresAt` is at least `MIN_REMAINING_TTL_MS` after `nowMs`.
 */
function canReuseInvite({ excludedUserIds, expiresAt }: InviteDocument, nowMs: number): boolean {
  return excludedUserIds.length === 0 && expiresAt - nowMs >= MIN_REMAINING_TTL_MS;
}

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

export function queryInvites(firestore: Firestore, inviterId: string): Query {
  return firestore.collection('invites').where('inviterId', '==', inviterId);
}

export async function getOrCreateInvite(
  dependencies: Dependencies,
  _request: CallableRequest<'getOrCreateInvite'>,
  { userId }: Caller,
): Promise<Invite> {
  const { clock, firestore } = dependencies;
  const nowMs = clock.now().getTime();
  const { docs } = await queryInvites(firestore, userId).get();
  const currentInvite = docs
    .map(snapshot => ({ code: snapshot.id, ...inviteDocumentSchema.parse(snapshot.data()) }))
    .find(storedInvite => canReuseInvite(storedInvite, nowMs));
  if (currentInvite) {
    return { code: currentInvite.code, expiresAt: currentInvite.expiresAt };
  }

  await consumeRateLimit(dependencies, INVITE_LIMIT, { userId });
  const invite = { code: generateInviteCode(), expiresAt: nowMs + INVITE_TTL_MS };
  await firestore
    .doc(`invites/${invite.code}`)
    .create({ inviterId: userId, excludedUserIds: [], expiresAt: new Date(invite.expiresAt) });
  return invite;
}

export function revokeInvites(
  { firestore }: Dependencies,
  _request: CallableRequest<'revokeInvites'>,
  { userId }: Caller,
): Promise<void> {
  return deleteDocuments(queryInvites(firestore, userId));
}

/**
 * Makes every existing invite of the caller invalid for the other user. It reads before it writes, so
 * it must precede the other writes of `transaction`.
 */
export async function excludeFromInvites({
  transaction,
  caller,
  other,
}: Relationship): Promise<void> {
  const { docs } = await transaction.get(queryInvites(caller.ref.firestore, caller.ref.id));
  for (const invite of docs) {
    if (!invite.get('excludedUserIds').includes(other.ref.id)) {
      transaction.update(invite.ref, { excludedUserIds: FieldValue.arrayUnion(other.ref.id) });
    }
  }
}

/** Deletes every invite of the caller. It must precede the other writes of `transaction`. */
export async function deleteCallerInvites({ transaction, caller }: Relationship): Promise<void> {
  const { docs } = await transaction.get(queryInvites(caller.ref.firestore, caller.ref.id));
  docs.forEach(invite => transaction.delete(invite.ref));
}

/** Returns null when `code` is unknown, revoked or expired. */
export async function readOpenInvite(
  { clock, firestore }: Dependencies,
  code: string,
): Promise<InviteDocument | null> {
  const invite = parseSnapshot(inviteDocumentSchema, await firestore.doc(`invites/${code}`).get());
  return invite && clock.now().getTime() < invite.expiresAt ? invite : null;
}

export async function findInviter(
  dependencies: Dependencies,
  { code }: CallableRequest<'findInviter'>,
  caller: Caller,
): Promise<Person> {
  await consumeRateLimit(dependencies, LOOKUP_LIMIT, { userId: caller.userId });
  const invite = await readOpenInvite(dependencies, code);
  const isValid = invite !== null && !invite.excludedUserIds.includes(caller.userId);
  const inviter = isValid && (await readVisiblePerson(dependencies, invite.inviterId, caller));
  if (!inviter) {
    throw new AppError('invite-not-found', 'code matches no invite that is valid for the caller');
  }
  return inviter;
}

/** Sharing the invite was the inviter's consent, so the friendship starts without a request. */
export async function acceptInvite(
  dependencies: Dependencies,
  request: CallableRequest<'acceptInvite'>,
  caller: Caller,
): Promise<void> {
  const inviter = await findInviter(dependencies, request, caller);
  await updateRelationship(dependencies, caller.userId, inviter.userId, relationship => {
    if (relationship.friendship?.status !== 'accepted') {
      startFriendship(relationship, dependencies.clock.now());
    }
  });
}
