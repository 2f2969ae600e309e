import { accountRequestSchemas, DELETE_CONFIRMATION } from '@fernday/domain';
import { deleteAccountStrings as strings, getIssueMessage } from '@fernday/strings';
import { zodResolver } from '@hookform/resolvers/zod';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useOwnerAuthentication } from '@/hooks/account/useOwnerAuthentication';
import { useUser } from '@/hooks/app/useSession';
import type { RootScreenProps } from '@/lib/navigation/routes';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountRequestSchemas.deleteAccount),
    defaultValues: { confirmation: '' },
    mode: 'onChange',
  });
  const { field, fieldState, formState } = useController({ control, name: 'confirmation' });
  const isIncomplete = DELETE_CONFIRMATION.startsWith(field.value.trim());
  const deleteMutation = useDeleteAccount();
  const runAsOwner = useOwnerAuthentication();

  return (
    <StackScreen
      title={strings.title}
      action={
        <Button
          label={strings.action}
          variant="destructive"
          isDisabled={!formState.isValid}
          isLoading={deleteMutation.isPending}
          onPress={handleSubmit(({ confirmation }) =>
            runAsOwner('deleteAccount', () => deleteMutation.mutate(confirmation)),
          )}
        />
      }
    >
      <Text tone="muted" className="-mt-2 px-1">
        {strings.warning}
      </Text>
      <ExportOffer onPress={() => runAsOwner('export', () => navigation.navigate('Export'))} />
      <Consequences />
      <TextField
        label={strings.confirmationLabel}
        value={field.value}
        errorMessage={isIncomplete ? undefined : getIssueMessage(fieldState.error)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </StackScreen>
  );
}

function ExportOffer({ onPress }: { onPress(): void }): ReactNode {
  return (
    <ListGroup>
      <InfoRow
        icon={Download}
        iconColor="green"
        title={strings.exportTitle}
        body={strings.exportBody}
      >
        <Button
          label={strings.exportAction}
          variant="tinted"
          size="small"
          className="mt-2 self-start"
          onPress={onPress}
        />
      </InfoRow>
    </ListGroup>
  );
}

function Consequences(): ReactNode {
  const { handle } = useUser();
  const { title, immediate, eventual } = strings.consequences;
  return (
    <ListGroup title={title}>
      <InfoRow icon={EyeOff} iconColor="orange" title={immediate.title} body={immediate.body} />
      <InfoRow
        icon={Trash}
        iconColor="red"
        title={eventual.title}
        body={eventual.formatBody(handle)}
      />
    </ListGroup>
  );
}
