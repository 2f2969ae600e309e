import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { flushPromises } from '@/testing/flushPromises';

import { createRecapChoicesStore, DEFAULT_RECAP_CHOICES, type RecapChoices } from './recapChoices';

const CHOICES: RecapChoices = {
  posterStyle: 'night',
  shape: 'story',
  showsMoods: true,
  daySelection: {
    includesPrivate: false,
    excludedDates: ['2027-03-02'],
    leadDates: { 'month-2027-03-01': '2027-03-04' },
  },
};

/** Stores `CHOICES` for "ada", and returns what a new store of `userId` reads. */
async function readAfterRestart(userId: string) {
  const services = createFakeJournalServices();
  const firstStore = createRecapChoicesStore(services, 'ada');
  await flushPromises();
  firstStore.setState(CHOICES);
  await flushPromises();
  const secondStore = createRecapChoicesStore(services, userId);
  await flushPromises();
  return secondStore.getState();
}

it('restores every choice after a restart', async () => {
  expect(await readAfterRestart('ada')).toEqual(CHOICES);
});

it('gives another account the defaults', async () => {
  expect(await readAfterRestart('ben')).toEqual(DEFAULT_RECAP_CHOICES);
});
