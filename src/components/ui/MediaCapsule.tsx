import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface MediaCapsuleProps {
  label: string;
  icon?: LucideIcon;
  /** Shown before the label, in place of `icon`. */
  leading?: ReactNode;
  className?: string;
}

/** A label that stays readable on any photo. */
export function MediaCapsule({ label, icon, leading, className }: MediaCapsuleProps): ReactNode {
  return (
    <View
      className={clsx(
        'min-h-8 shrink flex-row items-center gap-1.5 rounded-full bg-black/55 pr-3',
        leading ? 'pl-1.5' : 'pl-3',
        className,
      )}
    >
      {leading ?? (icon && <Icon icon={icon} size={15} tone="onMedia" />)}
      <Text
        variant="caption"
        weight="semibold"
        tone="onMedia"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
