import { friendRequestSchemas } from '@fernday/domain';
import { addFriendStrings, getIssueMessage } from '@fernday/strings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

/** The form outlives the sheet, so a mistyped code can be corrected after going back. */
export function InviteCodeSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}): ReactNode {
  const navigation = useNavigation();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(friendRequestSchemas.findInviter),
  });
  const openInvite = handleSubmit(({ code }) =>
    navigation.navigate('Invite', { inviteCode: code }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onOpened={() => setFocus('code')}
      title={addFriendStrings.enterCode}
    >
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={addFriendStrings.codeLabel}
            placeholder={addFriendStrings.codePlaceholder}
            value={field.value}
            errorMessage={getIssueMessage(fieldState.error)}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}

            enterKeyHint="go"
            onChangeText={field.onChange}
            onSubmitEditing={() => openInvite()}
          />
        )}
      />
      <Button label={addFriendStrings.openInvite} onPress={openInvite} />
    </Sheet>
  );
}
