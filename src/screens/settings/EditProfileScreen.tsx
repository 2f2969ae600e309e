import { displayNameSchema } from '@fernday/domain';
import { commonStrings, editProfileStrings } from '@fernday/strings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { StackScreen } from '@/components/layout/StackScreen';
import { UnsavedChangesSheet } from '@/components/layout/UnsavedChangesSheet';
import { AvatarPicker } from '@/components/profile/AvatarPicker';
import { NameField } from '@/components/profile/NameField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { type AvatarChoice, uploadAvatar } from '@/lib/profile/avatarChoice';
import { EMPTY_PROFILE_DRAFT } from '@/lib/profile/profileDraft';

const formSchema = z.object({ displayName: displayNameSchema });

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactNode {
  const services = useServices();
  const { profileDraftStore, userId, updateUser } = useSession();
  const user = useUser();
  const { showToast, showErrorToast } = useToast();
  const [newAvatar, setNewAvatar] = useState<AvatarChoice | null>(
    profileDraftStore.getState().avatar,
  );
  // Discard aborts it, which stops a save whose photo is still uploading.
  const [saveController] = useState(() => new AbortController());
  const { signal } = saveController;
  const form = useForm({
    resolver: zodResolver(formSchema),
    // An unedited field follows a change from another phone.
    values: { displayName: user.displayName },
    resetOptions: { keepDirtyValues: true },
    mode: 'onTouched',
  });
  const { dirtyFields } = useFormState({ control: form.control });
  const isNameEdited = dirtyFields.displayName === true;

  useEffect(() => {
    const { displayName } = profileDraftStore.getState();
    if (displayName !== null) {
      form.setValue('displayName', displayName, { shouldDirty: true });
    }
    profileDraftStore.setState(EMPTY_PROFILE_DRAFT);
  }, [form, profileDraftStore]);

  function storeDraft(): void {
    const displayName = isNameEdited ? form.getValues('displayName') : null;
    profileDraftStore.setState({ displayName, avatar: newAvatar });
  }

  const saveMutation = useMutation({
    async mutationFn(editedFields: Partial<z.infer<typeof formSchema>>) {
      const avatarFields = newAvatar && (await uploadAvatar(services, userId, newAvatar, signal));
      if (signal.aborted) {
        throw new Error('The changes were discarded during the upload');
      }
      const settings = { ...editedFields, ...avatarFields };
      if (Object.keys(settings).length > 0) {
        await updateUser({ kind: 'settings', settings });
      }
    },
    onSuccess: () =>
      showToast(
        services.network.isOnline() ? editProfileStrings.saved : editProfileStrings.savedOffline,
      ),
    onError(error) {
      if (!signal.aborted) {
        showErrorToast(error);
      }
    },
  });
  const submitForm = form.handleSubmit(fields => saveMutation.mutate(isNameEdited ? fields : {}));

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
        strings={editProfileStrings.discard}
        hasChanges={(isNameEdited || newAvatar !== null) && !saveMutation.isSuccess}
        onDiscard={() => saveController.abort()}
        onInterrupt={storeDraft}
      />
    </StackScreen>
  );
}
