import { globeStrings, tabStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Earth from 'lucide-react-native/icons/earth';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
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

/** Replaces `StatusCapsule` while a card on the map states the status. */
export function TitleCapsule(): ReactNode {
  return (
    <Capsule leading={<Icon icon={Earth} size={18} tone="accent" />} label={tabStrings.globe} />
  );
}

function Capsule({ leading, label }: { leading: ReactNode; label: string }): ReactNode {
  return (
    <GlassPanel className="max-w-full flex-row items-center gap-2 pl-4">
      {leading}
      <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="shrink">
        {label}
      </Text>
      <ListButton />
    </GlassPanel>
  );
}

function ListButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={globeStrings.list.openLabel}
      onPress={() => navigation.navigate('GlobeList')}
      className="min-h-11 flex-row items-center gap-3 pl-1 pr-4"
    >
      <View className="h-5 w-px bg-border" />
      <Text variant="label" tone="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {globeStrings.list.open}
      </Text>
    </Touchable>
  );
}
