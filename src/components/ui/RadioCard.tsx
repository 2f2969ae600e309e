import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { SelectionTouchable } from './SelectionTouchable';
import { Text } from './Text';

interface RadioCardProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect(): void;
}

/** One option of a list. Put the options in a view with `role="radiogroup"`. */
export function RadioCard({
  label,
  description,
  leading,
  isSelected,
  onSelect,
}: RadioCardProps): ReactNode {
  return (
    <SelectionTouchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={description}
      onPress={onSelect}
      className={clsx(
        'min-h-control flex-row items-center gap-3 rounded-button border-[1.5px] px-4 py-3',
        isSelected ? 'border-primary bg-accent' : 'border-border bg-card',
      )}
    >
      {leading}
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      <View className="w-5">{isSelected && <Icon icon={Check} tone="accent" />}</View>
    </SelectionTouchable>
  );
}
