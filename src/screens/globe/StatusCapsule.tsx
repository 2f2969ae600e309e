import { globeStrings } from '@fernday/strings';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Earth from 'lucide-react-native/icons/earth';
import type { ReactNode } from 'react';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/device/useDeviceState';

/** `totalCount` is null while the posts load. */
export function StatusCapsule({ totalCount }: { totalCount: number | null }): ReactNode {
  const isOnline = useIsOnline();
  if (totalCount === null) {
    return <Capsule leading={<Spinner tone="accent" />} label={globeStrings.loading} />;
  }
  return isOnline ? (
    <Capsule
      leading={<Icon icon={Earth} size={18} tone="accent" />}
      label={globeStrings.formatPostCount(totalCount)}
    />
  ) : (
    <Capsule
      leading={<Icon icon={CloudOff} size={18} tone="muted" />}
      label={globeStrings.formatOfflinePostCount(totalCount)}
    />
  );
}

function Capsule({ leading, label }: { leading: ReactNode; label: string }): ReactNode {
  return (
    <GlassPanel className="min-h-11 flex-row items-center gap-2 pl-4 pr-[18px]">
      {leading}
      <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="shrink">
        {label}
      </Text>
    </GlassPanel>
  );
}
