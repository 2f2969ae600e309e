import { SIGN_IN_CODE_MAX_ATTEMPTS, timestampSchema } from '@fernday/domain';
import type { DocumentData, DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseSnapshot } from '../core/documents';
import { computeKeyedHash } from '../core/keyedHash';
import type { Dependencies } from '../dependencies';

/** One requester's attempt to prove that they receive the mail of `email`. */
export interface Challenge {
  email: string;
  challengeId?: string;
}

const codeSchema = z.object({
  codeHash: z.string(),
  failedAttemptCount: z.number(),
  expiresAt: timestampSchema,
});
export type Code = z.infer<typeof codeSchema>;

/** Parses `signInCodes/{keyed hash of the challenge}`, which holds neither the address nor a code. */
const storedCodeSchema = codeSchema.extend({
  isResend: z.boolean(),
  sentAt: timestampSchema,
  isDeliveryConfirmed: z.boolean().default(true),
  isUsed: z.boolean().default(false),
  /** The code before a resend. It keeps its own expiry and attempts, since mail can arrive late. */
  previousCode: codeSchema.nullable().default(null),
});
export type StoredCode = z.infer<typeof storedCodeSchema>;

/** The default `challengeId` gives the document id under which release 1 stored its codes. */
export function getCodeRef(
  { firestore, secret }: Dependencies,
  { email, challengeId = 'email' }: Challenge,
): DocumentReference {
  return firestore.doc(`signInCodes/${computeKeyedHash(secret, challengeId, email)}`);
}

export function computeCodeHash({ secret }: Dependencies, email: string, code: string): string {
  return computeKeyedHash(secret, 'code', email, code);
}

export function parseUnexpiredCode(snapshot: DocumentSnapshot, now: Date): StoredCode | null {
  const storedCode = parseSnapshot(storedCodeSchema, snapshot);
  return storedCode && now.getTime() < storedCode.expiresAt ? storedCode : null;
}

export function serializeCode(storedCode: StoredCode): DocumentData {
  const { previousCode, sentAt, expiresAt } = storedCode;
  return {
    ...storedCode,
    previousCode: previousCode && codeSchema.parse(previousCode),
    sentAt: new Date(sentAt),
    expiresAt: new Date(expiresAt),
  };
}

export function hasAttemptsLeft({ failedAttemptCount }: Code): boolean {
  return failedAttemptCount < SIGN_IN_CODE_MAX_ATTEMPTS;
}
