import type { Moment } from '@fernday/domain';
import { clsx } from 'clsx';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { SpringInView } from '@/components/ui/SpringInView';
import { Text } from '@/components/ui/Text';
import { MARKER_SIZE } from '@/platform/worldMap';
import { SHADOWS } from '@/theme/fixedColors';

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    transformOrigin: 'bottom',
  },
});

interface MapPinProps {
  /** Null when every moment of the pin is hidden. */
  media: Pick<Moment, 'thumbKey' | 'thumbHash'> | null;
  badge?: string;
  isSelected?: boolean;
}

/** The content of a map marker: a thumbnail whose tip points at the middle of its bottom edge. */
export function MapPin({ media, badge, isSelected = false }: MapPinProps): ReactNode {
  const colorClass = isSelected ? 'bg-primary' : 'bg-white';
  return (
    <SpringInView initialScale={0.5} style={styles.marker}>
      <View
        className={clsx(
          'mb-[9px] rounded-button p-[3px]',
          colorClass,
          isSelected ? 'h-[58px] w-[58px]' : 'h-[52px] w-[52px]',
        )}
        style={SHADOWS.pin}
      >
        <View className={clsx('absolute -bottom-1 h-3 w-3 rotate-45 self-center', colorClass)} />
        <View className="flex-1 items-center justify-center overflow-hidden rounded-[13px] bg-muted">
          {media ? <MediaImage media={media} /> : <Icon icon={EyeOff} tone="muted" />}
        </View>
        {badge !== undefined && (
          <View className="absolute -right-[9px] -top-[9px] h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-white bg-primary px-1">
            <Text variant="micro" weight="bold" tone="onPrimary" maxFontSizeMultiplier={1}>
              {badge}
            </Text>
          </View>
        )}
      </View>
    </SpringInView>
  );
}
