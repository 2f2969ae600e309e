import { SECOND_MS } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { pressButton, pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () =>
  Object.create(jest.requireActual('react-native-reanimated'), {
    useReducedMotion: { value: () => true },
  }),
);

it.each([
  [3 * SECOND_MS - 1, '1 of 2'],
  [3 * SECOND_MS, '2 of 2'],
])('with reduced motion, is after %i ms at photo %s', async (elapsedMs, expectedText) => {
  const services = createTestServices();
  services.server.seedMoment({ localDate: '2027-03-01' });
  services.server.seedMoment({ localDate: '2027-03-02' });
  await renderApp(services);
  await pressControl('tab', 'Calendar');
  await pressButton('Play');

  await runAndSettle(() => services.clock.advanceTime(elapsedMs));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expectedText });
});
