import type { Moment } from '@fernday/domain';

import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { pressControl, renderApp } from '@/testing/renderApp';

/** Stores `moments` on the server, starts the app and selects the Calendar tab. */
export async function openCalendar(
  moments: Partial<Moment>[],
  services: TestServices = createTestServices(),
): Promise<TestServices> {
  moments.forEach(moment => services.server.seedMoment(moment));
  await renderApp(services);
  await pressControl('tab', 'Calendar');
  return services;
}
