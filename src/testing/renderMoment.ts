import { getMomentId, getMomentLink, type Moment } from '@fernday/domain';

import { createTestServices } from './createTestServices';
import { renderApp, runAndSettle } from './renderApp';

/** Renders the app with one moment on the server, by default the user's own for today. */
export async function renderWithMoment(
  overrides: Partial<Moment> = {},
  options?: Parameters<typeof createTestServices>[0],
) {
  const testServices = createTestServices(options);
  const moment = testServices.server.seedMoment(overrides);
  const services = await renderApp(testServices);
  return {
    ...services,
    moment,
    getServerMoment: () => services.server.getMoment(moment.ownerId, moment.localDate),
    setOnline: (isOnline: boolean) => runAndSettle(() => services.network.setOnline(isOnline)),
    advanceToSeal: () => runAndSettle(() => services.clock.setTime(moment.sealAt)),
  };
}

export async function renderMomentDetail(...args: Parameters<typeof renderWithMoment>) {
  const services = await renderWithMoment(...args);
  const momentId = getMomentId(services.moment.ownerId, services.moment.localDate);
  await runAndSettle(() => services.links.openUrl(getMomentLink(momentId)));
  return services;
}
