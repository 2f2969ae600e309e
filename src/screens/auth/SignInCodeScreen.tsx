import { getErrorReason, SIGN_IN_CODE_LENGTH } from '@fernday/domain';
import { getErrorMessage, signInStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/app/useServices';
import { useRequestCode, useSignIn } from '@/hooks/auth/useSignIn';
import { useToast } from '@/hooks/ui/useToast';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { clock } = useServices();
  const { showToast, showErrorToast } = useToast();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => clock.now().getTime());

  const requestCode = useRequestCode();
  const signIn = useSignIn(email, error => {
    const reason = getErrorReason(error);
    // A code that the server has not checked is kept for the next attempt.
    if (reason !== 'unreachable' && reason !== 'server-error') {
      setCode('');
    }
  });
  const isSigningIn = signIn.isPending || signIn.isSuccess;

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        setSentAt(clock.now().getTime());
        setCode('');
        signIn.reset();
        showToast(signInStrings.code.resent);
      },
      onError: error => showErrorToast(error),
    });
  }

  function enterCode(nextCode: string): void {
    if (isSigningIn) {
      return;
    }
    setCode(nextCode);
    signIn.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      signIn.mutate(nextCode);
    }
  }

  return (
    <StackScreen
      title={signInStrings.code.title}
      action={
        <Button
          label={signInStrings.code.submit}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isSigningIn}
          onPress={() => enterCode(code)}
        />
      }
    >
      <View className="px-1">
        <Text tone="muted">{signInStrings.code.sentTo}</Text>
        <Text weight="semibold">{email}</Text>
      </View>
      <CodeField
        value={code}
        errorMessage={signIn.error ? getErrorMessage(signIn.error) : undefined}
        onChange={enterCode}
      />
      <Text variant="caption" tone="muted" className="px-1">
        {signInStrings.code.hint}
      </Text>
      <ResendButton sentAt={sentAt} isLoading={requestCode.isPending} onPress={resendCode} />
    </StackScreen>
  );
}
