import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { SelectionTouchable } from './SelectionTouchable';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface OptionChipProps {
  role: 'button' | 'checkbox' | 'radio';
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  onPress(): void;
}

/** A capsule for a horizontal list of options. It is 44 points high at every text size. */
export function OptionChip({
  role,
  label,
  accessibilityLabel,
  icon,
  isSelected,
  onPress,
}: OptionChipProps): ReactNode {
  const tone = isSelected ? 'onPrimary' : 'default';
  return (
    <SelectionTouchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      className="h-11 justify-center px-[3px]"
    >
      <View
        className={clsx(
          'h-[34px] flex-row items-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        {icon && <Icon icon={icon} size={15} tone={tone} />}
        <Text
          variant="caption"
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </SelectionTouchable>
  );
}
