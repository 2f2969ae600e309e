import { AppError, type Moment } from '@fernday/domain';
import { errorMessages } from '@fernday/strings';
import { fireEvent, screen } from '@testing-library/react-native';

import { openCalendar } from '@/screens/history/testing/openCalendar';
import { createTestServices } from '@/testing/createTestServices';
import { neverSettle } from '@/testing/neverSettle';
import { pressButton, pressControl, runAndSettle } from '@/testing/renderApp';

const SHARED_PHOTO: Partial<Moment> = { localDate: '2027-03-01', visibility: 'friends' };
const PRIVATE_VIDEO: Partial<Moment> = { localDate: '2027-03-02', mediaType: 'video' };
/** Neither Today nor the calendar shows it, so the recap is the first to request its files. */
const UNCACHED_PHOTO: Partial<Moment> = { localDate: '2026-06-09' };
const PRIVATE_SWITCH_LABEL = 'Include “Only me” days';

async function openRecap(moments: Partial<Moment>[], services = createTestServices()) {
  await openCalendar(moments, services);
  await pressButton('Poster');
  return services;
}

async function showPreviousYear() {
  await pressControl('radio', 'Year');
  await pressButton('Previous year');
}

function loadImages(images = screen.getAllByTestId('poster-image')): Promise<void> {
  return runAndSettle(() => images.forEach(image => fireEvent(image, 'load')));
}

function expectPoster(description: string): void {
  expect(screen.getByRole('img', { name: `Poster for ${description}` })).toBeOnTheScreen();
}

describe('choosing days', () => {
  it('counts the private days beside the share button', async () => {
    await openRecap([SHARED_PHOTO, PRIVATE_VIDEO]);

    expect(screen.getByText('2 shown, 1 of them “Only me”')).toBeOnTheScreen();
  });

  it.each(['Done', 'Back'])('excludes an unchecked day after %s', async buttonName => {
    await openRecap([SHARED_PHOTO, PRIVATE_VIDEO]);
    await pressButton(/^Choose days/);

    await pressControl('checkbox', '2 Mar, Only me');
    await pressButton(buttonName);

    expectPoster('March 2027, 1 moment');
  });

  it('disables sharing when every moment is excluded', async () => {
    await openRecap([PRIVATE_VIDEO]);
    await pressButton(/^Choose days/);

    await pressControl('switch', PRIVATE_SWITCH_LABEL);
    await pressButton('Done');

    expect(screen.getByText('Every day is left out')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share poster' })).toBeDisabled();
  });
});

describe('content', () => {
  it('shows moods only after the switch is turned on', async () => {
    await openRecap([{ ...SHARED_PHOTO, mood: 'sad' }]);
    expect(screen.queryByTestId('poster-mood')).toBeNull();

    await pressControl('switch', 'Show moods');

    expect(screen.getAllByTestId('poster-mood')).toHaveLength(2);
  });

  it('prints no note and no place', async () => {
    await openRecap([
      { ...SHARED_PHOTO, note: 'At home', place: { lat: 51.5, lon: -0.1, label: 'Home' } },
    ]);

    expect(screen.getByRole('img', { name: /^Poster for/ })).toHaveTextContent(
      ['March', '2027', '1 moment', 'Fernday'].join(''),
    );
  });

  it('excludes a date in hiddenDates', async () => {
    const services = createTestServices({ user: { hiddenDates: ['2027-03-02'] } });

    await openRecap([SHARED_PHOTO, PRIVATE_VIDEO], services);

    expectPoster('March 2027, 1 moment');
  });

  it('says that moments may be missing during a restore', async () => {
    const services = createTestServices();
    const { listMoments } = services.repositories.moments;
    jest
      .spyOn(services.repositories.moments, 'listMoments')
      .mockImplementationOnce((ownerId, beforeDate) => listMoments(ownerId, beforeDate, 1))
      .mockImplementation(neverSettle);

    await openRecap([SHARED_PHOTO, PRIVATE_VIDEO], services);

    expect(screen.getByText('Still restoring your moments')).toBeOnTheScreen();
  });

  it('steps back as far as the first year', async () => {
    await openRecap([{ localDate: '2026-06-09' }, SHARED_PHOTO]);

    await showPreviousYear();

    expectPoster('2026, 1 moment');
    expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
  });

  it.each([
    { firstWeekday: 0, expectedWeek: '1–7 Aug 2027' },
    { firstWeekday: 1, expectedWeek: '26 Jul – 1 Aug 2027' },
  ])(
    'puts 1 August in $expectedWeek for first weekday $firstWeekday',
    async ({ firstWeekday, expectedWeek }) => {
      const services = createTestServices();
      services.clock.setTime('2027-08-01T12:00:00Z');
      services.locale.getFirstWeekday.mockReturnValue(firstWeekday);
      await openRecap([{ localDate: '2027-08-01' }], services);

      await pressControl('radio', 'Week');

      expectPoster(`${expectedWeek}, 1 moment`);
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

      await openRecap([{ localDate: '2027-01-17', timeZone: captureZone }], services);
      await pressButton(/^Choose days/);

      expect(screen.getByText('17 Jan')).toBeOnTheScreen();
    },
  );
});

describe('images', () => {
  it('shows progress, and no share button, until every image is drawn', async () => {
    await openRecap([SHARED_PHOTO, PRIVATE_VIDEO]);

    await loadImages(screen.getAllByTestId('poster-image').slice(1));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
    expect(screen.queryByRole('button', { name: 'Share poster' })).toBeNull();
  });

  it('keeps the drawn images when the style changes', async () => {
    await openRecap([SHARED_PHOTO]);
    await loadImages();

    await pressControl('radio', 'Night');

    expect(screen.getByRole('button', { name: 'Share poster' })).toBeEnabled();
  });

  async function openUncachedMonthOffline() {
    const services = await openRecap([UNCACHED_PHOTO, SHARED_PHOTO]);
    await runAndSettle(() => services.network.setOnline(false));
    await showPreviousYear();
    return services;
  }

  it('reports an image that is unavailable offline, and still allows sharing', async () => {
    await openUncachedMonthOffline();

    expect(screen.getByText('1 picture didn’t load')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share poster' })).toBeEnabled();
  });

  it('fetches a missing image on "Try again"', async () => {
    const { repositories } = await openRecap([UNCACHED_PHOTO, SHARED_PHOTO]);
    const getUrl = jest
      .spyOn(repositories.media, 'getUrl')
      .mockRejectedValue(new AppError('unreachable', 'The server did not respond'));
    await showPreviousYear();
    getUrl.mockRestore();

    await pressButton('Try again');

    expect(screen.getByTestId('poster-image')).toBeOnTheScreen();
  });

  it('fetches a missing image after a reconnect', async () => {
    const { network } = await openUncachedMonthOffline();

    await runAndSettle(() => network.setOnline(true));

    expect(screen.getByTestId('poster-image')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('passes a capture 1,080 pixels wide to the share sheet', async () => {
    const { shareSheet, viewCapture } = await openRecap([SHARED_PHOTO]);
    viewCapture.captureView.mockResolvedValue('/cache/poster.png');
    await loadImages();

    await pressButton('Share poster');

    expect(viewCapture.captureView).toHaveBeenCalledWith(expect.anything(), {
      widthPx: 1080,
      heightPx: 1350,
    });
    expect(shareSheet.shareFile).toHaveBeenCalledWith({
      path: '/cache/poster.png',
      fileName: 'fernday-month-2027-03-01.png',
      contentType: 'image/png',
    });
  });

  it('shows the error message when the view capture fails', async () => {
    const { viewCapture } = await openRecap([SHARED_PHOTO]);
    viewCapture.captureView.mockRejectedValue(new AppError('storage-full', 'The disk is full'));
    await loadImages();

    await pressButton('Share poster');

    expect(screen.getByText(errorMessages['storage-full'])).toBeOnTheScreen();
  });
});
