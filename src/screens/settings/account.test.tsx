import { AppError } from '@fernday/domain';
import { errorMessages } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import { TEST_SIGN_IN_CODE } from '@/testing/fakeAuthRepository';
import {
  enterText,
  getTextInput,
  pressButton,
  restartApp,
  runAndSettle,
} from '@/testing/renderApp';

import { renderSettings } from './testing/renderSettings';

async function verifyNewEmail() {
  await pressButton('Email, ada@example.com');
  await enterText('New email address', ' Ada@Bücher.example');
  await pressButton('Send a code');
  await enterText('Code from your new email', TEST_SIGN_IN_CODE);
}

describe('the address', () => {
  it('shows after an offline restart', async () => {
    const services = await renderSettings();
    await runAndSettle(() => services.network.setOnline(false));
    await restartApp(services);

    await pressButton('Settings');

    expect(screen.getByRole('button', { name: 'Email, ada@example.com' })).toBeOnTheScreen();
  });

  it('cannot be changed when the system prompt is cancelled', async () => {
    const { deviceAuth } = await renderSettings();
    deviceAuth.authenticateOwner.mockResolvedValue(false);

    await pressButton('Email, ada@example.com');

    expect(screen.queryByLabelText('New email address')).not.toBeOnTheScreen();
  });

  it('changes with both codes', async () => {
    await renderSettings();
    await verifyNewEmail();

    await pressButton('Send the second code');
    await enterText('Code from your old email', TEST_SIGN_IN_CODE);

    expect(screen.getByRole('button', { name: 'Email, ada@bücher.example' })).toBeOnTheScreen();
  });

  it('changes in seven days without the old address', async () => {
    await renderSettings();
    await verifyNewEmail();

    await pressButton('Wait 7 days instead');
    await pressButton('Start the wait');

    expect(screen.getByText('Your email changes on 12 March')).toBeOnTheScreen();
  });

  it('explains that the new address has an account', async () => {
    const { repositories } = await renderSettings();
    jest
      .spyOn(repositories.email, 'verifyNewEmail')
      .mockRejectedValue(new AppError('email-taken', ''));

    await verifyNewEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages['email-taken']);
  });
});

it('starts from the current handle', async () => {
  await renderSettings();

  await pressButton('Username, @ada');

  expect(getTextInput('Username')).toHaveDisplayValue('ada');
});

it('changes the handle', async () => {
  await renderSettings();
  await pressButton('Username, @ada');

  await enterText('Username', '@Ada_Lane');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Username, @ada_lane' })).toBeOnTheScreen();
});

it('does not claim to have signed out other phones while offline', async () => {
  const { network } = await renderSettings();
  await runAndSettle(() => network.setOnline(false));

  await pressButton('Sign out other phones');
  await pressButton('Sign them out');

  expect(screen.getByRole('alert')).toHaveTextContent(errorMessages.unreachable);
});
