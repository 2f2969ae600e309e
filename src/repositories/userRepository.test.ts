import type { User } from '@fernday/domain';
import { disableNetwork } from 'firebase/firestore';

import { createUser } from '../../functions/src/testing/factories';
import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import type { FirebaseClients } from './firebaseClients';
import { createRecordingObserver } from './testing/createRecordingObserver';
import { createUserRepository, type UserRepository } from './userRepository';

const backend = setUpTestBackend();
const { createClients } = setUpTestClients(backend);

let clients: FirebaseClients;
let repository: UserRepository;
let unsubscribe: (() => void) | undefined;

function observeUser() {
  const observer = createRecordingObserver<User | null>();
  unsubscribe = repository.subscribeToUser('ada', observer);
  return observer;
}

beforeEach(async () => {
  await createUser(backend, 'ada', { hiddenDates: ['2026-01-01'] });
  clients = createClients('ada');
  repository = createUserRepository(clients);
});
afterEach(() => unsubscribe?.());

it('stores a setting', async () => {
  await repository.updateSettings('ada', { reminderTime: '08:15' });

  expect(await repository.fetchUser('ada')).toMatchObject({ reminderTime: '08:15' });
});

it.each([
  ['2026-02-02', true, ['2026-01-01', '2026-02-02']],
  ['2026-01-01', false, []],
])('stores the date %s with isHidden %s', async (localDate, isHidden, expectedDates) => {
  await repository.setDateHidden('ada', localDate, isHidden);

  expect(await repository.fetchUser('ada')).toMatchObject({ hiddenDates: expectedDates });
});

// Null makes the session erase the phone's pending uploads, so only a deletion may cause it.
describe('subscribeToUser', () => {
  it('reports null for a deleted user', async () => {
    await backend.firestore.doc('users/ada').delete();

    expect(await observeUser().waitForValue()).toBeNull();
  });

  it('reports unreachable while offline', async () => {
    await disableNetwork(clients.firestore);

    expect(await observeUser().waitForError()).toMatchObject({ reason: 'unreachable' });
  });

  it('reports an error for a malformed user', async () => {
    await backend.firestore.doc('users/ada').update({ defaultVisibility: 'everyone' });

    expect(await observeUser().waitForError()).toMatchObject({ reason: 'unknown' });
  });
});
