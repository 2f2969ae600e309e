import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { renderApp } from '@/testing/renderApp';

const MOMENT_DATES = [
  '2025-12-31',
  '2026-01-10',
  '2026-01-11',
  '2026-03-10',
  '2026-05-10',
  '2026-07-10',
  '2026-09-10',
  '2027-01-02',
];

async function renderEarlyJanuary(hiddenDates: string[]) {
  const services = createTestServices({ user: { hiddenDates } });
  services.clock.setTime('2027-01-10T12:00:00Z');
  MOMENT_DATES.forEach(localDate => services.server.seedMoment({ localDate }));
  await renderApp(services);
}

it('counts the moments of every month of last year', async () => {
  await renderEarlyJanuary([]);

  expect(screen.getByRole('button', { name: 'Last year, 6 moments' })).toBeOnTheScreen();
});

it('does not count hidden days', async () => {
  await renderEarlyJanuary(['2026-01-10', '2026-09-10']);

  expect(screen.getByRole('button', { name: 'Last year, 4 moments' })).toBeOnTheScreen();
});

it('shows no card for a period whose days are all hidden', async () => {
  await renderEarlyJanuary(MOMENT_DATES);

  expect(screen.queryByRole('button', { name: /^Last year/ })).toBeNull();
});
