import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { renderApp, runAndSettle } from '@/testing/renderApp';

it('shows dates in the order of the phone’s region', async () => {
  const services = createTestServices();
  services.locale.getRegion.mockReturnValue('US');

  await renderApp(services);

  expect(screen.getByText('Friday, March 5')).toBeOnTheScreen();
});

it('applies a region that changed while the app was in the background', async () => {
  const { appState, locale } = await renderApp();
  await runAndSettle(() => appState.setActive(false));
  locale.getRegion.mockReturnValue('US');

  await runAndSettle(() => appState.setActive(true));

  expect(screen.getByText('Friday, March 5')).toBeOnTheScreen();
});
