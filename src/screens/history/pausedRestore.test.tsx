import { AppError, getMomentId, getMomentLink } from '@fernday/domain';
import { historyStrings, playStrings } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { neverSettle } from '@/testing/neverSettle';
import {
  enterText,
  pressButton,
  pressControl,
  restartApp,
  runAndSettle,
} from '@/testing/renderApp';

import { openCalendar } from './testing/openCalendar';

const RESTORE_CURSOR = '2027-02-10';
const MOMENTS = [
  { localDate: '2027-03-01' },
  { localDate: RESTORE_CURSOR },
  { localDate: '2027-02-03', note: 'Low tide' },
];

/** Restores the moments from `RESTORE_CURSOR` onwards, and then loses the network. */
async function openPausedRestore() {
  const services = createTestServices();
  const { listMoments } = services.repositories.moments;
  jest
    .spyOn(services.repositories.moments, 'listMoments')
    .mockImplementationOnce((ownerId, beforeDate) => listMoments(ownerId, beforeDate, 2))
    .mockRejectedValueOnce(new AppError('unreachable', 'The connection was reset'));
  await openCalendar(MOMENTS, services);
  await runAndSettle(() => services.network.setOnline(false));
  return services;
}

describe('a month', () => {
  it('distinguishes an unknown day from a missed one', async () => {
    await openPausedRestore();

    await pressButton('Previous month');

    expect(screen.getByLabelText('Tuesday 9 February, not restored yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Thursday 11 February, no moment')).toBeOnTheScreen();
  });

  it('has no total until the restore resumes', async () => {
    const { network } = await openPausedRestore();
    await pressButton('Previous month');
    expect(screen.queryByText(/of \d+ days/)).toBeNull();

    await runAndSettle(() => network.setOnline(true));

    expect(screen.getByLabelText('2 of 26 days')).toBeOnTheScreen();
  });

  it('is unknown while its corrupt record waits to be downloaded again', async () => {
    const services = await openCalendar(MOMENTS);
    await runAndSettle(() => services.network.setOnline(false));
    await services.storage.setMany({ 'accounts/ada/cache/history/2027-03': '{' });

    await restartApp(services);
    await pressControl('tab', 'Calendar');

    expect(screen.getByLabelText('Monday 1 March, not restored yet')).toBeOnTheScreen();
  });
});

describe('a year', () => {
  it('draws the days before the cursor as unknown', async () => {
    await openPausedRestore();

    await pressControl('radio', 'Year');

    expect(screen.getAllByTestId('year-day-unknown')).toHaveLength(31 + 9);
  });

  it('has no total', async () => {
    await openPausedRestore();

    await pressControl('radio', 'Year');

    expect(screen.queryByText(/of \d+ days/)).toBeNull();
  });
});

it('counts only the restored months in the month picker', async () => {
  await openPausedRestore();

  await pressButton(/^March\s*2027$/);

  expect(screen.getByLabelText('March 2027, 1 moment')).toBeOnTheScreen();
  expect(screen.getByLabelText('February 2027, not fully restored yet')).toBeOnTheScreen();
});

it('says that Play has only a part of the month', async () => {
  const { network, repositories } = await openPausedRestore();
  jest.spyOn(repositories.moments, 'listMoments').mockImplementation(neverSettle);
  await runAndSettle(() => network.setOnline(true));
  await pressButton('Previous month');

  await pressButton('Play');

  expect(screen.getByText('1 of 1 so far')).toBeOnTheScreen();
  expect(screen.getByText(playStrings.unrestoredNotice)).toBeOnTheScreen();
});

it('ends the timeline with the unknown days', async () => {
  await openPausedRestore();

  await pressControl('radio', 'Timeline');

  expect(screen.getByText(historyStrings.timeline.unrestoredEnd)).toBeOnTheScreen();
});

it('says that search results are incomplete', async () => {
  await openPausedRestore();
  await pressButton('Search and filter');

  await enterText('Search your moments', 'tide');

  expect(screen.getByText('No matches so far')).toBeOnTheScreen();
  expect(screen.getByText(historyStrings.restoreNotice.search)).toBeOnTheScreen();
});

it('disables sharing for the recap of an incomplete period', async () => {
  await openPausedRestore();
  await pressButton('Poster');

  await pressButton('Previous month');

  expect(screen.getByText(historyStrings.restoreNotice.recap)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share poster' })).toBeDisabled();
});

it('says that the detail of an unknown day waits for a connection', async () => {
  const { links } = await openPausedRestore();

  await runAndSettle(() => links.openUrl(getMomentLink(getMomentId('ada', '2027-02-03'))));

  expect(screen.getByText(historyStrings.restorePausedBody)).toBeOnTheScreen();
});
