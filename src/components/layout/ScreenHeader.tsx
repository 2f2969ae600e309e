import { commonStrings } from '@fernday/strings';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/device/useDeviceState';

/** On a narrower screen the badge's text would wrap the overline beside it. */
const MIN_WIDTH_FOR_BADGE_TEXT = 390;

interface ScreenHeaderProps {
  title: string;
  overline?: string;
  /** Shrinks a `title` that does not fit, instead of wrapping it. */
  isSingleLine?: boolean;
  trailing?: ReactNode;
}

/** A screen's title, with the offline notice beside it so that the layout does not shift. */
export function ScreenHeader({
  title,
  overline,
  isSingleLine = false,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View className="flex-row items-center gap-2 px-5 pb-3 pt-1">
      <View className="flex-1">
        {overline !== undefined && (
          <Text variant="overline" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {overline}
          </Text>
        )}
        <Text
          role="heading"
          variant="title"
          numberOfLines={isSingleLine ? 1 : undefined}
          adjustsFontSizeToFit={isSingleLine}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {!isOnline && <OfflineBadge />}
      {trailing}
    </View>
  );
}

function OfflineBadge(): ReactNode {
  const hasText = useSafeAreaFrame().width >= MIN_WIDTH_FOR_BADGE_TEXT;
  return (
    <View
      accessible
      aria-label={commonStrings.offlineBadge}
      className="min-h-7 flex-row items-center gap-1.5 rounded-full bg-muted px-2"
    >
      <Icon icon={CloudOff} size={13} tone="muted" />
      {hasText && (
        <Text variant="micro" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {commonStrings.offlineBadge}
        </Text>
      )}
    </View>
  );
}
