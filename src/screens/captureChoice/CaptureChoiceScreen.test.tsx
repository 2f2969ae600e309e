import { HOUR_MS, type Moment } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { TEST_DATE, TEST_TIME, TEST_USER_ID } from '@/testing/momentFactory';
import { pressButton, pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

/** Captures offline at 13:00, while another phone saves a moment, by default one from 09:00. */
async function captureOnTwoPhones(otherFields: Partial<Moment> = {}) {
  const services = await renderApp();
  const { network, server } = services;
  await runAndSettle(() => network.setOnline(false));
  const otherMoment = server.seedMoment(otherFields);
  await pressButton('Shutter');
  await runAndSettle(() => network.setOnline(true));
  return {
    ...services,
    otherMoment,
    getServerMedia: () => server.media.get(server.getMoment(TEST_USER_ID, TEST_DATE)!.mediaKey),
  };
}

describe('Keep which one?', () => {
  it('opens automatically with the new capture selected', async () => {
    await captureOnTwoPhones();

    expect(screen.getByRole('radio', { name: 'New photo, Just now' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Earlier photo, 09:00' })).not.toBeChecked();
  });

  it('calls this phone’s capture Earlier when the other phone captured later', async () => {
    await captureOnTwoPhones({ capturedAt: Date.parse(TEST_TIME) + HOUR_MS });

    expect(screen.getByRole('radio', { name: 'Earlier photo, 13:00' })).toBeOnTheScreen();
  });

  it('restores the earlier capture', async () => {
    const { getServerMedia } = await captureOnTwoPhones();

    await pressControl('radio', /Earlier/);
    await pressButton('Keep the earlier one');

    expect(getServerMedia()).toBe(`media of ${TEST_DATE}`);
  });

  it('ends the choice when the new capture is kept', async () => {
    const { getServerMedia } = await captureOnTwoPhones();

    await pressButton('Keep the new one');

    expect(getServerMedia()).toContain('capture 1');
    expect(screen.queryByText(/two moments|another phone/)).toBeNull();
  });

  it('decides nothing on Back, and opens again from the notice', async () => {
    await captureOnTwoPhones();

    await pressButton('Back');
    await pressButton('Choose');

    expect(screen.getByRole('heading', { name: 'Keep which one?' })).toBeOnTheScreen();
  });

  it('names the audience of a capture when the two differ', async () => {
    await captureOnTwoPhones({ visibility: 'friends' });

    await pressControl('radio', /Earlier/);

    expect(screen.getByText(/Friends will see this one/)).toBeOnTheScreen();
  });

  it('plays a selected video', async () => {
    await captureOnTwoPhones({ mediaType: 'video' });

    await pressControl('radio', /Earlier video/);

    expect(screen.getByTestId('video-player').props.isPaused).toBe(false);
  });

  it('closes at midnight, and leaves the other capture on Today', async () => {
    const { clock, otherMoment } = await captureOnTwoPhones();

    await runAndSettle(() => clock.setTime(otherMoment.sealAt));

    expect(screen.getByRole('alert')).toHaveTextContent(/too late to choose/);
    expect(screen.getByText('A photo was left out of yesterday’s moment')).toBeOnTheScreen();
  });
});
