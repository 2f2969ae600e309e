import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { limit, serverTimestamp } from 'firebase/firestore/lite';

import { readRules } from '../src/testing/readRules';
import {
  loadVersion1,
  readVersion1Documents,
  VERSION_1,
} from '../src/testing/releasedFormats/loadVersion1';
import { createRulesClient } from '../src/testing/rulesClient';
import { setUpTestBackend } from '../src/testing/testBackend';
import { withUpdateTime } from './testing/momentData';

const backend = setUpTestBackend();

const { ownerId, friendId } = VERSION_1;
const owner = createRulesClient(backend.projectId, { sub: ownerId });
const friend = createRulesClient(backend.projectId, { sub: friendId });

const PRIVATE_MOMENT_PATH = `moments/${ownerId}_2027-01-07`;
const TAGGED_MOMENT_PATH = `moments/${ownerId}_2027-01-08`;
const GLOBE_DRAFT_PATH = `moments/${ownerId}_2027-01-09`;
const MOMENT_PATHS = [PRIVATE_MOMENT_PATH, TAGGED_MOMENT_PATH, GLOBE_DRAFT_PATH];

const documents = readVersion1Documents();

/** Returns the path of the first document in `collectionName` whose `userId` is `ownerId`. */
function findOwnedPath(collectionName: string): string {
  return Object.keys(documents).find(
    path => path.startsWith(`${collectionName}/`) && documents[path]?.userId === ownerId,
  )!;
}

beforeAll(() => backend.loadRules(readRules()));
beforeEach(() => loadVersion1(backend));

describe('the owner of version 1 data', () => {
  it('can read a document of each collection that names the owner', async () => {
    const paths = [
      ...MOMENT_PATHS,
      ...['activity', 'deviceTokens', 'exportJobs', 'pushMessages'].map(findOwnedPath),
      `friendships/${friendId}_${ownerId}`,
      `profiles/${ownerId}`,
      `reports/${ownerId}_person_eli`,
      `tags/${ownerId}_2027-01-08_${friendId}`,
      `users/${ownerId}`,
    ];

    const snapshots = await Promise.all(paths.map(owner.get));

    expect(snapshots.filter(snapshot => snapshot.exists())).toHaveLength(paths.length);
  });

  it('can change a setting', () =>
    assertSucceeds(owner.update(`users/${ownerId}`, { reminderTime: '08:00' })));

  it('can mark an activity item as read', () =>
    assertSucceeds(owner.update(findOwnedPath('activity'), { readAt: serverTimestamp() })));

  it.each(MOMENT_PATHS)('can make %s private', path =>
    assertSucceeds(owner.update(path, withUpdateTime({ visibility: 'private' }))),
  );

  it('can edit a draft before its sealAt', async () => {
    // The rules compare `sealAt` with the real time, not with `backend.clock`.
    await backend.firestore.doc(GLOBE_DRAFT_PATH).update({ sealAt: new Date('2100-01-01') });

    await assertSucceeds(owner.update(GLOBE_DRAFT_PATH, withUpdateTime({ note: 'Edited' })));
  });

  it('cannot edit a sealed moment', () =>
    assertFails(owner.update(TAGGED_MOMENT_PATH, withUpdateTime({ note: 'Edited' }))));
});

describe('a friend in version 1 data', () => {
  it.each([TAGGED_MOMENT_PATH, GLOBE_DRAFT_PATH])('can read %s', path =>
    assertSucceeds(friend.get(path)),
  );

  it('can list the globe post', async () => {
    expect((await friend.list('globePosts', limit(300))).size).toBe(1);
  });

  it('cannot read a private moment', () => assertFails(friend.get(PRIVATE_MOMENT_PATH)));

  it('cannot change the visibility of a shared moment', () =>
    assertFails(friend.update(TAGGED_MOMENT_PATH, withUpdateTime({ visibility: 'private' }))));
});
