import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { TEST_USER_ID } from '@/testing/momentFactory';
import { pressButton, pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

export async function renderSettings(testServices?: TestServices): Promise<TestServices> {
  const services = await renderApp(testServices);
  await pressButton('Settings');
  return services;
}

/** Opens Settings offline, with a change to today's moment in the queue. */
export async function renderSettingsWithPendingChange(): Promise<TestServices> {
  const services = createTestServices();
  services.server.seedMoment({});
  await renderApp(services);
  await runAndSettle(() => services.network.setOnline(false));
  await pressControl('radio', 'Friends');
  await pressButton('Settings');
  return services;
}

export function getServerUser({ repositories }: TestServices) {
  return repositories.users.getUser(TEST_USER_ID);
}

export async function listAccountKeys({ storage }: TestServices): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.includes(`/${TEST_USER_ID}/`));
}
