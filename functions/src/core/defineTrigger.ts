import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import type { Dependencies, GetDependencies } from '../dependencies';
import type { RuntimeOptions } from './runtimeOptions';

export type TriggerDefinition = ReturnType<typeof onDocumentWritten<string>> & {
  kind: 'trigger';
  collectionName: string;
};

/** `before` does not exist for a create, and `after` does not exist for a delete. */
export interface DocumentChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

/**
 * Defines a function that runs after every write to `collectionName` and is retried for up to 24
 * hours. Events arrive at least once and in any order, so `handleChange` must act on the
 * document's current state and use the change only to skip irrelevant writes.
 */
export function defineTrigger(
  getDependencies: GetDependencies,
  collectionName: string,
  handleChange: (dependencies: Dependencies, change: DocumentChange) => Promise<void>,
  options: RuntimeOptions = {},
): TriggerDefinition {
  const trigger = onDocumentWritten<string>(
    { ...options, document: `${collectionName}/{documentId}`, retry: true },
    event => event.data && handleChange(getDependencies(), event.data),
  );
  return Object.assign(trigger, { kind: 'trigger' as const, collectionName });
}
