import { displayNameSchema } from '@fernday/domain';
import { commonStrings, editProfileStrings } from '@fernday/strings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { StackScreen } from '@/components/layout/StackScreen';
import { AvatarPicker } from '@/components/profile/AvatarPicker';
import { NameField } from '@/components/profile/NameField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { type AvatarChoice, uploadAvatar } from '@/lib/profile/avatarChoice';

import { UnsavedChangesSheet } from './UnsavedChangesSheet';

const formSchema = z.object({ displayName: displayNameSchema });

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactNode {
  const services = useServices();
  const { userId, updateUser } = useSession();
  const user = useUser();
  const { showToast, showErrorToast } = useToast();
  const [newAvatar, setNewAvatar] = useState<AvatarChoice | null>(null);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user.displayName },
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control: form.control });

  const saveMutation = useMutation({
    async mutationFn(fields: z.infer<typeof formSchema>) {
      const avatarFields = newAvatar && (await uploadAvatar(services, userId, newAvatar));
      await updateUser({ kind: 'settings', settings: { ...fields, ...avatarFields } });
    },
    onSuccess: () => showToast(editProfileStrings.saved),
    onError: showErrorToast,
  });
  const submitForm = form.handleSubmit(fields => saveMutation.mutate(fields));

  // An effect, because the screen can be left only after a render without unsaved changes.
  useEffect(() => {
    if (saveMutation.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, saveMutation.isSuccess]);

  return (
    <StackScreen
      title={editProfileStrings.title}
      action={
        <Button
          label={commonStrings.save}
          isLoading={saveMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <View className="gap-5 px-1">
        <Text tone="muted" className="-mt-2">
          {editProfileStrings.formatHandleHint(user.handle)}
        </Text>
        <AvatarPicker value={newAvatar ?? user} onChange={setNewAvatar} />
        <FormProvider {...form}>
          <NameField onSubmit={submitForm} />
        </FormProvider>
      </View>
      <UnsavedChangesSheet
        hasChanges={(isDirty || newAvatar !== null) && !saveMutation.isSuccess}
      />
    </StackScreen>
  );
}
