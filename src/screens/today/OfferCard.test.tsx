import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { pressButton, renderApp, restartApp } from '@/testing/renderApp';
import { renderWithMoment } from '@/testing/renderMoment';

const NEW_PHONE = {
  permissions: { location: 'undetermined', notifications: 'undetermined' },
} as const;
const DISMISS_LABEL = 'Don’t suggest this again';

it('offers nothing but the import before the first moment', async () => {
  await renderApp(createTestServices(NEW_PHONE));

  await pressButton(DISMISS_LABEL);

  expect(screen.queryByRole('button', { name: DISMISS_LABEL })).toBeNull();
});

it('shows only the next offer after a dismissal and a restart', async () => {
  const services = await renderWithMoment({}, NEW_PHONE);

  await pressButton(DISMISS_LABEL);
  await restartApp(services);

  expect(screen.getByText('Remember where you were')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: DISMISS_LABEL })).toHaveLength(1);
});

it('asks for notifications only after the reminder’s time is confirmed', async () => {
  const { permissions } = await renderWithMoment({}, NEW_PHONE);
  await pressButton(/Get a daily reminder/);
  expect(permissions.requestPermission).not.toHaveBeenCalled();

  await pressButton('Remind me at 20:00');

  expect(permissions.requestPermission.mock.calls).toEqual([['notifications']]);
});

it('gives today’s moment a place when location is allowed', async () => {
  const { getServerMoment } = await renderWithMoment(
    {},
    { permissions: { location: 'undetermined' } },
  );

  await pressButton(/Remember where you were/);
  await pressButton('Continue');

  expect(getServerMoment()?.place).toMatchObject({ lat: 52.52 });
});

it('opens the screen that adds a friend', async () => {
  await renderWithMoment({}, { user: { createdAt: 0 } });

  await pressButton(/Add your first friend/);

  expect(screen.getByRole('heading', { name: 'Add a friend' })).toBeOnTheScreen();
});

it('lists the widget steps of the platform in Settings', async () => {
  await renderApp();

  await pressButton('Settings');
  await pressButton('Home screen widget');

  expect(screen.getByText(/Tap Edit, then Add Widget/)).toBeOnTheScreen();
});
