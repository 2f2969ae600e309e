import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore/lite';

import { setUpRulesTest } from './testing/rulesTest';

const { server, ada, ben } = setUpRulesTest();
const path = 'activity/item';
const readAt = serverTimestamp();

beforeEach(() => server.set(path, { userId: 'ada', actorId: 'ben', kind: 'posted', readAt: null }));

it('lets the owner mark an item as read', () => assertSucceeds(ada.update(path, { readAt })));

it('denies the actor', () => assertFails(ben.update(path, { readAt })));

it('denies a client timestamp as readAt', () =>
  assertFails(ada.update(path, { readAt: new Date(0) })));

it('denies a change to another field', () =>
  assertFails(ada.update(path, { readAt, kind: 'tagged' })));
