import type { Moment } from '@fernday/domain';

import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { pressControl, renderApp } from '@/testing/renderApp';

/**
 * Stores `moments` on the server, for an account as old as its first capture. Then starts the app
 * and selects the Calendar tab.
 */
export async function openCalendar(
  moments: Partial<Moment>[],
  services: TestServices = createTestServices(),
): Promise<TestServices> {
  const captureTimes = moments
    .map(moment => services.server.seedMoment(moment))
    .filter(moment => !moment.importedFrom)
    .map(moment => moment.capturedAt);
  services.updateUser(user => ({ createdAt: Math.min(user.createdAt, ...captureTimes) }));
  await renderApp(services);
  await pressControl('tab', 'Calendar');
  return services;
}
