import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { GlassViewProps } from '@/platform/glassView';

const BLUR_STYLE: ViewStyle & { backdropFilter: string } = {
  backdropFilter: 'blur(18px) saturate(1.6)',
};

export function GlassView({ style, fallbackStyle, children }: GlassViewProps): ReactNode {
  return <View style={[style, fallbackStyle, BLUR_STYLE]}>{children}</View>;
}
