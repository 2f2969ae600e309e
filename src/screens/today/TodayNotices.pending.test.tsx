import { DAY_MS } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { neverSettle } from '@/testing/neverSettle';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
} from '@/testing/renderApp';
import { renderMomentDetail, renderWithMoment } from '@/testing/renderMoment';

import { deleteTodayMoment, retakePhoto, selectMood } from './testing/editActions';

const SHARED = { visibility: 'friends' } as const;

describe('a waiting edit', () => {
  it('asks to connect before midnight', async () => {
    const { setOnline } = await renderWithMoment();
    await setOnline(false);

    await selectMood('Calm');

    expect(screen.getByText('Connect before midnight to keep this change')).toBeOnTheScreen();
  });

  it('is reported as too late when midnight passes offline', async () => {
    const { advanceToSeal, setOnline } = await renderWithMoment();
    await setOnline(false);
    await selectMood('Calm');

    await advanceToSeal();

    expect(screen.getByText('Too late to change yesterday’s moment')).toBeOnTheScreen();
  });
});

describe('an offline deletion', () => {
  async function deleteOffline() {
    const services = await renderWithMoment(SHARED);
    await services.setOnline(false);
    await deleteTodayMoment();
    return services;
  }

  it('is shown as pending, with the current audience', async () => {
    await deleteOffline();

    expect(screen.getByText('Today’s moment isn’t deleted yet')).toBeOnTheScreen();
    expect(
      screen.getByText(/Friends can still see it until this phone connects/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Moment deleted')).toBeNull();
  });

  it('is confirmed when the server has it', async () => {
    const { setOnline } = await deleteOffline();

    await setOnline(true);

    expect(screen.getByText('Moment deleted')).toBeOnTheScreen();
  });

  it('is reported as too late, and the moment as private, after midnight', async () => {
    const { advanceToSeal, setOnline } = await deleteOffline();
    await advanceToSeal();

    await setOnline(true);

    expect(screen.getByText('Too late to delete yesterday’s moment')).toBeOnTheScreen();
    expect(screen.getByText(/The moment is now private/)).toBeOnTheScreen();
    expect(screen.queryByText('Moment deleted')).toBeNull();
  });

  it('is confirmed immediately for a moment that was never uploaded', async () => {
    const { network } = await renderApp();
    await runAndSettle(() => network.setOnline(false));
    await pressButton('Shutter');

    await deleteTodayMoment();

    expect(screen.getByText('Moment deleted')).toBeOnTheScreen();
  });
});

describe('an unconfirmed audience', () => {
  async function narrowOnSlowNetwork() {
    const services = await renderWithMoment(SHARED);
    jest.spyOn(services.repositories.moments, 'writeMoment').mockImplementation(neverSettle);
    await pressControl('radio', 'Only me');
    return services;
  }

  it('names who can still see a moment that was made private offline', async () => {
    const { setOnline } = await renderWithMoment(SHARED);
    await setOnline(false);

    await pressControl('radio', 'Only me');

    expect(screen.getAllByText('Friends can still see it until this phone connects.')).not.toEqual(
      [],
    );
    expect(screen.queryByText('Only you can see this moment.')).toBeNull();
  });

  it('does not claim that friends see a moment that was shared offline', async () => {
    const { setOnline } = await renderWithMoment();
    await setOnline(false);

    await pressControl('radio', 'Friends');

    expect(screen.getByText('Friends can’t see it yet.')).toBeOnTheScreen();
  });

  it('says that friends see the earlier version of a moment that was retaken offline', async () => {
    const { setOnline } = await renderWithMoment(SHARED);
    await setOnline(false);

    await retakePhoto();

    expect(screen.getByText('Friends can still see the earlier version.')).toBeOnTheScreen();
  });

  it('is named on the chip of a sealed moment', async () => {
    const { setOnline } = await renderMomentDetail({ ...SHARED, localDate: '2027-01-17' });
    await setOnline(false);
    await pressButton('Visible to: Friends');

    await pressControl('radio', 'Only me');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Still visible to friends' })).toBeOnTheScreen();
  });

  it('shows neither a notice nor the confirmed hint in the first 2 s of a save', async () => {
    await narrowOnSlowNetwork();

    expect(screen.queryByText(/still s|Only you can see/)).toBeNull();
  });

  it('gets a notice when the save takes 2 s', async () => {
    const { clock } = await narrowOnSlowNetwork();

    await runAndSettle(() => clock.advanceTime(2_000));

    expect(screen.getByText('Today’s moment is still shared')).toBeOnTheScreen();
  });
});

describe('captures of earlier days', () => {
  /** Captures offline on `dayCount` days from 5 March, and ends on the day after them. */
  async function captureOffline(dayCount: number) {
    const services = await renderApp();
    await runAndSettle(() => services.network.setOnline(false));
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      await pressButton('Shutter');
      await runAndSettle(() => services.clock.advanceTime(DAY_MS));
    }
    return services;
  }

  it('are counted, with the deadline of the oldest', async () => {
    await captureOffline(2);

    expect(screen.getByText('2 earlier days are waiting to upload')).toBeOnTheScreen();
    expect(screen.getByText(/The oldest must upload before midnight,/)).toBeOnTheScreen();
  });

  it('each open their day', async () => {
    await captureOffline(1);

    await pressButton('Open 5 March');

    expect(screen.getByRole('heading', { name: 'Friday 5 March' })).toBeOnTheScreen();
  });

  it('get a second notice, shown on request, when one can no longer upload', async () => {
    await captureOffline(3);
    expect(screen.queryByText('1 earlier day can no longer upload')).toBeNull();

    await pressButton('1 more notice');

    expect(screen.getByText('1 earlier day can no longer upload')).toBeOnTheScreen();
  });

  it('can be saved to the photo library once they can no longer upload', async () => {
    const { clock, fileSystem, photoLibrary } = await captureOffline(1);
    await runAndSettle(() => clock.advanceTime(2 * DAY_MS));
    await pressButton('Open 5 March');

    await pressButton('Save photo');

    const [file] = photoLibrary.saveMedia.mock.lastCall!;
    expect(file.fileName).toBe('fernday-2027-03-05.jpg');
    expect(fileSystem.files.has(file.path)).toBe(true);
  });

  it('keep the local-only notice dismissed after a restart', async () => {
    const services = await captureOffline(1);
    await runAndSettle(() => services.clock.advanceTime(2 * DAY_MS));
    await pressButton('Dismiss notice');

    await restartApp(services);

    expect(screen.queryByText(/can no longer upload/)).toBeNull();
  });
});
