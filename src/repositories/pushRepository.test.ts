import { createFirestorePushSender } from '../../functions/src/push/firestorePushSender';
import { createUser } from '../../functions/src/testing/factories';
import { readCollection } from '../../functions/src/testing/inspection';
import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import { createPushRepository, type PushMessage, type PushRepository } from './pushRepository';
import { createRecordingObserver } from './testing/createRecordingObserver';

const backend = setUpTestBackend();
const { createClients } = setUpTestClients(backend);
const DEVICE = { userId: 'ada', token: 'ada_phone' };
const PAYLOAD = {
  channel: 'friends',
  title: 'Title',
  body: 'Body',
  url: 'fernday://friends',
} as const;
let repository: PushRepository;

beforeEach(async () => {
  await createUser(backend, 'ada');
  repository = createPushRepository(createClients('ada'));
});

it('saves a device token', async () => {
  await repository.saveDeviceToken(DEVICE, 'ios');

  expect(await readCollection(backend, 'deviceTokens')).toMatchObject([
    { ...DEVICE, platform: 'ios' },
  ]);
});

it('removes a device token', async () => {
  await repository.saveDeviceToken(DEVICE, 'ios');

  await repository.removeDeviceToken(DEVICE.token);

  expect(await readCollection(backend, 'deviceTokens')).toEqual([]);
});

it('reports what the production sender sent to this device after the start time', async () => {
  const { send } = createFirestorePushSender(backend);
  const startTime = backend.clock.now();
  await send(DEVICE.token, { ...PAYLOAD, id: 'earlier' });
  backend.clock.advanceTime(1);
  await send('ada_tablet', { ...PAYLOAD, id: 'other-device' });
  await send(DEVICE.token, { ...PAYLOAD, id: 'expected' });
  const observer = createRecordingObserver<PushMessage[]>();

  const unsubscribe = repository.subscribeToMessages(DEVICE, startTime, observer);

  expect(await observer.waitForValue().finally(unsubscribe)).toMatchObject([
    { payload: { ...PAYLOAD, id: 'expected' } },
  ]);
});
