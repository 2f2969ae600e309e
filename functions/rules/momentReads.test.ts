import { MAX_FRIEND_COUNT } from '@fernday/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore/lite';

import { buildDraft } from './testing/momentData';
import { setUpRulesTest } from './testing/rulesTest';

const { server, ada, ben, eve, signedOut } = setUpRulesTest();
const { path, data } = buildDraft();
const ownerFilter = where('ownerId', '==', 'ada');

describe('a missing moment', () => {
  it('is readable by its owner', () => assertSucceeds(ada.get(path)));

  it('is denied to a friend, like a private moment', () => assertFails(ben.get(path)));
});

describe('a private moment', () => {
  beforeEach(() => server.set(path, data));

  it('is readable by its owner', () => assertSucceeds(ada.get(path)));

  it('can be queried by its owner', () => assertSucceeds(ada.list('moments', ownerFilter)));

  it('is not readable by a friend', () => assertFails(ben.get(path)));

  it('cannot be queried by a friend', () => assertFails(ben.list('moments', ownerFilter)));
});

describe.each(['friends', 'globe'])('a moment with %s visibility', visibility => {
  const visibilityFilter = where('visibility', '==', visibility);

  beforeEach(() => server.set(path, { ...data, visibility }));

  it('is readable by a friend', () => assertSucceeds(ben.get(path)));

  it('is not readable by a stranger', () => assertFails(eve.get(path)));

  it('is not readable when signed out', () => assertFails(signedOut.get(path)));

  it('can be queried by a friend', () =>
    assertSucceeds(ben.list('moments', ownerFilter, visibilityFilter)));

  it('cannot be queried by a stranger', () =>
    assertFails(eve.list('moments', ownerFilter, visibilityFilter)));

  it('cannot be queried by visibility alone', () =>
    assertFails(ben.list('moments', visibilityFilter)));
});

describe('a query over several owners', () => {
  const friendIds = Array.from({ length: MAX_FRIEND_COUNT }, (_, index) => `friend-${index}`);

  function listSharedMoments(ownerIds: string[]): Promise<unknown> {
    return ben.list(
      'moments',
      where('ownerId', 'in', ownerIds),
      where('visibility', '==', 'friends'),
    );
  }

  beforeEach(() => server.update('users/ben', { friendIds }));

  it('is allowed for 25 friends', () => assertSucceeds(listSharedMoments(friendIds)));

  it('is denied when one is a stranger', () =>
    assertFails(listSharedMoments([...friendIds, 'eve'])));
});
