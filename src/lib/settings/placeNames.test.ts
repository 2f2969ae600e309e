import { MINUTE_MS } from '@fernday/domain';

import { startSession } from '@/lib/session/testing/startSession';
import { buildUser } from '@/testing/fakeUserRepository';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_USER_ID } from '@/testing/momentFactory';

import { applyUserChange, getChoiceTime } from './userChanges';

const PLACE_KEY = '5252_1340';
const NAME_HOME = { kind: 'place-name', placeKey: PLACE_KEY, name: 'Home' } as const;

describe('applyUserChange', () => {
  it.each([
    ['Home', 'Flat', { [PLACE_KEY]: 'Flat' }],
    ['Home', null, {}],
    [null, 'Flat', { [PLACE_KEY]: 'Flat' }],
  ])(
    'with the choices %j and then %j gives %j in either order of arrival',
    (earlierName, laterName, expectedNames) => {
      const changes = [
        { ...NAME_HOME, name: earlierName, chosenAt: 100 },
        { ...NAME_HOME, name: laterName, chosenAt: 200 },
      ];

      expect(changes.reduce(applyUserChange, buildUser()).placeNames).toEqual(expectedNames);
      expect(changes.reduceRight(applyUserChange, buildUser()).placeNames).toEqual(expectedNames);
    },
  );

  it('keeps the names of other places', () => {
    const user = buildUser({ placeNames: { '0_0': 'Boat' } });

    expect(applyUserChange(user, { ...NAME_HOME, chosenAt: 1 }).placeNames).toEqual({
      '0_0': 'Boat',
      [PLACE_KEY]: 'Home',
    });
  });
});

it('dates a name after a choice from a clock that runs ahead', () => {
  const user = buildUser({ placeNamesChosenAt: { [PLACE_KEY]: 900 } });

  expect(getChoiceTime(user, NAME_HOME, new Date(500))).toBe(901);
});

describe('a name chosen offline', () => {
  async function nameOfflineAndRestart() {
    const { getSession, services, stop } = await startSession();
    services.network.setOnline(false);
    await getSession().updateUser(NAME_HOME);
    await stop();
    return startSession(services);
  }

  it('is sent after a restart and a reconnect', async () => {
    const { services } = await nameOfflineAndRestart();

    services.network.setOnline(true);
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID).placeNames).toEqual({
      [PLACE_KEY]: 'Home',
    });
  });

  it('is replaced by a later name from another phone', async () => {
    const { getSession, services } = await nameOfflineAndRestart();
    services.updateUser(() => ({
      placeNames: { [PLACE_KEY]: 'Flat' },
      placeNamesChosenAt: { [PLACE_KEY]: services.clock.now().getTime() + MINUTE_MS },
    }));

    services.network.setOnline(true);
    await flushPromises();

    expect(getSession().userStore.getState().placeNames).toEqual({ [PLACE_KEY]: 'Flat' });
  });
});

it('keeps a saved name after an offline restart', async () => {
  const { getSession, services, stop } = await startSession();
  await getSession().updateUser(NAME_HOME);
  await flushPromises();
  await stop();
  services.network.setOnline(false);

  const restartedPhone = await startSession(services);

  expect(restartedPhone.getSession().userStore.getState().placeNames).toEqual({
    [PLACE_KEY]: 'Home',
  });
});
