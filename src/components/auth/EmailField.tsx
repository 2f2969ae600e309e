import { getIssueMessage } from '@fernday/strings';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import type { EmailFormState } from '@/hooks/auth/useEmailForm';

export function EmailField({ label, form }: { label: string; form: EmailFormState }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'email' });
  return (
    <TextField
      ref={ref}
      label={label}
      isLabelHidden
      placeholder={label}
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
      onSubmitEditing={() => form.submitForm()}
    />
  );
}
