import type { TestBackend } from '../../testing/testBackend';
import { createFirestorePushSender } from '../firestorePushSender';

/** Writes the pushes of the current test to `pushMessages`, as production does. */
export function storePushMessages(backend: TestBackend): void {
  jest
    .spyOn(backend.pushSender, 'send')
    .mockImplementation(createFirestorePushSender(backend).send);
}
