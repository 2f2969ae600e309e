import { HOUR_MS } from '@fernday/domain';

import { readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { createFirestorePushSender } from './firestorePushSender';
import { PUSH_PAYLOAD } from './testing/pushPayload';

const backend = setUpTestBackend();

beforeEach(() => createFirestorePushSender(backend).send('ada_phone', PUSH_PAYLOAD));

it("writes a message that belongs to the token's user", async () => {
  expect(await readCollection(backend, 'pushMessages')).toMatchObject([
    { userId: 'ada', token: 'ada_phone', payload: PUSH_PAYLOAD },
  ]);
});

it('lets the cleanup job delete the message after an hour', async () => {
  backend.clock.advanceTime(HOUR_MS);

  await backend.runJob('deleteExpiredDocuments');

  expect(await readCollection(backend, 'pushMessages')).toEqual([]);
});
