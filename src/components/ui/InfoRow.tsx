import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BadgeColor } from '@/theme/fixedColors';

import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface InfoRowProps {
  icon: LucideIcon;
  iconColor?: BadgeColor;
  title: string;
  body: string;
  children?: ReactNode;
}

/** A row of a `ListGroup` that explains something and cannot be pressed. */
export function InfoRow({ icon, iconColor, title, body, children }: InfoRowProps): ReactNode {
  return (
    <View className="flex-row gap-3 py-3">
      <View className="pt-1">
        <IconBadge icon={icon} color={iconColor} />
      </View>
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        <Text variant="caption" tone="muted">
          {body}
        </Text>
        {children}
      </View>
    </View>
  );
}
