import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { GlassPanel } from './GlassPanel';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface GlassButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

export function GlassButton({ icon, label, onPress }: GlassButtonProps): ReactNode {
  return (
    <SpringPressable aria-label={label} onPress={() => onPress()} pressedScale={1.08}>
      <GlassPanel className="h-14 w-14 items-center justify-center">
        <Icon icon={icon} size={22} tone="accent" />
      </GlassPanel>
    </SpringPressable>
  );
}
