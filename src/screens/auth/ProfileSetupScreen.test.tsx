import { AppError } from '@fernday/domain';
import { errorMessages } from '@fernday/strings';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createTestServices } from '@/testing/createTestServices';
import { buildUser } from '@/testing/fakeUserRepository';
import { TEST_TIME_ZONE, TEST_USER_ID } from '@/testing/momentFactory';
import {
  enterText,
  getTextInput,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '@/testing/renderApp';

async function renderProfileSetup() {
  const services = await renderApp(createTestServices({ user: null }));
  await pressButton('Continue');
  return services;
}

async function submitProfile(name = 'Mina Park', handle = 'mina') {
  await enterText('Name', name);
  await enterText('Username', handle);
  await pressButton('Start my journal');
}

describe('IntroductionScreen', () => {
  it('tells a new account that a sealed moment cannot be deleted', async () => {
    await renderApp(createTestServices({ user: null }));

    expect(screen.getByText(/can’t be edited or deleted/)).toBeOnTheScreen();
  });

  it('is skipped for an account that has a profile', async () => {
    await renderApp();

    expect(screen.queryByText('How Fernday works')).toBeNull();
  });
});

describe('the suggested handle', () => {
  it('is submitted when the user types only a name', async () => {
    const { repositories } = await renderProfileSetup();
    await enterText('Name', 'Mina Park');

    await pressButton('Start my journal');

    expect(repositories.users.getUser(TEST_USER_ID).handle).toBe('minapark');
  });

  it('gets a number when the name is taken', async () => {
    const { repositories } = await renderProfileSetup();
    await runAndSettle(() => repositories.users.setUser('ben', buildUser({ handle: 'mina' })));

    await enterText('Name', 'Mina');
    await screen.findByText('Available');

    expect(getTextInput('Username')).toHaveDisplayValue(/^mina\d{2}$/);
  });

  it.each(['fern', ''])('does not replace the typed text %p', async typedHandle => {
    await renderProfileSetup();
    await enterText('Name', 'Mina');
    await enterText('Username', typedHandle);

    await enterText('Name', 'Mina Park');

    expect(getTextInput('Username')).toHaveDisplayValue(typedHandle);
  });

  it('is not marked as available offline', async () => {
    const { network } = await renderProfileSetup();
    await runAndSettle(() => network.setOnline(false));

    await enterText('Name', 'Mina');

    expect(getTextInput('Username')).toHaveDisplayValue('mina');
    expect(screen.queryByText('Available')).toBeNull();
  });
});

describe('ProfileSetupScreen', () => {
  it('creates the profile from normalized input', async () => {
    const { repositories } = await renderProfileSetup();
    await pressControl('radio', 'Black cat');

    await submitProfile('  Mina   Park ', '@Mina');

    expect(repositories.users.getUser(TEST_USER_ID)).toMatchObject({
      displayName: 'Mina Park',
      handle: 'mina',
      avatarValue: 'black-cat',
      timeZone: TEST_TIME_ZONE,
    });
  });

  it('deletes an account that has no profile', async () => {
    await renderProfileSetup();

    await pressButton('Delete account');
    await pressButton('Delete forever');

    expect(screen.getByRole('alert')).toHaveTextContent('Your account has been deleted');
  });

  it('navigates to Today after submission', async () => {
    await renderProfileSetup();

    await submitProfile();

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('uploads a chosen photo as the avatar', async () => {
    const { repositories, server } = await renderProfileSetup();
    await pressControl('radio', 'Choose a photo');

    await submitProfile();

    expect(server.media.get(repositories.users.getUser(TEST_USER_ID).avatarValue)).toContain(
      'portrait',
    );
  });

  it('marks an available handle while typing', async () => {
    await renderProfileSetup();

    await enterText('Username', 'mina');

    expect(await screen.findByText('Available')).toBeOnTheScreen();
  });

  it('reports a taken handle while typing', async () => {
    const { repositories } = await renderProfileSetup();
    await runAndSettle(() => repositories.users.setUser('ben', buildUser({ handle: 'mina' })));

    await enterText('Username', 'Mina');

    expect(await screen.findByRole('alert')).toHaveTextContent(errorMessages['handle-taken']);
  });

  it('reports a handle that someone took after the check', async () => {
    const { repositories } = await renderProfileSetup();
    jest
      .spyOn(repositories.users, 'createProfile')
      .mockRejectedValue(new AppError('handle-taken', ''));

    await submitProfile();

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages['handle-taken']);
  });

  it('reports a forbidden character while typing', async () => {
    await renderProfileSetup();

    await enterText('Username', 'mina!');

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages['handle-invalid']);
  });

  it('refuses a blank name', async () => {
    await renderProfileSetup();

    await submitProfile(' ');

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages['name-required']);
  });

  it('adds the measured button height to the scroll view’s bottom margin', async () => {
    await renderProfileSetup();
    const button = screen.getByRole('button', { name: 'Start my journal' });

    await runAndSettle(() =>
      fireEvent(button, 'layout', { nativeEvent: { layout: { height: 104 } } }),
    );

    // The bottom inset and the button.
    expect(screen.UNSAFE_getByType(ScrollView).props.style).toEqual({
      marginBottom: 34 + 104,
    });
  });

  it('returns to sign-in on request', async () => {
    await renderProfileSetup();

    await pressButton('Use a different email');

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });
});

describe('ProfileLoadingScreen', () => {
  it('explains the wait when the first load happens offline', async () => {
    const services = createTestServices();
    services.network.setOnline(false);

    await renderApp(services);

    expect(screen.getByText(/will open when you reconnect/)).toBeOnTheScreen();
  });
});
