import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore/lite';

import { setUpRulesTest } from './testing/rulesTest';

const { server, ada, ben } = setUpRulesTest();
const path = 'deviceTokens/ada_phone';
const device = { userId: 'ada', token: 'ada_phone', platform: 'ios', updatedAt: serverTimestamp() };

describe('registration', () => {
  it('is allowed for the owner', () => assertSucceeds(ada.set(path, device)));

  it('is denied for another user', () => assertFails(ben.set(path, device)));

  it("denies claiming another user's device", () =>
    assertFails(ben.set(path, { ...device, userId: 'ben' })));

  it('is denied for a deleted account whose token is still valid', async () => {
    await server.delete('users/ada');

    await assertFails(ada.set(path, device));
  });

  it.each([{ token: 'ben_phone' }, { platform: 1 }, { updatedAt: new Date(0) }, { role: 'admin' }])(
    'denies %j',
    fields => assertFails(ada.set(path, { ...device, ...fields })),
  );
});

describe('a registered device', () => {
  beforeEach(() => server.set(path, device));

  it('can be registered again', () => assertSucceeds(ada.set(path, device)));

  it('is readable by its owner', () => assertSucceeds(ada.get(path)));

  it('is not readable by another user', () => assertFails(ben.get(path)));

  it('can be deleted by its owner', () => assertSucceeds(ada.delete(path)));

  it('cannot be deleted by another user', () => assertFails(ben.delete(path)));
});
