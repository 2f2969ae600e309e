import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/app/useServices';
import { SHADOWS } from '@/theme/fixedColors';

import { Icon } from './Icon';
import { SlidingIndicator } from './SlidingIndicator';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  const { haptics } = useServices();

  function selectValue(nextValue: Value): void {
    if (nextValue !== value) {
      haptics.playEffect('selection');
      onChange(nextValue);
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-input bg-secondary', className)}
    >
      <SlidingIndicator
        selectedIndex={segments.findIndex(segment => segment.value === value)}
        itemCount={segments.length}
      >
        <View className="m-[3px] flex-1 rounded-cell bg-raised" style={SHADOWS.control} />
      </SlidingIndicator>
      {segments.map(segment => (
        <SegmentButton
          key={segment.value}
          {...segment}
          isSelected={segment.value === value}
          onSelect={selectValue}
        />
      ))}
    </View>
  );
}

interface SegmentButtonProps<Value> extends Segment<Value> {
  isSelected: boolean;
  onSelect(value: Value): void;
}

function SegmentButton<Value>({
  value,
  label,
  icon,
  isDisabled,
  isSelected,
  onSelect,
}: SegmentButtonProps<Value>): ReactNode {
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onSelect(value)}
      className={clsx(
        'min-h-11 flex-1 flex-row items-center justify-center gap-1.5 px-1',
        isDisabled && 'opacity-40',
      )}
    >
      {icon && (
        <View className="hidden min-[360px]:flex">
          <Icon icon={icon} size={15} tone={tone} />
        </View>
      )}
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
