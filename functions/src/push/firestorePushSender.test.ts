import { HOUR_MS } from '@fernday/domain';

import { readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { createFirestorePushSender } from './firestorePushSender';
import type { PushPayload } from './pushSender';

const backend = setUpTestBackend();
const payload: PushPayload = {
  id: 'id',
  channel: 'friends',
  title: 'Title',
  body: 'Body',
  url: 'url',
};

beforeEach(() => createFirestorePushSender(backend).send('ada_phone', payload));

it("writes a message that belongs to the token's user", async () => {
  expect(await readCollection(backend, 'pushMessages')).toMatchObject([
    { userId: 'ada', token: 'ada_phone', payload },
  ]);
});

it('lets the cleanup job delete the message after an hour', async () => {
  backend.clock.advanceTime(HOUR_MS);

  await backend.runJob('deleteExpiredDocuments');

  expect(await readCollection(backend, 'pushMessages')).toEqual([]);
});
