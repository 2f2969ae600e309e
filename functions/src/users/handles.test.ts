import { createUserDocuments } from '../testing/factories';
import { expectRefusal } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

it.each(['fernday', 'fernday_team', 'support', '_admin'])('reports %p as taken', async handle => {
  expect(await backend.invokeCallable('checkHandle', 'ada', { handle })).toEqual({
    isAvailable: false,
  });
});

it('refuses a profile with a reserved handle', () =>
  expectRefusal(
    backend.invokeCallable('createProfile', 'ada', {
      handle: 'admin',
      displayName: 'Ada',
      avatarKind: 'character',
      avatarValue: 'fox',
      timeZone: 'UTC',
    }),
    'handle-taken',
  ));

it('finds a user who already has a reserved handle', async () => {
  await createUserDocuments(backend, { ada: { handle: 'support' }, ben: {} });

  const person = await backend.invokeCallable('findUser', 'ben', { handle: 'support' });

  expect(person.userId).toBe('ada');
});
