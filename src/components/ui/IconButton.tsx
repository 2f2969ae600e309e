import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  plain: { className: 'bg-transparent', tone: 'accent' },
  neutral: { className: 'bg-secondary', tone: 'default' },
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  onMedia: { className: 'bg-black/50', tone: 'onMedia' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  iconColor?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconColor,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      pressedScale={0.9}
    >
      <View
        className={clsx(
          'h-11 w-11 items-center justify-center rounded-full',
          VARIANTS[variant].className,
          isDisabled && 'opacity-30',
        )}
      >
        <Icon icon={icon} size={22} tone={VARIANTS[variant].tone} color={iconColor} />
      </View>
    </SpringPressable>
  );
}
