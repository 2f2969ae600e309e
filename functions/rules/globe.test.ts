import { HOUR_MS, MINUTE_MS } from '@fernday/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { limit } from 'firebase/firestore/lite';

import { setUpRulesTest } from './testing/rulesTest';

const { server, eve, signedOut } = setUpRulesTest();

describe('globePosts', () => {
  const path = 'globePosts/post';
  beforeEach(() => server.set(path, { expiresAt: new Date(Date.now() + HOUR_MS) }));

  it('lets a signed-in user read a post', () => assertSucceeds(eve.get(path)));

  it('denies a signed-out read', () => assertFails(signedOut.get(path)));

  it('denies reading an expired post', async () => {
    await server.update(path, { expiresAt: new Date(Date.now() - MINUTE_MS) });

    await assertFails(eve.get(path));
  });

  it('allows a query for 300 posts', () => assertSucceeds(eve.list('globePosts', limit(300))));

  it('denies a query for 301 posts', () => assertFails(eve.list('globePosts', limit(301))));

  it('denies a query without a limit', () => assertFails(eve.list('globePosts')));

  it('denies a signed-out query', () => assertFails(signedOut.list('globePosts', limit(300))));
});

describe('globeStats', () => {
  it('lets a signed-in user read', () => assertSucceeds(eve.get('globeStats/current')));

  it('denies a signed-out read', () => assertFails(signedOut.get('globeStats/current')));

  it('denies a write', () => assertFails(eve.set('globeStats/current', { postCount: 1 })));
});
