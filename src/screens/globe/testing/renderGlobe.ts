import type { GlobePost } from '@fernday/domain';

import { createTestServices } from '@/testing/createTestServices';
import { pressControl, renderApp } from '@/testing/renderApp';

/** Publishes one post for each item of `postOverrides` and opens the Globe tab. */
export async function renderGlobe(
  postOverrides: Partial<GlobePost>[],
  testServices = createTestServices(),
) {
  const { globe } = testServices.repositories;
  const posts = postOverrides.map(overrides => globe.seedPost(overrides));
  const services = await renderApp(testServices);
  await pressControl('tab', 'Globe');
  return { ...services, globe, posts };
}
