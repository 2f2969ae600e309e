import { type ErrorReason, getErrorReason, signInRequestSchemas } from '@fernday/domain';
import { getIssueMessage, signInStrings } from '@fernday/strings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { useRequestCode } from '@/hooks/auth/useSignIn';

/** These refusals mean that a usable code is already in the user's inbox. */
const CODE_ALREADY_SENT_REASONS: ErrorReason[] = ['resend-too-soon', 'resend-limit-reached'];

export function EmailForm(): ReactNode {
  const requestCode = useRequestCode();
  const navigation = useNavigation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(signInRequestSchemas.requestCode),
    defaultValues: { email: '' },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
    formState,
  } = useController({ control, name: 'email' });

  const submitEmail = handleSubmit(async ({ email }) => {
    const reason = await requestCode.mutateAsync(email).then(() => null, getErrorReason);
    if (reason === null || CODE_ALREADY_SENT_REASONS.includes(reason)) {
      navigation.navigate('SignInCode', { email });
    } else {
      setError('email', { message: reason });
    }
  });

  return (
    <View className="mb-2 gap-3">
      <TextField
        ref={ref}
        label={signInStrings.email}
        isLabelHidden
        placeholder={signInStrings.email}
        leading={
          <View className="mr-2.5">
            <Icon icon={Mail} tone="muted" />
          </View>
        }
        value={value}
        errorMessage={getIssueMessage(fieldState.error)}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onChangeText={onChange}
        onSubmitEditing={() => submitEmail()}
      />
      <Button
        label={signInStrings.sendCode}
        isLoading={formState.isSubmitting}
        onPress={submitEmail}
      />
    </View>
  );
}
