import { formatEmail } from '@fernday/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function LabeledEmail({ label, email }: { label: string; email: string }): ReactNode {
  return (
    <View className="px-1">
      <Text tone="muted">{label}</Text>
      <Text weight="semibold">{formatEmail(email)}</Text>
    </View>
  );
}
