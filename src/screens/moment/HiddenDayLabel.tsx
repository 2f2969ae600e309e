import type { LocalDate } from '@fernday/domain';
import { momentStrings } from '@fernday/strings';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/app/useSession';

/** Renders nothing unless `localDate` is one of the user's hidden dates. */
export function HiddenDayLabel({ localDate }: { localDate: LocalDate }): ReactNode {
  const isHidden = useUser().hiddenDates.includes(localDate);
  return (
    isHidden && (
      <View className="flex-row items-center gap-2">
        <Icon icon={EyeOff} size={16} tone="muted" />
        <Text variant="caption" weight="semibold" tone="muted" className="flex-1">
          {momentStrings.detail.hiddenStatus}
        </Text>
      </View>
    )
  );
}
