import { getMomentMediaKeys } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { createFriendsTabServices, shareMoment } from '@/screens/friends/testing/friendsTab';
import { TEST_DATE } from '@/testing/momentFactory';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
  swipePage,
} from '@/testing/renderApp';

const FRIEND_IDS = ['ben', 'cleo', 'dev'];

const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

function renderThreeMoments() {
  const services = createFriendsTabServices(FRIEND_IDS);
  FRIEND_IDS.forEach(ownerId => shareMoment(services, { ownerId, note: `From ${ownerId}` }));
  return renderApp(services);
}

describe('paging', () => {
  it('shows the next friend after a swipe', async () => {
    await renderThreeMoments();
    await pressButton(/Ben’s photo/);

    await swipePage(-300);

    expect(screen.getByText('From cleo')).toBeOnTheScreen();
  });

  it('offers an unseen moment before a seen one', async () => {
    await renderThreeMoments();
    await pressButton(/Ben’s photo/);
    await pressButton('Back');

    await pressButton(/Cleo’s photo/);

    expect(queryButton('Next: Dev')).toBeOnTheScreen();
  });

  it('skips a moment that is withdrawn before its turn', async () => {
    const { server } = await renderThreeMoments();
    await pressButton(/Ben’s photo/);

    await runAndSettle(() => server.deleteMoment(`cleo_${TEST_DATE}`));

    expect(queryButton('Next: Dev')).toBeOnTheScreen();
  });

  it('continues when the current moment is withdrawn', async () => {
    const { server } = await renderThreeMoments();
    await pressButton(/Ben’s photo/);

    await runAndSettle(() => server.deleteMoment(`ben_${TEST_DATE}`));

    expect(queryButton('Next: Cleo')).toBeOnTheScreen();
  });
});

describe('the ring of a seen moment', () => {
  async function renderSeenMoment() {
    const services = await renderThreeMoments();
    await pressButton(/Ben’s photo/);
    await pressButton('Back');
    return services;
  }

  it('stays cleared after a restart', async () => {
    await restartApp(await renderSeenMoment());
    await pressControl('tab', 'Friends');

    expect(queryButton('Ben’s story')).toBeOnTheScreen();
    expect(queryButton('Cleo’s story, new today')).toBeOnTheScreen();
  });

  it('returns after a retake', async () => {
    const { server } = await renderSeenMoment();
    const moment = server.getMoment('ben', TEST_DATE)!;

    await runAndSettle(() =>
      server.seedMoment({ ...moment, ...getMomentMediaKeys({ ...moment, captureId: 'new' }) }),
    );

    expect(queryButton('Ben’s story, new today')).toBeOnTheScreen();
  });
});

it('names a block as the reason for a hidden moment', async () => {
  await renderThreeMoments();
  await pressButton(/Ben’s photo/);
  await pressButton('More');
  await pressButton('Block');

  await pressButton('Block');

  expect(screen.getByText(/You’ve blocked this person/)).toBeOnTheScreen();
});
