import { AppError } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { pressButton, pressControl, renderApp, runAndSettle, swipePage } from '@/testing/renderApp';

import { renderGlobe, renderGlobeWithOwnPost } from './testing/renderGlobe';

const BERLIN = { lat: 52.5, lon: 13.4 };
const PRAGUE = { lat: 50.1, lon: 14.4 };
const TOKYO = { lat: 35.7, lon: 139.7 };
const BERLIN_PIN_NAME = /^Someone’s .* near 52.5° N, 13.4° E$/;

function queryBerlinPin() {
  return screen.queryByRole('button', { name: BERLIN_PIN_NAME });
}

describe('the map', () => {
  it('counts the whole world, not only the posts in view', async () => {
    await renderGlobe([BERLIN, TOKYO]);

    expect(screen.getByText('2 moments today')).toBeOnTheScreen();
  });

  it('shows the empty state when there are no posts', async () => {
    await renderGlobe([]);

    expect(screen.getByText('No moments yet today')).toBeOnTheScreen();
  });

  it('zooms into a cluster until its posts separate', async () => {
    await renderGlobe([BERLIN, PRAGUE]);

    await pressButton(/^2 moments near/);

    expect(queryBerlinPin()).toBeOnTheScreen();
  });

  it('merges pins again after zooming out', async () => {
    await renderGlobe([BERLIN, PRAGUE]);
    await pressButton(/^2 moments near/);

    await pressButton('Zoom out');

    expect(screen.getByRole('button', { name: /^2 moments near/ })).toBeOnTheScreen();
  });

  it('moves to the nearest moment when none is in view', async () => {
    await renderGlobe([TOKYO]);

    await pressButton('Show the nearest moment');

    expect(screen.getByRole('button', { name: /near 35.7° N/ })).toBeOnTheScreen();
  });

  it('hides an expired post that the server has not removed', async () => {
    const { clock, posts } = await renderGlobe([BERLIN]);

    await runAndSettle(() => clock.setTime(posts[0]!.expiresAt));

    expect(screen.getByText('No moments yet today')).toBeOnTheScreen();
  });

  it('loads a post in view that the world sample left out', async () => {
    await renderGlobe([...Array(100).fill(TOKYO), BERLIN]);

    expect(queryBerlinPin()).toBeOnTheScreen();
  });

  it('shows the server’s count when it loads only a sample', async () => {
    await renderGlobe(Array(128).fill(TOKYO));

    expect(screen.getByText('128 moments today')).toBeOnTheScreen();
  });

  it('keeps its pins offline', async () => {
    const { network } = await renderGlobe([BERLIN]);

    await runAndSettle(() => network.setOnline(false));

    expect(screen.getByText('Offline · 1 moment')).toBeOnTheScreen();
    expect(queryBerlinPin()).toBeOnTheScreen();
  });

  it('reloads automatically after a reconnect', async () => {
    const services = createTestServices();
    const { network } = services;
    await renderApp(services);
    await runAndSettle(() => network.setOnline(false));
    await pressControl('tab', 'Globe');
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await runAndSettle(() => network.setOnline(true));

    expect(screen.getByText('No moments yet today')).toBeOnTheScreen();
  });

  it('retries a failed subscription', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.repositories.globe, 'subscribeToPosts')
      .mockImplementationOnce((_query, { onError }) => {
        onError(new AppError('unknown', 'The listener failed'));
        return () => {};
      });
    await renderGlobe([BERLIN], services);

    await pressButton('Try again');

    expect(queryBerlinPin()).toBeOnTheScreen();
  });
});

describe('the full-screen viewer', () => {
  it('shows the media and the weather', async () => {
    const { posts } = await renderGlobe([{ ...BERLIN, weather: { tempC: 18, symbol: 'sunny' } }]);
    await pressButton(BERLIN_PIN_NAME);

    await pressButton('Show full screen');

    expect(
      screen.getByTestId(posts[0]!.mediaKey, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(screen.getByText('18 °C, sunny')).toBeOnTheScreen();
  });

  it('starts a video muted, even after another was unmuted', async () => {
    await renderGlobe(Array(2).fill({ ...BERLIN, mediaType: 'video' }));
    await pressButton(/^2 moments near/);
    await pressButton('Show full screen');
    await pressButton('Unmute');

    await pressButton('Next moment');

    expect(screen.getByTestId('video-player')).toHaveProp('isMuted', true);
  });
});

describe('the card', () => {
  it('shows the mood and the remaining time', async () => {
    await renderGlobe([{ ...BERLIN, mood: 'calm' }]);

    await pressButton(BERLIN_PIN_NAME);

    expect(screen.getByText('Feeling calm')).toBeOnTheScreen();
    expect(screen.getByText('Here for 11 more hours')).toBeOnTheScreen();
  });

  it('leaves its pin on screen', async () => {
    await renderGlobe([{ ...BERLIN, mood: 'calm' }]);

    await pressButton(BERLIN_PIN_NAME);

    expect(queryBerlinPin()).toBeOnTheScreen();
  });

  it('moves to the next post and its pin after a swipe', async () => {
    await renderGlobe([BERLIN, { ...TOKYO, mood: 'tired' }]);
    await pressButton(BERLIN_PIN_NAME);

    await swipePage(-300);

    expect(screen.getByText('Feeling tired')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /near 35.7° N/ })).toBeOnTheScreen();
  });

  it('reads only the next post for a swipe to another continent', async () => {
    const { globe, posts } = await renderGlobe([BERLIN, ...Array(100).fill(TOKYO)]);
    const { samplingKey } = posts[1]!;
    await pressButton(BERLIN_PIN_NAME);
    const subscribeToPosts = jest.spyOn(globe, 'subscribeToPosts');

    await swipePage(-300);

    const queries = subscribeToPosts.mock.calls.map(([query]) => query);
    expect(queries).toMatchObject([{ samplingKeyRange: { min: samplingKey, max: samplingKey } }]);
  });

  it('marks the user’s own post, which cannot be reported', async () => {
    await renderGlobeWithOwnPost();

    await pressButton(/^Your photo, near/);

    expect(screen.getByRole('heading', { name: 'Your moment' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Report' })).not.toBeOnTheScreen();
  });

  it('closes when its post is withdrawn', async () => {
    const { globe, posts } = await renderGlobe([BERLIN]);
    await pressButton(BERLIN_PIN_NAME);

    await runAndSettle(() => globe.withdrawPost(posts[0]!.id));

    expect(screen.queryByText('Someone, today')).not.toBeOnTheScreen();
    expect(screen.getByText('That moment has left the globe.')).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  async function reportBerlinPin(): Promise<void> {
    await pressButton(BERLIN_PIN_NAME);
    await pressButton('Report');
    await pressControl('radio', 'Spam or advertising');
    await pressButton('Report and hide');
  }

  it('requires a reason', async () => {
    await renderGlobe([BERLIN]);
    await pressButton(BERLIN_PIN_NAME);

    await pressButton('Report');

    expect(screen.getByRole('button', { name: 'Report and hide' })).toBeDisabled();
  });

  it('sends the reason', async () => {
    const { globe, posts } = await renderGlobe([BERLIN]);

    await reportBerlinPin();

    expect([...globe.reports]).toEqual([[posts[0]!.id, 'spam']]);
  });

  it('hides the reported post', async () => {
    await renderGlobe([BERLIN, TOKYO]);

    await reportBerlinPin();

    expect(screen.getByText('1 moment today')).toBeOnTheScreen();
    expect(queryBerlinPin()).not.toBeOnTheScreen();
  });

  it('keeps the chosen reason when the report fails', async () => {
    const { network } = await renderGlobe([BERLIN]);
    await runAndSettle(() => network.setOnline(false));

    await reportBerlinPin();

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach Fernday/);
    expect(screen.getByRole('radio', { name: 'Spam or advertising' })).toBeChecked();
  });

  it('hides a post that was reported on another phone', async () => {
    const { globe, posts } = await renderGlobe([BERLIN]);
    await pressControl('tab', 'Today');
    globe.reports.set(posts[0]!.id, 'spam');

    await pressControl('tab', 'Globe');

    expect(screen.getByText('No moments yet today')).toBeOnTheScreen();
  });
});
