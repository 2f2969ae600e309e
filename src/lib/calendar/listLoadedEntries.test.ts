import { addLocalDays } from '@fernday/domain';

import { startPhone } from '@/lib/journal/testing/testPhone';
import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { TEST_DATE } from '@/testing/momentFactory';

import { listLoadedEntries } from './listLoadedEntries';
import { buildEntries } from './testing/buildEntry';

describe('listLoadedEntries', () => {
  it('skips a month that is not loaded', () => {
    const march = buildEntries(['2027-03-01']);

    expect(listLoadedEntries([undefined, march])).toEqual(march);
  });

  it('lists all 800 moments of three years, newest first, after a fresh install', async () => {
    const services = createFakeJournalServices();
    const dates = Array.from({ length: 800 }, (_, index) =>
      addLocalDays(TEST_DATE, -Math.floor((index * 3 * 365) / 800)),
    );
    dates.forEach(localDate => services.server.seedMoment({ localDate }));
    const { journal } = await startPhone(services);
    const monthKeys = journal.store.getState().summary.monthKeys.toReversed();
    await journal.loadMonths(monthKeys);

    const { months } = journal.store.getState();
    const entries = listLoadedEntries(monthKeys.map(monthKey => months[monthKey]));

    expect(entries.map(entry => entry.localDate)).toEqual(dates);
  });
});
