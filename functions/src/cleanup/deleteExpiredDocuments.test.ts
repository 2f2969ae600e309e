import { readAllDocuments } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

it.each([
  'activity',
  'emailChanges',
  'invites',
  'notificationLogs',
  'pushMessages',
  'rateLimits',
  'signInCodes',
])('deletes only the expired documents of %s', async name => {
  const nowMs = backend.clock.now().getTime();
  await backend.firestore.doc(`${name}/expired`).set({ expiresAt: new Date(nowMs) });
  await backend.firestore.doc(`${name}/live`).set({ expiresAt: new Date(nowMs + 1) });

  await backend.runJob('deleteExpiredDocuments');

  expect(Object.keys(await readAllDocuments(backend))).toEqual([`${name}/live`]);
});
