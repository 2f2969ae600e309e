import { displayNameSchema, getErrorReason, handleSchema } from '@fernday/domain';
import { profileStrings } from '@fernday/strings';
import { zodResolver } from '@hookform/resolvers/zod';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { StackScreen } from '@/components/layout/StackScreen';
import { AvatarPicker } from '@/components/profile/AvatarPicker';
import { HandleField } from '@/components/profile/HandleField';
import { NameField } from '@/components/profile/NameField';
import { Button } from '@/components/ui/Button';
import { GlassButton } from '@/components/ui/GlassButton';
import { Text } from '@/components/ui/Text';
import { useSessionManager } from '@/hooks/app/useSession';
import { useCreateProfile } from '@/hooks/auth/useProfileSetup';
import { useToast } from '@/hooks/ui/useToast';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { type AvatarChoice } from '@/lib/profile/avatarChoice';

import { DeleteAccountButton } from './DeleteAccountButton';

const formSchema = z.object({ displayName: displayNameSchema, handle: handleSchema });

export function ProfileSetupScreen({ route }: RootScreenProps<'ProfileSetup'>): ReactNode {
  const { signOut } = useSessionManager();
  const { showErrorToast } = useToast();
  const [avatar, setAvatar] = useState<AvatarChoice>({
    avatarKind: 'character',
    avatarValue: 'bear',
  });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', handle: '' },
    mode: 'onTouched',
  });

  // On success the session receives the new user document and replaces this screen.
  const createProfile = useCreateProfile(route.params.userId, error => {
    if (getErrorReason(error) === 'handle-taken') {
      form.setError('handle', { message: 'handle-taken' }, { shouldFocus: true });
    } else {
      showErrorToast(error);
    }
  });
  const submitForm = form.handleSubmit(fields => createProfile.mutate({ ...fields, avatar }));

  return (
    <StackScreen
      title={profileStrings.title}
      dismissButton={
        <GlassButton icon={ChevronLeft} label={profileStrings.switchAccount} onPress={signOut} />
      }
      action={
        <Button
          label={profileStrings.submit}
          isLoading={createProfile.isPending || createProfile.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <View className="gap-5">
        <Text tone="muted" className="-mt-2 px-1">
          {profileStrings.subtitle}
        </Text>
        <AvatarPicker value={avatar} onChange={setAvatar} />
        <FormProvider {...form}>
          <NameField onSubmit={() => form.setFocus('handle')} />
          <HandleField onSubmit={submitForm} />
        </FormProvider>
        <DeleteAccountButton />
      </View>
    </StackScreen>
  );
}
