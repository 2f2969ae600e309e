import { Query } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';

/**
 * Simulates a concurrent call: `runCall` completes immediately before the next transaction starts.
 * The test fails if that transaction makes a non-transactional read. Real concurrent transactions
 * commit in no fixed order, and the emulator takes 3 to 40 s to resolve their deadlock.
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
