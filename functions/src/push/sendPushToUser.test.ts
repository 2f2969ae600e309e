import { Query } from 'firebase-admin/firestore';

import { createDeviceToken } from '../testing/factories';
import { setUpTestBackend } from '../testing/testBackend';
import { sendPushToUser } from './sendPushToUser';
import { PUSH_PAYLOAD } from './testing/pushPayload';

const backend = setUpTestBackend();

beforeEach(async () => {
  await createDeviceToken(backend, 'ada', 'phone');
  await createDeviceToken(backend, 'ada', 'tablet');
  await createDeviceToken(backend, 'ben', 'phone');
});

it("sends to each of the user's devices and to no other", async () => {
  await sendPushToUser(backend, 'ada', PUSH_PAYLOAD);

  const tokens = backend.pushSender.sentPushes.map(push => push.token);
  expect(tokens.sort()).toEqual(['ada_phone', 'ada_tablet']);
});

it('logs a failed send and continues with the other device', async () => {
  jest.spyOn(backend.pushSender, 'send').mockRejectedValueOnce(new Error('Push is down'));

  await sendPushToUser(backend, 'ada', PUSH_PAYLOAD);

  expect(backend.logger.warn).toHaveBeenCalledTimes(1);
  expect(backend.pushSender.sentPushes).toHaveLength(1);
});

it('logs a failure to read the devices', async () => {
  jest.spyOn(Query.prototype, 'get').mockRejectedValueOnce(new Error('Firestore is down'));

  await sendPushToUser(backend, 'ada', PUSH_PAYLOAD);

  expect(backend.logger.warn).toHaveBeenCalledTimes(1);
});
