import { friendStrings, settingsStrings } from '@fernday/strings';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/profile/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUser } from '@/hooks/app/useSession';

export function ProfileCard({ onPress }: { onPress(): void }): ReactNode {
  const user = useUser();
  return (
    <Touchable
      aria-label={settingsStrings.formatEditProfileLabel(user.displayName, user.handle)}
      onPress={onPress}
    >
      <Card className="flex-row items-center gap-3 px-3.5 py-3">
        <Avatar profile={user} size={46} />
        <View className="flex-1">
          <Text weight="bold" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {friendStrings.formatHandle(user.handle)}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} tone="muted" />
      </Card>
    </Touchable>
  );
}
