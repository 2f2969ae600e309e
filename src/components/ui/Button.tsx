import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  tinted: { className: 'bg-accent', tone: 'accent' },
  neutral: { className: 'bg-secondary', tone: 'default' },
  plain: { className: 'bg-transparent', tone: 'muted' },
  link: { className: 'bg-transparent', tone: 'accent' },
  onMedia: { className: 'bg-black/55', tone: 'onMedia' },
  destructive: { className: 'bg-destructive', tone: 'onDestructive' },
  destructiveTinted: { className: 'bg-secondary', tone: 'destructive' },
} as const;

const DISABLED_VARIANT = { className: 'bg-muted', tone: 'muted' } as const;

const SIZES = {
  large: { className: 'min-h-control gap-2 rounded-button px-5', text: 'body', iconSize: 20 },
  medium: { className: 'min-h-11 gap-1.5 rounded-input px-3', text: 'body', iconSize: 16 },
  small: { className: 'min-h-11 gap-1.5 rounded-full px-4', text: 'label', iconSize: 16 },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  /** Positions the button in its parent. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isIconFilled,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const { className: colorClass, tone } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={className}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center py-2',
          colorClass,
          SIZES[size].className,
        )}
      >
        {isLoading && <Spinner tone={tone} />}
        {icon && !isLoading && (
          <Icon icon={icon} size={SIZES[size].iconSize} tone={tone} isFilled={isIconFilled} />
        )}
        <Text
          variant={SIZES[size].text}
          weight="semibold"
          tone={tone}
          maxFontSizeMultiplier={variant === 'onMedia' ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}
