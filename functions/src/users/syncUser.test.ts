import type { User } from '@fernday/domain';

import type { DocumentChange } from '../core/defineTrigger';
import { createMedia, createUser } from '../testing/factories';
import { listMediaKeys, readDocument } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

async function updateUser(fields: Partial<User>): Promise<DocumentChange[]> {
  await backend.firestore.doc('users/ada').update(fields);
  return backend.runTriggers();
}

async function readNextReminderTime(): Promise<string | undefined> {
  const user = await readDocument(backend, 'users/ada');
  return user?.nextReminderAt?.toDate().toISOString();
}

beforeEach(async () => {
  await createUser(backend, 'ada', { reminderTime: '20:00' });
  await backend.runTriggers();
});

describe('friendProfilesChangedAt', () => {
  async function hasChangeTime(userId: string): Promise<boolean> {
    return (await readDocument(backend, `users/${userId}`))?.friendProfilesChangedAt !== undefined;
  }

  beforeEach(async () => {
    await createUser(backend, 'ben', { friendIds: ['ada'] });
    await createUser(backend, 'cleo');
  });

  it('is set only for friends after a profile change', async () => {
    await updateUser({ displayName: 'Ada L' });

    expect([await hasChangeTime('ben'), await hasChangeTime('cleo')]).toEqual([true, false]);
  });

  it('is not set after a change to a private setting', async () => {
    await updateUser({ reminderTime: '21:00' });

    expect(await hasChangeTime('ben')).toBe(false);
  });
});

describe('profile', () => {
  it('mirrors the public fields', async () => {
    await updateUser({ displayName: 'Ada L', avatarValue: 'frog' });

    expect(await readDocument(backend, 'profiles/ada')).toEqual({
      handle: 'ada',
      displayName: 'Ada L',
      avatarKind: 'character',
      avatarValue: 'frog',
    });
  });

  it('does not mirror placeNames', async () => {
    await updateUser({ displayName: 'Ada L', placeNames: { '5252_1340': 'Home' } });

    expect(await readDocument(backend, 'profiles/ada')).not.toHaveProperty('placeNames');
  });

  it('keeps the latest name when an earlier event arrives last', async () => {
    const earlierChanges = await updateUser({ displayName: 'Earlier' });
    await updateUser({ displayName: 'Latest' });

    await backend.deliverChanges(earlierChanges);

    expect(await readDocument(backend, 'profiles/ada')).toMatchObject({ displayName: 'Latest' });
  });

  it('is deleted when an update event is delivered after the user’s deletion', async () => {
    const changes = await updateUser({ displayName: 'Ada L' });
    await backend.firestore.doc('users/ada').delete();

    await backend.deliverChanges(changes);

    expect(await readDocument(backend, 'profiles/ada')).toBeUndefined();
  });
});

describe('nextReminderAt', () => {
  it.each([
    [{ reminderTime: '21:30' }, '2027-03-05T20:30:00.000Z'],
    [{ reminderTime: '08:00' }, '2027-03-06T07:00:00.000Z'],
    [{ timeZone: 'America/New_York' }, '2027-03-06T01:00:00.000Z'],
    [{ reminderTime: null }, undefined],
    [{ timeZone: 'Mars/Olympus' }, undefined],
  ])('is recomputed after the update %j', async (fields, expectedTime) => {
    await updateUser(fields);

    expect(await readNextReminderTime()).toBe(expectedTime);
  });

  it('keeps a reminder that is due but not sent yet', async () => {
    backend.clock.setTime('2027-03-05T19:00:30Z');

    await updateUser({ displayName: 'Ada L' });

    expect(await readNextReminderTime()).toBe('2027-03-05T19:00:00.000Z');
  });
});

describe('joinDate of an account without one', () => {
  it('is stored for the previous zone when timeZone changes', async () => {
    await updateUser({ timeZone: 'Pacific/Auckland' });

    expect(await readDocument(backend, 'users/ada')).toMatchObject({ joinDate: '2027-03-05' });
  });

  it('is kept by a second change', async () => {
    await updateUser({ timeZone: 'Pacific/Auckland' });

    await updateUser({ timeZone: 'Pacific/Kiritimati' });

    expect(await readDocument(backend, 'users/ada')).toMatchObject({ joinDate: '2027-03-05' });
  });
});

describe('avatar photo', () => {
  async function setAvatarPhoto(key: string): Promise<void> {
    await createMedia(backend, key);
    await updateUser({ avatarKind: 'photo', avatarValue: key });
  }

  beforeEach(() => setAvatarPhoto('avatars/ada/first.jpg'));

  it('is removed when another replaces it', async () => {
    await setAvatarPhoto('avatars/ada/second.jpg');

    expect(await listMediaKeys(backend)).toEqual(['avatars/ada/second.jpg']);
  });

  it('is kept when another field changes', async () => {
    await updateUser({ displayName: 'Ada L' });

    expect(await listMediaKeys(backend)).toEqual(['avatars/ada/first.jpg']);
  });
});
