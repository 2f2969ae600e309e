import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type BadgeColor, SHADOWS } from '@/theme/fixedColors';

import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { SelectionTouchable } from './SelectionTouchable';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'min-h-12 flex-row items-center gap-3 py-2';

interface RowProps {
  label: string;
  icon?: LucideIcon;
  iconColor?: BadgeColor;
}

interface ListRowProps extends RowProps {
  value?: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function ListRow({
  label,
  icon,
  iconColor,
  value,
  isDestructive,
  onPress,
}: ListRowProps): ReactNode {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      className={ROW_CLASS}
    >
      {icon && <IconBadge icon={icon} color={iconColor} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text tone={isDestructive ? 'destructive' : 'default'} className="shrink">
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="label" weight="regular" tone="muted" className="shrink">
            {value}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} tone="muted" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ label, icon, iconColor, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <SelectionTouchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASS}
    >
      {icon && <IconBadge icon={icon} color={iconColor} />}
      <Text className="flex-1">{label}</Text>
      <View
        className={clsx('rounded-full p-[3px]', isOn ? 'bg-primary' : 'bg-muted-foreground/50')}
      >
        <View className="h-6 w-12">
          <SlidingIndicator selectedIndex={isOn ? 1 : 0} itemCount={2}>
            <View className="flex-1 rounded-full bg-white" style={SHADOWS.control} />
          </SlidingIndicator>
        </View>
      </View>
    </SelectionTouchable>
  );
}
