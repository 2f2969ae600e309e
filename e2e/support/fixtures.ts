import type { Coordinates } from '@fernday/domain';
import { expect, test as baseTest } from '@playwright/test';

import { createSeedBackend, type SeedBackend } from '../../dev/seed/seedBackend';
import { PORT_OFFSET } from './baseConfig';
import { type ConsoleProblems, createConsoleProblems } from './consoleProblems';
import { reserveCoordinates } from './globe';
import type { Phone } from './phone';
import { createPhoneContext, launchApp, type PhoneOptions } from './phoneContext';

interface TestFixtures {
  /** Fails the test on any console warning or error that it has not allowed. */
  consoleProblems: ConsoleProblems;
  /** A position without posts that no concurrent test uses. All accounts share one globe. */
  globeCoordinates: Coordinates;
  /** Opens the app on a new phone. Call it again for a second phone. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = baseTest.extend<TestFixtures, { backend: SeedBackend }>({
  backend: [({}, provide) => provide(createSeedBackend(PORT_OFFSET)), { scope: 'worker' }],

  async consoleProblems({}, provide) {
    const consoleProblems = createConsoleProblems();
    await provide(consoleProblems);
    expect(consoleProblems.listUnexpectedMessages(), 'console warnings and errors').toEqual([]);
  },

  async globeCoordinates({ backend }, provide, { parallelIndex }) {
    await provide(await reserveCoordinates(backend, parallelIndex));
  },

  async openPhone({ browser, consoleProblems }, provide) {
    const phones: Phone[] = [];

    await provide(async (options = {}) => {
      const context = await createPhoneContext(browser, PORT_OFFSET, options);
      consoleProblems.watchContext(context);
      const phone = await launchApp(context, options.account);
      phones.push(phone);
      return phone;
    });

    // The app logs the work that closing interrupts.
    phones.forEach(({ page }) => page.context().removeAllListeners('console'));
    await Promise.all(phones.map(phone => phone.close()));
  },
});
