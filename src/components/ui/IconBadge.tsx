import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BADGE_COLORS, type BadgeColor } from '@/theme/fixedColors';

import { Icon } from './Icon';

const FILL_ALPHA_HEX = '24';

export function IconBadge({
  icon,
  color = 'grey',
}: {
  icon: LucideIcon;
  color?: BadgeColor;
}): ReactNode {
  return (
    <View
      className="h-8 w-8 items-center justify-center rounded-full"
      style={{ backgroundColor: `${BADGE_COLORS[color]}${FILL_ALPHA_HEX}` }}
    >
      <Icon icon={icon} size={17} color={BADGE_COLORS[color]} />
    </View>
  );
}
