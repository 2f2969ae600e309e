import { DAY_MS, MINUTE_MS } from '@fernday/domain';
import { screen, within } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { pressButton, pressControl, renderApp, runAndSettle, swipePage } from '@/testing/renderApp';

import { openCalendar } from './testing/openCalendar';

function expectMonthTitle(title: string): void {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

describe('days', () => {
  it('labels filled and empty days for a screen reader', async () => {
    await openCalendar([{ localDate: '2027-03-02' }, { localDate: '2027-03-05', mood: 'calm' }]);

    expect(screen.getByRole('button', { name: 'Friday 5 March, photo, calm' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Thursday 4 March, no moment')).toBeOnTheScreen();
  });

  it('neither misses nor counts the days before the earliest moment', async () => {
    await openCalendar([{ localDate: '2027-03-03' }]);

    expect(screen.getByLabelText('Tuesday 2 March')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 of 3 days')).toBeOnTheScreen();
  });

  it('opens the moment of a filled day', async () => {
    await openCalendar([{ localDate: '2027-03-02', note: 'First crocus' }]);

    await pressButton('Tuesday 2 March, photo');

    expect(screen.getByText('First crocus')).toBeOnTheScreen();
  });

  it('navigates to the Today tab from today’s empty cell', async () => {
    await openCalendar([{ localDate: '2027-03-02' }]);

    await pressButton('Friday 5 March, no moment');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('shows the entry and mood counts', async () => {
    await openCalendar([
      { localDate: '2027-03-01', mood: 'calm' },
      { localDate: '2027-03-02', mood: 'calm' },
      { localDate: '2027-03-03' },
    ]);

    expect(screen.getByLabelText('3 of 5 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Calm, 2 days')).toBeOnTheScreen();
  });

  it.each([
    { offlineDayCount: 2, status: 'waiting for network' },
    { offlineDayCount: 4, status: 'only on this phone' },
  ])(
    'marks a capture as $status after $offlineDayCount days offline',
    async ({ offlineDayCount, status }) => {
      const { clock, network } = await renderApp();
      await runAndSettle(() => network.setOnline(false));
      await pressButton('Shutter');

      await runAndSettle(() => clock.advanceTime(offlineDayCount * DAY_MS));
      await pressControl('tab', 'Calendar');

      expect(screen.getByLabelText(`Friday 5 March, photo, ${status}`)).toBeOnTheScreen();
    },
  );

  it.each([
    { captureZone: 'Pacific/Pago_Pago', phoneZone: 'Pacific/Kiritimati' },
    { captureZone: 'Pacific/Kiritimati', phoneZone: 'Pacific/Pago_Pago' },
  ])(
    'keeps 17 January from $captureZone on its date in $phoneZone',
    async ({ captureZone, phoneZone }) => {
      const services = createTestServices();
      services.clock.setTime('2027-01-20T12:00:00Z');
      services.clock.setTimeZone(phoneZone);

      await openCalendar([{ localDate: '2027-01-17', timeZone: captureZone }], services);

      expect(screen.getByLabelText('Sunday 17 January, photo')).toHaveTextContent('17');
    },
  );

  it.each([
    { firstWeekday: 0, dayCounts: [7, 7, 7, 7, 3] },
    { firstWeekday: 1, dayCounts: [1, 7, 7, 7, 7, 2] },
  ])(
    'lays out August 2027 as $dayCounts for first weekday $firstWeekday',
    async ({ firstWeekday, dayCounts }) => {
      const services = createTestServices();
      services.clock.setTime('2027-08-10T12:00:00Z');
      services.locale.getFirstWeekday.mockReturnValue(firstWeekday);

      await openCalendar([{ localDate: '2027-08-01' }], services);

      const rows = screen.getAllByTestId('month-row');
      expect(rows.map(row => within(row).getAllByLabelText(/August/).length)).toEqual(dayCounts);
    },
  );
});

describe('changing month', () => {
  it('disables "Next month" in the current month', async () => {
    await openCalendar([{ localDate: '2027-02-10' }]);

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('steps back no further than the month of the first moment', async () => {
    await openCalendar([{ localDate: '2027-02-10' }]);

    await pressButton('Previous month');

    expect(screen.getByLabelText('Wednesday 10 February, photo')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  it.each([
    { translationX: 300, expectedTitle: 'February 2027' },
    { translationX: 40, expectedTitle: 'March 2027' },
    { translationX: -300, expectedTitle: 'March 2027' },
  ])(
    'shows $expectedTitle after a swipe of $translationX points',
    async ({ translationX, expectedTitle }) => {
      await openCalendar([{ localDate: '2027-01-10' }]);

      await swipePage(translationX);

      expectMonthTitle(expectedTitle);
    },
  );

  it('jumps to a month of another year', async () => {
    await openCalendar([{ localDate: '2026-06-09' }]);

    await pressButton('March 2027');
    await pressButton('Previous year');
    await pressButton('June 2026, 1 moment');

    expect(screen.getByLabelText('Tuesday 9 June 2026, photo')).toBeOnTheScreen();
  });

  it('moves to the new month at midnight', async () => {
    const services = createTestServices();
    services.clock.setTime('2027-03-31T23:59:00+02:00');
    await openCalendar([{ localDate: '2027-03-01' }], services);

    await runAndSettle(() => services.clock.advanceTime(MINUTE_MS));

    expectMonthTitle('April 2027');
  });

  it('downloads no thumbnail of a month that is not shown', async () => {
    const services = createTestServices();
    // Earlier in the month, Today shows thumbnails of February.
    services.clock.setTime('2027-03-20T12:00:00Z');
    const getUrl = jest.spyOn(services.repositories.media, 'getUrl');

    await openCalendar([{ localDate: '2027-02-28' }, { localDate: '2027-03-01' }], services);

    expect(getUrl.mock.calls.map(([key]) => key)).toEqual([expect.stringContaining('2027-03-01')]);
  });
});
