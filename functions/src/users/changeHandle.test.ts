import { injectConcurrentCall } from '../testing/concurrentCall';
import { createUserDocuments } from '../testing/factories';
import { expectRefusal, readDocument } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

function changeHandle(handle: string, userId = 'ada') {
  return backend.invokeCallable('changeHandle', userId, { handle });
}

beforeEach(() => createUserDocuments(backend, { ada: {}, ben: {} }));

it('makes the user findable by the normalized new handle', async () => {
  await changeHandle(' @Ada_Lane');

  const person = await backend.invokeCallable('findUser', 'ben', { handle: 'ada_lane' });

  expect(person).toMatchObject({ userId: 'ada', profile: { handle: 'ada_lane' } });
});

it('releases the previous handle', async () => {
  await changeHandle('ada_lane');

  await expect(changeHandle('ada', 'ben')).resolves.toBeUndefined();
});

it('keeps the reservation when the call is repeated', async () => {
  await changeHandle('ada_lane');
  await changeHandle('ada_lane');

  expect(await readDocument(backend, 'handles/ada_lane')).toMatchObject({ userId: 'ada' });
});

it.each(['ben', 'support'])('refuses %p', handle =>
  expectRefusal(changeHandle(handle), 'handle-taken'),
);

it('admits one of two concurrent claims', async () => {
  injectConcurrentCall(backend, () => changeHandle('fern', 'ben'));

  await expectRefusal(changeHandle('fern'), 'handle-taken');
});
