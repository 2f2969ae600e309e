import { FRIENDS_LINK, TODAY_LINK } from '@fernday/domain';

import { createTestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';

import { createPendingLink } from './pendingLink';

async function restartWithStoredUrl(url: string) {
  const services = createTestServices();
  const stopListening = createPendingLink(services).start();
  services.links.openUrl(url);
  await flushPromises();
  stopListening();

  const pendingLink = createPendingLink(services);
  pendingLink.start();
  return { services, pendingLink };
}

it('restores the URL after a restart', async () => {
  const { pendingLink } = await restartWithStoredUrl(FRIENDS_LINK);
  await flushPromises();

  expect(pendingLink.store.getState().url).toBe(FRIENDS_LINK);
});

it('prefers a URL that arrives while the stored one is being read', async () => {
  const { pendingLink, services } = await restartWithStoredUrl(FRIENDS_LINK);

  services.links.openUrl(TODAY_LINK);
  await flushPromises();

  expect(pendingLink.store.getState().url).toBe(TODAY_LINK);
});
