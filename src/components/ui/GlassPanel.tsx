import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/app/useServices';
import { useTheme } from '@/hooks/ui/useTheme';
import { GLASS_FALLBACK_STYLES, SHADOWS } from '@/theme/fixedColors';

const SURFACE_STYLE = { position: 'absolute', inset: 0, borderRadius: 28 } as const;

interface GlassPanelProps {
  className?: string;
  children: ReactNode;
}

/** A floating glass capsule. */
export function GlassPanel({ className, children }: GlassPanelProps): ReactNode {
  const { GlassView } = useServices();
  const { colorScheme } = useTheme();
  return (
    <View
      className={className}
      style={[SHADOWS.floating, { borderRadius: SURFACE_STYLE.borderRadius }]}
    >
      <GlassView
        colorScheme={colorScheme}
        style={SURFACE_STYLE}
        fallbackStyle={GLASS_FALLBACK_STYLES[colorScheme]}
      />
      {children}
    </View>
  );
}
