import { Query } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';

/**
 * Makes the next transaction lose a race: `runCall` completes just before it starts. The test fails
 * if that transaction reads without a lock. A real race has no fixed winner, and the emulator takes
 * from 3 to 40 s to resolve its deadlock.
 */
export function injectConcurrentCall(
  { firestore }: Dependencies,
  runCall: () => Promise<unknown>,
): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async updateFunction => {
    await runCall();
    const readSpies = [jest.spyOn(firestore, 'getAll'), jest.spyOn(Query.prototype, 'get')];
    try {
      return await runTransaction(updateFunction);
    } finally {
      readSpies.forEach(readSpy => expect(readSpy).not.toHaveBeenCalled());
    }
  });
}
