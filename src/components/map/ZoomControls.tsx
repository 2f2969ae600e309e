import { mapStrings } from '@fernday/strings';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/platform/worldMap';

interface ZoomControlsProps {
  zoom: number;
  onChange(zoom: number): void;
}

/** The single-finger alternative to a pinch. */
export function ZoomControls({ zoom, onChange }: ZoomControlsProps): ReactNode {
  return (
    <GlassPanel className="items-center py-0.5">
      <IconButton
        icon={Plus}
        label={mapStrings.zoomIn}
        isDisabled={zoom >= MAX_MAP_ZOOM}
        onPress={() => onChange(Math.min(Math.round(zoom) + 1, MAX_MAP_ZOOM))}
      />
      <View className="h-px w-5 bg-muted-foreground/25" />
      <IconButton
        icon={Minus}
        label={mapStrings.zoomOut}
        isDisabled={zoom <= MIN_MAP_ZOOM}
        onPress={() => onChange(Math.max(Math.round(zoom) - 1, MIN_MAP_ZOOM))}
      />
    </GlassPanel>
  );
}
