import { isLiquidGlassSupported, LiquidGlassView } from '@callstack/liquid-glass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GlassViewProps } from '@/platform/glassView';

export function GlassView({
  colorScheme,
  style,
  fallbackStyle,
  children,
}: GlassViewProps): ReactElement {
  return isLiquidGlassSupported ? (
    <LiquidGlassView colorScheme={colorScheme} style={style}>
      {children}
    </LiquidGlassView>
  ) : (
    <View style={[style, fallbackStyle]}>{children}</View>
  );
}
