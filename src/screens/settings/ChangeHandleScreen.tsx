import { getErrorReason, userRequestSchemas } from '@fernday/domain';
import { accountStrings, commonStrings } from '@fernday/strings';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { StackScreen } from '@/components/layout/StackScreen';
import { HandleField } from '@/components/profile/HandleField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useChangeHandle } from '@/hooks/account/useChangeHandle';
import { useUser } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import type { RootScreenProps } from '@/lib/navigation/routes';

const strings = accountStrings.handle;

export function ChangeHandleScreen({ navigation }: RootScreenProps<'ChangeHandle'>): ReactNode {
  const user = useUser();
  const { showToast, showErrorToast } = useToast();
  const changeMutation = useChangeHandle();
  const form = useForm({
    resolver: zodResolver(userRequestSchemas.changeHandle),
    defaultValues: { handle: user.handle },
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control: form.control });

  function handleSuccess(): void {
    showToast(strings.changed);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleError(error: unknown): void {
    if (getErrorReason(error) === 'handle-taken' && navigation.isFocused()) {
      form.setError('handle', { message: 'handle-taken' });
    } else {
      showErrorToast(error);
    }
  }

  const submitForm = form.handleSubmit(({ handle }) =>
    handle === user.handle
      ? navigation.goBack()
      : changeMutation.mutateAsync(handle).then(handleSuccess, handleError),
  );

  return (
    <StackScreen
      title={strings.title}
      action={
        <Button
          label={commonStrings.save}
          isDisabled={!isDirty}
          isLoading={changeMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <View className="gap-5 px-1">
        <Text tone="muted" className="-mt-2">
          {strings.formatHint(user.handle)}
        </Text>
        <FormProvider {...form}>
          <HandleField currentHandle={user.handle} onSubmit={submitForm} />
        </FormProvider>
      </View>
    </StackScreen>
  );
}
