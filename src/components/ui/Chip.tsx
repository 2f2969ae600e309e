import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Shown before the label, in place of `icon`. */
  leading?: ReactNode;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  /** Marks a pressable chip that sits among plain ones. */
  hasMenu?: boolean;
  /** Without it the chip is plain text. */
  onPress?(): void;
}

export function Chip({
  label,
  icon,
  leading,
  accessibilityLabel,
  accessibilityHint,
  hasMenu = false,
  onPress,
}: ChipProps): ReactNode {
  const content = (
    <View className="my-0.5 min-h-10 flex-row items-center gap-1.5 rounded-full bg-secondary px-2.5 py-1">
      {leading ?? (icon && <Icon icon={icon} size={16} />)}
      <Text variant="caption" weight="semibold" className="shrink pr-0.5">
        {label}
      </Text>
      {hasMenu && <Icon icon={ChevronDown} size={14} tone="muted" />}
    </View>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      className="max-w-full"
    >
      {content}
    </Touchable>
  ) : (
    <View className="max-w-full">{content}</View>
  );
}
