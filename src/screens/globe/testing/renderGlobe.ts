import { createPlace, type GlobePost } from '@fernday/domain';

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

/** Opens the Globe tab with one post, which is that of the user's moment of today. */
export async function renderGlobeWithOwnPost() {
  const services = createTestServices();
  const { globe } = services.repositories;
  const post = globe.seedPost();
  globe.setOwnPostId(post.id);
  services.server.seedMoment({
    visibility: 'globe',
    globeStatus: 'published',
    place: createPlace(post),
  });
  return renderGlobe([], services);
}
