import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';

import { getToneColor, type Tone } from './tones';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'default',
  color,
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const strokeColor = color ?? getToneColor(tone, colors);
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
        strokeWidth={2.15}
      />
    </View>
  );
}
