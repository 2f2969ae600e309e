import { DAY_MS, type Moment } from '@fernday/domain';

import { startSession } from '@/lib/session/testing/startSession';
import { createTestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE } from '@/testing/momentFactory';

import { listSignOutWarnings } from './signOutWarnings';

const PLACE = { lat: 52.52, lon: 13.4, label: '52.52, 13.40' };

async function startOffline(savedMoment?: Partial<Moment>) {
  const services = createTestServices();
  if (savedMoment) {
    services.server.seedMoment(savedMoment);
  }
  const phone = await startSession(services);
  services.network.setOnline(false);
  const { journal } = phone.getSession();
  const listWarnings = () => listSignOutWarnings(journal.store.getState().pendingDays);
  return { ...phone, journal, listWarnings };
}

it.each([
  ['friends', 'private', 'friends'],
  ['globe', 'private', 'globe'],
  ['globe', 'friends', 'globe'],
  ['private', 'friends', 'visibility'],
] as const)(
  'warns of a change from %s to %s as "%s"',
  async (savedVisibility, visibility, kind) => {
    const { journal, listWarnings } = await startOffline({
      visibility: savedVisibility,
      place: PLACE,
    });

    await journal.updateDetails(TEST_DATE, { visibility });

    expect(listWarnings()).toEqual([{ kind, localDates: [TEST_DATE] }]);
  },
);

it('names the audience of a moment whose deletion is unsent', async () => {
  const { journal, listWarnings } = await startOffline({ visibility: 'friends' });

  await journal.deleteMoment(TEST_DATE);

  expect(listWarnings()).toMatchObject([{ kind: 'friends' }, { kind: 'deletion' }]);
});

it('warns of an unsent edit', async () => {
  const { journal, listWarnings } = await startOffline({});

  await journal.updateDetails(TEST_DATE, { mood: 'calm' });

  expect(listWarnings()).toMatchObject([{ kind: 'edit' }]);
});

it('groups the new moments of several dates', async () => {
  const { listWarnings, saveCapture, services } = await startOffline();
  await saveCapture('beach');
  services.clock.advanceTime(DAY_MS);
  await saveCapture('dunes');

  expect(listWarnings()).toEqual([{ kind: 'new-moment', localDates: [TEST_DATE, '2027-03-06'] }]);
});

it('promises no upload after the upload deadline', async () => {
  const { listWarnings, saveCapture, services } = await startOffline();
  await saveCapture('beach');

  services.clock.advanceTime(3 * DAY_MS);
  await flushPromises();

  expect(listWarnings()).toMatchObject([{ kind: 'local-only' }]);
});
