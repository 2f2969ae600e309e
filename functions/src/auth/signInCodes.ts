import { timestampSchema } from '@fernday/domain';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseSnapshot } from '../core/documents';
import { computeKeyedHash } from '../core/keyedHash';
import type { Dependencies } from '../dependencies';

/** Parses `signInCodes/{keyed hash of the address}`, which holds neither the address nor the code. */
const storedCodeSchema = z.object({
  codeHash: z.string(),
  failedAttemptCount: z.number(),
  isResend: z.boolean(),
  sentAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type StoredCode = z.infer<typeof storedCodeSchema>;

export function getCodeRef({ firestore, secret }: Dependencies, email: string): DocumentReference {
  return firestore.doc(`signInCodes/${computeKeyedHash(secret, 'email', email)}`);
}

export function computeCodeHash({ secret }: Dependencies, email: string, code: string): string {
  return computeKeyedHash(secret, 'code', email, code);
}

export function parseUnexpiredCode(snapshot: DocumentSnapshot, now: Date): StoredCode | null {
  const storedCode = parseSnapshot(storedCodeSchema, snapshot);
  return storedCode && now.getTime() < storedCode.expiresAt ? storedCode : null;
}
