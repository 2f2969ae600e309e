import { AppError } from '@fernday/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, runAndSettle } from '@/testing/renderApp';

import { renderGlobe } from './testing/renderGlobe';

const BERLIN = { lat: 52.5, lon: 13.4 };
const TOKYO = { lat: 35.7, lon: 139.7 };

function fireListEvent(eventName: 'endReached' | 'refresh'): Promise<void> {
  return runAndSettle(() => fireEvent(screen.getByTestId('globe-list'), eventName));
}

function openFirstPost(): Promise<void> {
  const [firstCard] = screen.getAllByRole('button', { name: /^Someone’s/ });
  return runAndSettle(() => fireEvent.press(firstCard!));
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

  it('shows new posts after a pull to refresh', async () => {
    const { globe } = await renderGlobe([BERLIN]);
    await pressButton('Show as a list');
    globe.seedPost(TOKYO);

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
    await renderGlobe([TOKYO, ...Array(70).fill(BERLIN)]);
    await pressButton(/^70 moments near/);

    await fireListEvent('endReached');
    await openFirstPost();

    expect(screen.getByText('1 of 70')).toBeOnTheScreen();
  });

  it('opens from a single pin when the map holds only a sample', async () => {
    await renderGlobe([BERLIN, ...Array(100).fill(TOKYO)]);
    await pressButton(/near 52.5° N/);

    await pressButton('More from around here');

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
