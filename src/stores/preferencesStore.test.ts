import { createFakeJournalServices } from '@/testing/fakeJournalServices';

import { loadPreferencesStore } from './preferencesStore';

it('uses the defaults when storage cannot be read, so that the app still renders', async () => {
  const services = createFakeJournalServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('SQLITE_IOERR'));

  const store = await loadPreferencesStore(services);

  expect(store.getState()).toEqual({ accent: 'green' });
});
