import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BadgeColor } from '@/theme/fixedColors';

import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  iconColor: BadgeColor;
  title: string;
  body: string;
  /** Small buttons. */
  children?: ReactNode;
}

/** A card that explains a state, with optional actions. */
export function Notice({ icon, iconColor, title, body, children }: NoticeProps): ReactNode {
  return (
    <Card className="flex-row gap-3 p-3.5">
      <IconBadge icon={icon} color={iconColor} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {body}
        </Text>
        {children && <View className="mt-2 flex-row flex-wrap gap-2">{children}</View>}
      </View>
    </Card>
  );
}
