import { SECOND_MS } from '@fernday/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { limit, serverTimestamp, where } from 'firebase/firestore/lite';

import { setUpRulesTest } from './testing/rulesTest';

const { server, ben, createSession } = setUpRulesTest();

const REVOCATION_TIME = 1_700_000_000;
const EXEMPT_AUTH_TIME = REVOCATION_TIME - 100;
const FRIEND_IDS = Array.from({ length: 25 }, (_, index) => `friend${index}`);

const exemptSession = createSession('ada', EXEMPT_AUTH_TIME);
const revokedSession = createSession('ada', REVOCATION_TIME - 1);

const REQUESTS: Record<string, (client: typeof server) => Promise<unknown>> = {
  'a read of the user': client => client.get('users/ada'),
  'a change of a setting': client => client.update('users/ada', { reminderTime: '08:00' }),
  'a read of a profile': client => client.get('profiles/ben'),
  'a read of an own moment': client => client.get('moments/ada_2027-03-05'),
  'a list of own moments': client => client.list('moments', where('ownerId', '==', 'ada')),
  'a list of the moments of 25 friends': client =>
    client.list(
      'moments',
      where('ownerId', 'in', FRIEND_IDS),
      where('visibility', '==', 'friends'),
    ),
  'a list of friendships': client =>
    client.list('friendships', where('userIds', 'array-contains', 'ada')),
  'a list of globe posts': client => client.list('globePosts', limit(1)),
  'a list of push messages': client => client.list('pushMessages', where('userId', '==', 'ada')),
  'a write of a device token': client =>
    client.set('deviceTokens/ada_phone', {
      userId: 'ada',
      token: 'ada_phone',
      platform: 'ios',
      updatedAt: serverTimestamp(),
    }),
};

beforeEach(() =>
  server.update('users/ada', {
    friendIds: FRIEND_IDS,
    sessionsRevokedAt: new Date(REVOCATION_TIME * SECOND_MS),
    exemptAuthTime: EXEMPT_AUTH_TIME,
  }),
);

describe.each(Object.entries(REQUESTS))('%s', (_name, sendRequest) => {
  it('is allowed for the session that revoked the others', () =>
    assertSucceeds(sendRequest(exemptSession)));

  it('is denied for a revoked session', () => assertFails(sendRequest(revokedSession)));
});

it('allows a session that starts at sessionsRevokedAt', () =>
  assertSucceeds(createSession('ada', REVOCATION_TIME).get('users/ada')));

it('does not affect another user', () => assertSucceeds(ben.get('users/ben')));

it.each([{ sessionsRevokedAt: new Date(0) }, { exemptAuthTime: 1 }])(
  'denies the server-only field %j',
  fields => assertFails(exemptSession.update('users/ada', fields)),
);
