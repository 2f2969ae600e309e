import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore/lite';

import { setUpRulesTest } from './testing/rulesTest';

const { server, ada, ben, eve, signedOut } = setUpRulesTest();

/** Has every field by which a rule identifies the parties of a document. */
const DOCUMENT = {
  userId: 'ada',
  reporterId: 'ada',
  userIds: ['ada', 'ben'],
  taggedById: 'ada',
  taggedUserId: 'ben',
};

const OWNER_COLLECTIONS = ['activity', 'exportJobs', 'imports', 'pushMessages', 'reports'];
const TWO_PARTY_COLLECTIONS = ['friendships', 'tags'];
const SHARED_COLLECTIONS = ['globePosts', 'globeStats', 'profiles'];
const SERVER_ONLY_COLLECTIONS = [
  'deletionJobs',
  'globePostOwners',
  'handles',
  'importSweeps',
  'invites',
  'mediaSweeps',
  'notificationLogs',
  'rateLimits',
  'signInCodes',
  'signInEmails',
  'emailChanges',
];

describe.each(OWNER_COLLECTIONS)('reading %s', name => {
  const path = `${name}/ada`;
  beforeEach(() => server.set(path, DOCUMENT));

  it('is allowed for the owner', () => assertSucceeds(ada.get(path)));

  it('is denied for a friend', () => assertFails(ben.get(path)));

  it('is denied when signed out', () => assertFails(signedOut.get(path)));
});

describe.each(TWO_PARTY_COLLECTIONS)('reading %s', name => {
  const path = `${name}/ada_ben`;
  beforeEach(() => server.set(path, DOCUMENT));

  it('is allowed for the first party', () => assertSucceeds(ada.get(path)));

  it('is allowed for the second party', () => assertSucceeds(ben.get(path)));

  it('is denied for anyone else', () => assertFails(eve.get(path)));
});

describe.each([
  ['activity', where('userId', '==', 'ada')],
  ['friendships', where('userIds', 'array-contains', 'ada')],
  ['pushMessages', where('userId', '==', 'ada')],
  ['reports', where('reporterId', '==', 'ada')],
  ['tags', where('taggedUserId', '==', 'ada')],
])("querying one user's %s", (name, filter) => {
  it('is allowed for that user', () => assertSucceeds(ada.list(name, filter)));

  it('is denied for another user', () => assertFails(ben.list(name, filter)));
});

it.each(SERVER_ONLY_COLLECTIONS)('denies reading %s, even to the user in userId', async name => {
  await server.set(`${name}/ada`, DOCUMENT);

  await assertFails(ada.get(`${name}/ada`));
});

describe.each([
  ...OWNER_COLLECTIONS,
  ...TWO_PARTY_COLLECTIONS,
  ...SHARED_COLLECTIONS,
  ...SERVER_ONLY_COLLECTIONS,
])('writing %s', name => {
  const path = `${name}/ada`;

  it('denies a create', () => assertFails(ada.set(path, DOCUMENT)));

  it('denies an update', async () => {
    await server.set(path, DOCUMENT);

    await assertFails(ada.update(path, { status: 'accepted' }));
  });

  it('denies a delete', async () => {
    await server.set(path, DOCUMENT);

    await assertFails(ada.delete(path));
  });
});
