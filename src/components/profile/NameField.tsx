import { getIssueMessage, profileStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';

/** Edits `displayName` of the surrounding `FormProvider`. */
export function NameField({ onSubmit }: { onSubmit(): void }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<{ displayName: string }>({ name: 'displayName' });
  return (
    <TextField
      ref={ref}
      label={profileStrings.name}
      placeholder={profileStrings.namePlaceholder}
      value={value}
      errorMessage={getIssueMessage(fieldState.error)}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
