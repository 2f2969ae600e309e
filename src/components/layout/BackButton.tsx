import { commonStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { GlassButton } from '@/components/ui/GlassButton';

export function BackButton({ kind = 'back' }: { kind?: 'back' | 'close' }): ReactNode {
  const navigation = useNavigation();
  return (
    <GlassButton
      icon={kind === 'back' ? ChevronLeft : X}
      label={commonStrings[kind]}
      onPress={() => navigation.goBack()}
    />
  );
}
