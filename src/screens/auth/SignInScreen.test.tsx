import { AppError, SIGN_IN_CODE_RESEND_DELAY_MS } from '@fernday/domain';
import { errorMessages } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { TEST_SIGN_IN_CODE } from '@/testing/fakeAuthRepository';
import { neverSettle } from '@/testing/neverSettle';
import {
  enterText,
  getTextInput,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
} from '@/testing/renderApp';

function renderSignIn() {
  return renderApp(createTestServices({ isSignedIn: false }));
}

async function submitEmail(email = 'ada@example.com') {
  await enterText('Email address', email);
  await pressButton('Send me a code');
}

async function renderCodeEntry() {
  const services = await renderSignIn();
  await submitEmail();
  return services;
}

describe('SignInScreen', () => {
  it('requests the code for the normalized address', async () => {
    const { repositories } = await renderSignIn();
    const requestCode = jest.spyOn(repositories.auth, 'requestCode');

    await submitEmail(' Ada@Example.com ');

    expect(requestCode).toHaveBeenCalledWith(expect.objectContaining({ email: 'ada@example.com' }));
  });

  it('refuses text that is not an address', async () => {
    await renderSignIn();

    await submitEmail('ada');

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages['email-invalid']);
  });

  it('shows a spinner while the request is pending', async () => {
    const { repositories } = await renderSignIn();
    jest.spyOn(repositories.auth, 'requestCode').mockImplementation(neverSettle);

    await submitEmail();

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeBusy();
  });

  it('shows an error when the server is unreachable', async () => {
    const { network } = await renderSignIn();
    network.setOnline(false);

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages.unreachable);
  });

  it('says that no code was sent when the resend is used up', async () => {
    const { repositories } = await renderSignIn();
    jest
      .spyOn(repositories.auth, 'requestCode')
      .mockResolvedValue({ delivery: 'already-sent', ageMs: 180_000, canResend: false });

    await submitEmail();

    expect(screen.getByText(/^No new code/)).toBeOnTheScreen();
    expect(screen.getByText(/ask for another in 7 minutes/)).toBeOnTheScreen();
  });
});

describe('SignInCodeScreen', () => {
  it.each(['Your code is 123-456.', '１２３４５６', '١٢٣٤٥٦'])(
    'signs in as soon as %p is entered',
    async text => {
      await renderCodeEntry();

      await enterText('Sign-in code', text);

      expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    },
  );

  it.each(['code-incorrect', 'code-expired', 'code-attempts-exceeded', 'unreachable'] as const)(
    'explains the refusal %s',
    async reason => {
      const { repositories } = await renderCodeEntry();
      jest.spyOn(repositories.auth, 'signInWithCode').mockRejectedValue(new AppError(reason, ''));

      await enterText('Sign-in code', '000000');

      expect(screen.getByRole('alert')).toHaveTextContent(errorMessages[reason]);
    },
  );

  it('keeps the caret, without which Android offers no paste menu', async () => {
    await renderCodeEntry();

    expect(getTextInput('Sign-in code')).not.toHaveProp('caretHidden');
  });

  it('keeps the code for another try when the server was unreachable', async () => {
    const { network } = await renderCodeEntry();
    await runAndSettle(() => network.setOnline(false));
    await enterText('Sign-in code', TEST_SIGN_IN_CODE);
    await runAndSettle(() => network.setOnline(true));

    await pressButton('Sign in');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('reopens after the app was ended', async () => {
    await restartApp(await renderCodeEntry());

    await enterText('Sign-in code', TEST_SIGN_IN_CODE);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('disables the resend for 30 seconds', async () => {
    const { clock } = await renderCodeEntry();

    await runAndSettle(() => clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS - 1_000));

    expect(screen.getByRole('button', { name: 'New code in 1 s' })).toBeDisabled();
  });

  it('resends the code after 30 seconds', async () => {
    const { clock } = await renderCodeEntry();
    await runAndSettle(() => clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS));

    await pressButton('Send a new code');

    expect(screen.getByRole('alert')).toHaveTextContent('A new code is on its way');
  });
});

describe('LegalScreen', () => {
  it.each(['Terms', 'Privacy notice'])('opens "%s" before sign-in', async title => {
    await renderSignIn();

    await pressControl('link', title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});
