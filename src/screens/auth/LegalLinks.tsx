import { legalStrings, signInStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { RootStackParamList } from '@/lib/navigation/routes';

export function LegalLinks(): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text variant="micro" weight="regular" tone="muted" className="text-center">
        {signInStrings.consent}
      </Text>
      <View className="flex-row items-center">
        <LegalLink documentName="terms" />
        <Text variant="micro" weight="regular" tone="muted">
          {signInStrings.consentConjunction}
        </Text>
        <LegalLink documentName="privacy" />
      </View>
    </View>
  );
}

function LegalLink({ documentName }: RootStackParamList['Legal']): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Legal', { documentName })}
      className="-mx-1 min-h-11 justify-center px-2"
    >
      <Text variant="micro" tone="accent" className="underline">
        {legalStrings[documentName].title}
      </Text>
    </Touchable>
  );
}
