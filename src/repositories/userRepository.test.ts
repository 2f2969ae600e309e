import type { User } from '@fernday/domain';
import { disableNetwork } from 'firebase/firestore';

import { type QueuedChange, SETTING_NAMES } from '@/lib/settings/settingsFormats';
import { getChangedFields } from '@/lib/settings/userChanges';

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

describe('updateUser', () => {
  const sendChange = (change: QueuedChange) =>
    repository.updateUser('ada', user => getChangedFields(user, change));

  it('stores every setting with its choice time', async () => {
    const settings = {
      displayName: 'Ada King',
      avatarKind: 'character',
      avatarValue: 'frog',
      reminderTime: '08:15',
      previousReminderTime: '07:30',
      defaultVisibility: 'friends',
    } as const;
    const chosenAt = Date.now();

    await sendChange({ kind: 'settings', settings, chosenAt });

    expect(await repository.fetchUser('ada')).toMatchObject({
      ...settings,
      settingsChosenAt: Object.fromEntries(SETTING_NAMES.map(name => [name, chosenAt])),
    });
  });

  it.each([
    ['2026-02-02', true, ['2026-01-01', '2026-02-02']],
    ['2026-01-01', false, []],
  ])('stores the date %s with isHidden %s', async (localDate, isHidden, expectedDates) => {
    await sendChange({ kind: 'hidden-date', localDate, isHidden, chosenAt: Date.now() });

    expect(await repository.fetchUser('ada')).toMatchObject({ hiddenDates: expectedDates });
  });

  it('resolves with the stored user when there is no field to write', async () => {
    expect(await repository.updateUser('ada', () => ({}))).toMatchObject({ handle: 'ada' });
  });

  it('rejects a value that the rules deny', async () => {
    const update = repository.updateUser('ada', () => ({ reminderTime: '24:00' }));

    await expect(update).rejects.toMatchObject({ reason: 'permission-denied' });
  });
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

describe('after another session has revoked this one', () => {
  const expectedError = { reason: 'session-revoked' };

  beforeEach(() =>
    backend.invokeCallable('revokeOtherSessions', 'ada', { deviceToken: null }, { authTime: 1 }),
  );

  it('does not report an update as denied, which would discard it', () =>
    expect(repository.updateUser('ada', () => ({ reminderTime: null }))).rejects.toMatchObject(
      expectedError,
    ));

  it('reports the cause to a read', () =>
    expect(repository.fetchUser('ada')).rejects.toMatchObject(expectedError));

  it('reports the cause to a listener', async () => {
    expect(await observeUser().waitForError()).toMatchObject(expectedError);
  });
});
