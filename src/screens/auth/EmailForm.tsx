import { formatEmail } from '@fernday/domain';
import { accountStrings, signInStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { EmailField } from '@/components/auth/EmailField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSessionManager } from '@/hooks/app/useSession';
import { useEmailForm } from '@/hooks/auth/useEmailForm';

export function EmailForm(): ReactNode {
  const { pendingSignIn } = useSessionManager();
  const navigation = useNavigation();
  const { email: pendingEmail, wasSessionRevoked } = useStore(pendingSignIn.store);
  const form = useEmailForm(formatEmail(pendingEmail), async email => {
    await pendingSignIn.requestCode(email);
    navigation.navigate('SignInCode');
  });

  return (
    <View className="mb-2 gap-3">
      {wasSessionRevoked && (
        <Notice icon={Smartphone} iconColor="orange" {...accountStrings.sessionRevoked} />
      )}
      <EmailField label={signInStrings.email} form={form} />
      <Button
        label={signInStrings.sendCode}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
}
