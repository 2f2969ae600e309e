import { type Moment, momentSchema, parseMomentId } from '@fernday/domain';
import { doc, type Firestore, serverTimestamp, type Transaction } from 'firebase/firestore/lite';

import { parseDocument } from './firestoreRequests';
import {
  type MomentWrite,
  parseTombstones,
  toDocumentData,
  type Tombstone,
} from './momentDocuments';

/** One for each date that can still accept a late upload. firestore.rules has the same limit. */
const MAX_TOMBSTONE_COUNT = 5;

export interface WritePlan {
  /** Null leaves the document unchanged. */
  write: MomentWrite | null;
}

/** `tombstone` is set only when `moment` is null because it was recently deleted. */
export type CreateWritePlan<Plan extends WritePlan> = (
  moment: Moment | null,
  tombstone: Tombstone | null,
) => Plan;

export interface WriteResult<Plan extends WritePlan> {
  previousMoment: Moment | null;
  plan: Plan;
}

export async function executeWritePlan<Plan extends WritePlan>(
  firestoreLite: Firestore,
  transaction: Transaction,
  momentId: string,
  createPlan: CreateWritePlan<Plan>,
): Promise<WriteResult<Plan>> {
  const { ownerId, localDate } = parseMomentId(momentId);
  const momentRef = doc(firestoreLite, 'moments', momentId);
  const userRef = doc(firestoreLite, 'users', ownerId);
  const readTombstones = (): Promise<Tombstone[]> => transaction.get(userRef).then(parseTombstones);

  const previousMoment = parseDocument(await transaction.get(momentRef), momentSchema);
  const tombstones = previousMoment ? [] : await readTombstones();
  const tombstone = tombstones.find(candidate => candidate.localDate === localDate) ?? null;
  const plan = createPlan(previousMoment, tombstone);

  const { write } = plan;
  if (write?.kind === 'create') {
    const initialFields = { state: 'draft', taggedUserIds: [], createdAt: serverTimestamp() };
    transaction.set(momentRef, { ...toDocumentData(write.fields), ...initialFields });
  } else if (write?.kind === 'update') {
    transaction.update(momentRef, toDocumentData(write.fields));
  } else if (write?.kind === 'delete') {
    const recentDeletions = (await readTombstones())
      .filter(candidate => candidate.localDate !== localDate)
      .concat(write.tombstone)
      .slice(-MAX_TOMBSTONE_COUNT);
    transaction.delete(momentRef).update(userRef, { recentDeletions });
  }
  return { previousMoment, plan };
}
