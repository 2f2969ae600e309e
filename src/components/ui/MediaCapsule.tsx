import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface MediaCapsuleProps {
  label: string;
  icon?: LucideIcon;
  /** Shown before the label, in place of `icon`. */
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  maxLineCount?: number;
  className?: string;
}

/** A label that stays readable on any photo. */
export function MediaCapsule({
  label,
  icon,
  leading,
  trailingIcon,
  maxLineCount = 1,
  className,
}: MediaCapsuleProps): ReactNode {
  return (
    <View
      className={clsx(
        'min-h-8 shrink flex-row items-center gap-1.5 rounded-card bg-black/55 py-1 pr-3',
        leading ? 'pl-1.5' : 'pl-3',
        className,
      )}
    >
      {leading ?? (icon && <Icon icon={icon} size={15} tone="onMedia" />)}
      <Text
        variant="caption"
        weight="semibold"
        tone="onMedia"
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} tone="onMedia" />}
    </View>
  );
}

interface MediaCapsuleButtonProps extends MediaCapsuleProps {
  accessibilityLabel?: string;
  accessibilityHint?: string;
  onPress(): void;
}

/** A `MediaCapsule` with a full-size touch target. `className` positions it in its parent. */
export function MediaCapsuleButton({
  accessibilityLabel,
  accessibilityHint,
  onPress,
  className,
  ...capsuleProps
}: MediaCapsuleButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? capsuleProps.label}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      className={clsx('max-w-full py-1.5', className)}
    >
      <MediaCapsule {...capsuleProps} />
    </Touchable>
  );
}
