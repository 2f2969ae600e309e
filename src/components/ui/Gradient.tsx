import { clsx } from 'clsx';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  color: string;
  topOpacity?: number;
  bottomOpacity?: number;
  /** Positions the gradient, which is absolute, in its parent. */
  className: string;
}

export function Gradient({
  color,
  topOpacity = 1,
  bottomOpacity = 1,
  className,
}: GradientProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden className={clsx('pointer-events-none absolute', className)}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={topOpacity} />
            <Stop offset="1" stopColor={color} stopOpacity={bottomOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
