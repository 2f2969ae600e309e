import { MINUTE_MS } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { pressButton, runAndSettle } from '@/testing/renderApp';
import { renderWithMoment } from '@/testing/renderMoment';

import { captureRetake } from './testing/editActions';

const PLACE = { lat: 52.52, lon: 13.4, label: '52.52° N, 13.40° E' };
const GLOBE_MOMENT = { visibility: 'globe', place: PLACE } as const;

describe('a retake', () => {
  it('replaces the media and keeps the details', async () => {
    const { getServerMoment, moment } = await renderWithMoment({ note: 'Fog', mood: 'calm' });

    await captureRetake();

    expect(getServerMoment()).toMatchObject({
      note: 'Fog',
      mood: 'calm',
      mediaKey: expect.not.stringContaining(moment.mediaKey),
    });
  });

  it('shows both captures, with the new one selected', async () => {
    await renderWithMoment();

    await captureRetake();

    expect(screen.getByRole('radio', { name: /New photo/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Earlier photo/ })).toBeOnTheScreen();
  });

  it('refreshes the place', async () => {
    const { getServerMoment } = await renderWithMoment({ place: { ...PLACE, lat: 48.14 } });

    await captureRetake();

    expect(getServerMoment()?.place).toEqual(PLACE);
  });

  it('adds a place to a moment that has none', async () => {
    const { getServerMoment } = await renderWithMoment({ place: null });

    await captureRetake();

    expect(getServerMoment()?.place).toEqual(PLACE);
  });

  it('does not restore a place that the user removed', async () => {
    const { getServerMoment } = await renderWithMoment({ place: PLACE });
    await pressButton(PLACE.label);
    await pressButton('Remove place');

    await captureRetake();

    expect(getServerMoment()?.place).toBeNull();
  });

  it('can be cancelled', async () => {
    await renderWithMoment();
    await pressButton('Retake');

    await pressButton('Cancel the retake');

    expect(screen.getByRole('button', { name: 'Open today’s moment' })).toBeOnTheScreen();
  });

  it('of a globe moment is not saved before the user answers', async () => {
    const { getServerMoment, moment } = await renderWithMoment(GLOBE_MOMENT);

    await captureRetake();

    expect(getServerMoment()?.mediaKey).toBe(moment.mediaKey);
  });

  it.each([
    ['Keep on the globe', 'globe'],
    ['Friends only', 'friends'],
  ])(
    'of a globe moment answered with "%s" has visibility %s',
    async (answer, expectedVisibility) => {
      const { getServerMoment } = await renderWithMoment(GLOBE_MOMENT);
      await captureRetake();

      await pressButton(answer);

      expect(getServerMoment()?.visibility).toBe(expectedVisibility);
    },
  );

  it('of a globe moment is saved for friends when the user leaves without answering', async () => {
    const { appState, getServerMoment } = await renderWithMoment(GLOBE_MOMENT);
    await captureRetake();

    await runAndSettle(() => appState.setActive(false));

    expect(getServerMoment()?.visibility).toBe('friends');
  });

  it('of a globe moment is saved a minute before midnight without an answer', async () => {
    const { clock, getServerMoment, moment } = await renderWithMoment(GLOBE_MOMENT);
    await captureRetake();

    await runAndSettle(() => clock.setTime(moment.sealAt - MINUTE_MS));

    expect(getServerMoment()?.mediaKey).not.toBe(moment.mediaKey);
  });

  it('of a globe moment stays private when another phone chooses that before the answer', async () => {
    const { getServerMoment, moment, server } = await renderWithMoment(GLOBE_MOMENT);
    await captureRetake();
    await runAndSettle(() => server.saveMoment({ ...moment, visibility: 'private' }));

    await pressButton('Friends only');

    expect(getServerMoment()?.visibility).toBe('private');
  });
});
