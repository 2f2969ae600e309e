import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import type { DocumentChange, TriggerDefinition } from '../core/defineTrigger';
import type { FunctionDefinitions } from '../core/functionDefinitions';

const MAX_ROUND_COUNT = 10;

type TriggerEvent = Parameters<TriggerDefinition['run']>[0];

function createMissingSnapshot({ id, ref }: DocumentSnapshot): DocumentSnapshot {
  const snapshot: Partial<DocumentSnapshot> = {
    id,
    ref,
    exists: false,
    data: () => undefined,
    get: () => undefined,
  };
  return snapshot as DocumentSnapshot;
}

/** Delivers Firestore events on request, so that a test controls their order and repetition. */
export function createTriggerRunner(firestore: Firestore, definitions: FunctionDefinitions) {
  const triggers = Object.values(definitions).filter(definition => definition.kind === 'trigger');
  const collectionNames = [...new Set(triggers.map(trigger => trigger.collectionName))];
  let knownSnapshots = new Map<string, DocumentSnapshot>();
  let changeLog: DocumentChange[] = [];

  /** Returns one change for each document written since the last call, and delivers none. */
  async function takeChanges(): Promise<DocumentChange[]> {
    const results = await Promise.all(
      collectionNames.map(name => firestore.collection(name).get()),
    );
    const snapshots = results.flatMap(result => result.docs);
    const previousSnapshots = knownSnapshots;
    knownSnapshots = new Map(snapshots.map(snapshot => [snapshot.ref.path, snapshot]));

    const writes = snapshots
      .map(after => ({
        before: previousSnapshots.get(after.ref.path) ?? createMissingSnapshot(after),
        after,
      }))
      .filter(({ before, after }) => !before.updateTime?.isEqual(after.updateTime));
    const deletions = [...previousSnapshots.values()]
      .filter(before => !knownSnapshots.has(before.ref.path))
      .map(before => ({ before, after: createMissingSnapshot(before) }));
    changeLog.push(...writes, ...deletions);
    return [...writes, ...deletions];
  }

  /** Runs the triggers of each change, in the given order. */
  async function deliverChanges(changes: DocumentChange[]): Promise<void> {
    for (const change of changes) {
      for (const trigger of triggers) {
        if (trigger.collectionName === change.after.ref.parent.id) {
          await trigger.run({ data: change } as TriggerEvent);
        }
      }
    }
  }

  /** Delivers pending changes, and those that they cause, until none is left. Returns them all. */
  async function runTriggers(): Promise<DocumentChange[]> {
    const deliveredChanges: DocumentChange[] = [];
    for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
      const changes = await takeChanges();
      if (changes.length === 0) {
        return deliveredChanges;
      }
      await deliverChanges(changes);
      deliveredChanges.push(...changes);
    }
    throw new Error(`Triggers still write documents after ${MAX_ROUND_COUNT} rounds`);
  }

  /** Returns every change that was taken since the last reset, oldest first. */
  function getChangeLog(): DocumentChange[] {
    return [...changeLog];
  }

  function resetChanges(): void {
    knownSnapshots.clear();
    changeLog = [];
  }

  return { takeChanges, deliverChanges, runTriggers, getChangeLog, resetChanges };
}
