import { AppError } from '@fernday/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, runAndSettle } from '@/testing/renderApp';

import { renderGlobe, renderGlobeWithOwnPost } from './testing/renderGlobe';

const BERLIN = { lat: 52.5, lon: 13.4 };
const TOKYO = { lat: 35.7, lon: 139.7 };

function fireListEvent(eventName: 'endReached' | 'refresh'): Promise<void> {
  return runAndSettle(() => fireEvent(screen.getByTestId('globe-list'), eventName));
}

function openFirstPost(): Promise<void> {
  const [firstCard] = screen.getAllByRole('button', { name: /^Someone’s/ });
  return runAndSettle(() => fireEvent.press(firstCard!));
}

async function showFirstPostOnMap(): Promise<void> {
  await pressButton('Show as a list');
  await openFirstPost();
  await pressButton('Show on map');
}

describe('the world list', () => {
  it('describes each post to a screen reader, including one outside the map’s view', async () => {
    await renderGlobe([{ ...TOKYO, mediaType: 'video', mood: 'calm' }]);

    await pressButton('Show as a list');

    expect(
      screen.getByRole('button', { name: 'Someone’s video, calm, near 35.7° N, 139.7° E' }),
    ).toBeOnTheScreen();
  });

  it('drops a post that is reported', async () => {
    await renderGlobe([BERLIN]);
    await pressButton('Show as a list');
    await openFirstPost();

    await pressButton('Report');
    await pressControl('radio', 'Something else');
    await pressButton('Report and hide');

    expect(screen.getByText('No moments yet today')).toBeOnTheScreen();
  });

  it('drops a withdrawn post', async () => {
    const { globe, posts } = await renderGlobe([BERLIN, TOKYO]);
    await pressButton('Show as a list');

    await runAndSettle(() => globe.withdrawPost(posts[0]!.id));

    expect(screen.getAllByRole('button', { name: /^Someone’s/ })).toHaveLength(1);
  });

  it('does not return a withdrawn post to the map offline', async () => {
    const { globe, network, posts } = await renderGlobe([BERLIN, TOKYO]);
    await pressButton('Show as a list');
    await runAndSettle(() => globe.withdrawPost(posts[0]!.id));
    await runAndSettle(() => network.setOnline(false));

    await pressButton('Back');

    expect(screen.getByText('Offline · 1 moment')).toBeOnTheScreen();
  });

  it('drops a withdrawn post of a later page', async () => {
    const { globe, posts } = await renderGlobe(Array(90).fill(TOKYO));
    await pressButton('Show as a list');
    await fireListEvent('endReached');
    await fireListEvent('endReached');

    await runAndSettle(() => globe.withdrawPost(posts[85]!.id));

    await openFirstPost();
    expect(screen.getByText('1 of 89')).toBeOnTheScreen();
  });

  it('loads the next page in the full-screen viewer', async () => {
    await renderGlobe(Array(90).fill(TOKYO));
    await pressButton('Show as a list');
    await openFirstPost();
    await runAndSettle(() => fireEvent(screen.getByTestId('pager'), 'change', 39));

    await pressButton('Next moment');

    expect(screen.getByText('41 of 80+')).toBeOnTheScreen();
  });

  it('shows a post on the map, also for a second time', async () => {
    await renderGlobe([TOKYO]);
    await showFirstPostOnMap();
    await pressButton('Close');

    await showFirstPostOnMap();

    expect(screen.getByRole('button', { name: 'Show full screen' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /near 35.7° N/ })).toBeOnTheScreen();
  });

  it('does not reopen that post on a return to the tab', async () => {
    await renderGlobe([TOKYO]);
    await showFirstPostOnMap();
    await pressButton('Close');

    await pressControl('tab', 'Today');
    await pressControl('tab', 'Globe');

    expect(screen.queryByRole('button', { name: 'Show full screen' })).not.toBeOnTheScreen();
  });

  it('marks the user’s own post', async () => {
    await renderGlobeWithOwnPost();

    await pressButton('Show as a list');

    expect(screen.getByText('Your moment')).toBeOnTheScreen();
  });

  it('shows new posts after a pull to refresh', async () => {
    const { globe } = await renderGlobe([BERLIN]);
    await pressButton('Show as a list');
    await runAndSettle(() => globe.seedPost(TOKYO));

    await fireListEvent('refresh');

    expect(screen.getByRole('button', { name: /near 35.7° N/ })).toBeOnTheScreen();
  });

  it('shows the map’s posts offline', async () => {
    const { network } = await renderGlobe([TOKYO]);
    await runAndSettle(() => network.setOnline(false));

    await pressButton('Show as a list');

    expect(screen.getByRole('button', { name: /near 35.7° N/ })).toBeOnTheScreen();
  });

  it('navigates from the empty state to Today', async () => {
    await renderGlobe([]);
    await pressButton('Show as a list');

    await pressButton('Go to Today');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});

describe('the list of a high-density position', () => {
  it('pages through the posts of that area only', async () => {
    const berlinPosts = Array.from({ length: 70 }, (_, index) => ({
      ...BERLIN,
      samplingKey: index / 70,
    }));
    await renderGlobe([TOKYO, ...berlinPosts]);
    await pressButton(/^70 moments near/);

    await fireListEvent('endReached');
    await openFirstPost();

    expect(screen.getByText('1 of 70')).toBeOnTheScreen();
  });

  it('opens from a single pin when the map holds only a sample', async () => {
    await renderGlobe([BERLIN, ...Array(100).fill(TOKYO)]);
    await pressButton(/near 52.5° N/);
    await pressButton('Show full screen');

    await pressButton('More nearby');

    expect(screen.getByRole('heading', { name: 'Around here' })).toBeOnTheScreen();
  });

  it('retries after a failure', async () => {
    const { globe } = await renderGlobe(Array(9).fill(BERLIN));
    jest
      .spyOn(globe, 'listPosts')
      .mockRejectedValueOnce(new AppError('unknown', 'The query failed'));
    await pressButton(/^9 moments near/);

    await pressButton('Try again');

    expect(screen.getByTestId('globe-list')).toBeOnTheScreen();
  });
});
