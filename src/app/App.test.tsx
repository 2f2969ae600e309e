import { FRIENDS_LINK, getMomentLink, TODAY_LINK } from '@fernday/domain';
import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { TEST_SIGN_IN_CODE } from '@/testing/fakeAuthRepository';
import {
  enterText,
  getTextInput,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
} from '@/testing/renderApp';
import { renderWithMoment } from '@/testing/renderMoment';

const BEN_LINK = getMomentLink('ben_2027-03-05');
const CLEO_LINK = getMomentLink('cleo_2027-03-05');

function renderWithFriendMoments(options?: Parameters<typeof createTestServices>[0]) {
  const services = createTestServices({ user: { friendIds: ['ben', 'cleo'] }, ...options });
  services.server.seedMoment({ ownerId: 'ben', visibility: 'friends', note: 'From Ben' });
  services.server.seedMoment({ ownerId: 'cleo', visibility: 'friends', note: 'From Cleo' });
  return renderApp(services);
}

async function openFromHomeScreen({ appState, links }: TestServices, url: string) {
  await runAndSettle(() => appState.setActive(false));
  await runAndSettle(() => links.openUrl(url));
  await runAndSettle(() => appState.setActive(true));
}

function expectSelectedTab(name: string) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}

describe('start-up', () => {
  it('hides the splash screen', async () => {
    const { splashScreen } = await renderApp();

    expect(splashScreen.hide).toHaveBeenCalled();
  });

  it('shows today’s moment after an offline restart', async () => {
    const services = await renderWithMoment({ note: 'Fog' });
    await runAndSettle(() => services.network.setOnline(false));

    await restartApp(services);

    expect(screen.getByText('Fog')).toBeOnTheScreen();
  });
});

describe('unmounting', () => {
  it('leaves a pending upload running', async () => {
    const { network, server } = await renderApp();
    await runAndSettle(() => network.setOnline(false));
    await pressButton('Shutter');

    await runAndSettle(screen.unmount);
    await runAndSettle(() => network.setOnline(true));

    expect(server.getMoment('ada', '2027-03-05')).not.toBeNull();
  });
});

describe('a moment link', () => {
  it('opens the moment on a cold start', async () => {
    await renderWithFriendMoments({ initialUrl: BEN_LINK });

    expect(screen.getByText('From Ben')).toBeOnTheScreen();
  });

  it('returns to Today from a cold start', async () => {
    await renderWithFriendMoments({ initialUrl: BEN_LINK });

    await pressButton('Back');

    expectSelectedTab('Today');
  });

  it.each(['Calendar', 'Friends', 'Globe'])(
    'returns to Today when it opens over %s',
    async tabName => {
      const { links } = await renderWithFriendMoments();
      await pressControl('tab', tabName);
      await runAndSettle(() => links.openUrl(BEN_LINK));

      await pressButton('Back');

      expectSelectedTab('Today');
    },
  );

  it('replaces the moment of the previous link', async () => {
    const services = await renderWithFriendMoments({ initialUrl: BEN_LINK });

    await openFromHomeScreen(services, CLEO_LINK);
    expect(screen.getByText('From Cleo')).toBeOnTheScreen();

    await pressButton('Back');

    expectSelectedTab('Today');
  });

  it('says that a moment it has opened before is no longer available once deleted', async () => {
    const services = await renderWithFriendMoments({ initialUrl: BEN_LINK });
    await openFromHomeScreen(services, CLEO_LINK);
    await pressButton('Back');

    await runAndSettle(() => services.server.deleteMoment('cleo_2027-03-05'));
    await openFromHomeScreen(services, CLEO_LINK);

    expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
  });

  it('opens the same moment twice in a row', async () => {
    const { links } = await renderWithFriendMoments({ initialUrl: BEN_LINK });
    await pressButton('Back');

    await runAndSettle(() => links.openUrl(BEN_LINK));

    expect(screen.getByText('From Ben')).toBeOnTheScreen();
  });

  it('returns to Today over unsaved profile edits, and keeps them', async () => {
    const services = await renderWithFriendMoments();
    await pressButton('Settings');
    await pressButton(/^Edit profile/);
    await enterText('Name', 'Ada King');

    await openFromHomeScreen(services, BEN_LINK);
    await pressButton('Back');

    expectSelectedTab('Today');
    await pressButton('Settings');
    await pressButton(/^Edit profile/);
    expect(getTextInput('Name')).toHaveDisplayValue('Ada King');
  });

  it('closes the sheet of an over-long note, and keeps its text', async () => {
    const note = 'a'.repeat(281);
    const { links } = await renderWithMoment();
    await pressButton('Add a note');
    await enterText('Note', note);

    await runAndSettle(() => links.openUrl(BEN_LINK));
    await pressButton('Back');

    await pressButton(/^Edit note/);
    expect(getTextInput('Note')).toHaveDisplayValue(note);
  });

  it('closes a sheet that was open', async () => {
    const { links } = await renderWithMoment();
    await pressButton(/editable until midnight/);

    await runAndSettle(() => links.openUrl(BEN_LINK));

    expect(screen.queryByText('Yours to change until midnight')).toBeNull();
  });

  it.each(['ada_2027-03-05', 'ben_2027-03-04'])(
    'says that the missing moment %s is no longer available',
    async momentId => {
      await renderWithFriendMoments({ initialUrl: getMomentLink(momentId) });

      expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
    },
  );

  it('waits for sign-in, across a restart', async () => {
    const services = await renderWithFriendMoments({ isSignedIn: false });
    await runAndSettle(() => services.links.openUrl(BEN_LINK));
    await restartApp(services);

    await runAndSettle(() =>
      services.repositories.auth.signInWithCode({
        email: 'ada@example.com',
        code: TEST_SIGN_IN_CODE,
      }),
    );

    expect(screen.getByText('From Ben')).toBeOnTheScreen();
  });
});

describe('a notification', () => {
  it('opens the existing draft when it is an old reminder', async () => {
    const { notifications } = await renderWithMoment({ note: 'Fog' });
    await pressButton('Settings');

    await runAndSettle(() => notifications.openNotification(TODAY_LINK));

    expect(screen.getByRole('button', { name: 'Edit note: Fog' })).toBeOnTheScreen();
  });

  it('opens Friends when it is a pushed friend request', async () => {
    const { pushGateway } = await renderApp();

    await runAndSettle(() => pushGateway.openNotification(FRIENDS_LINK));

    expectSelectedTab('Friends');
  });
});

describe('the keyboard', () => {
  it('closes when a sheet opens', async () => {
    await renderWithMoment();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton(/editable until midnight/);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('moves toasts up by its height', async () => {
    await renderApp();
    const layoutEvent = { persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } };
    await runAndSettle(() => screen.getByTestId('toast-layer').props.onLayout(layoutEvent));

    await runAndSettle(() =>
      DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 544 } }),
    );

    expect(screen.getByTestId('toast-layer')).toHaveStyle({ paddingBottom: 300 });
  });
});

describe('the error boundary', () => {
  it('offers a way back to Today after a screen fails to render', async () => {
    const { locale } = await renderWithMoment();
    locale.getFirstWeekday.mockImplementation(() => {
      throw new Error('The locale is unavailable');
    });
    await pressControl('tab', 'Calendar');
    // React logs the error that the boundary caught.
    jest.mocked(console.error).mockClear();
    locale.getFirstWeekday.mockReturnValue(1);

    await pressButton('Back to Today');

    expectSelectedTab('Today');
  });
});
