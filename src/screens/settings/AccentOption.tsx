import { settingsStrings } from '@fernday/strings';
import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SelectionTouchable } from '@/components/ui/SelectionTouchable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/ui/useTheme';
import { getCssVariables } from '@/theme/cssVariables';
import { type Accent, PALETTES } from '@/theme/palettes';

interface AccentOptionProps {
  accent: Accent;
  isSelected: boolean;
  onSelect(): void;
}

/** A miniature of the Today screen in the colours of `accent`. */
export function AccentOption({ accent, isSelected, onSelect }: AccentOptionProps): ReactNode {
  const { colorScheme } = useTheme();
  const name = settingsStrings.appearance.accentNames[accent];
  return (
    <SelectionTouchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onSelect}
      className="flex-1 gap-1.5"
    >
      <View
        style={vars(getCssVariables(PALETTES[accent][colorScheme]))}
        className={clsx(
          'rounded-card border-2 p-[3px]',
          isSelected ? 'border-primary' : 'border-primary/0',
        )}
      >
        <View className="gap-2 rounded-[17px] bg-accent p-2.5">
          <View className="h-2 w-1/2 rounded-full bg-accent-foreground" />
          <View className="aspect-square items-center justify-center rounded-input bg-primary">
            {isSelected && <Icon icon={Check} size={28} tone="onPrimary" />}
          </View>
          <View className="flex-row gap-1">
            <View className="h-4 flex-1 rounded-full bg-card p-[3px]">
              <View className="w-1/3 flex-1 rounded-full bg-primary/50" />
            </View>
            <View className="h-4 w-4 rounded-full bg-card" />
          </View>
        </View>
      </View>
      <Text
        variant="label"
        tone={isSelected ? 'accent' : 'muted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="text-center"
      >
        {name}
      </Text>
    </SelectionTouchable>
  );
}
