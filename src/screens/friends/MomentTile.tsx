import type { Moment } from '@fernday/domain';
import { friendStrings, getDisplayName } from '@fernday/strings';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { VideoBadge, VideoDurationBadge } from '@/components/moment/VideoBadges';
import { MoodArt } from '@/components/ui/Artwork';
import { Gradient } from '@/components/ui/Gradient';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useProfile } from '@/hooks/friends/useProfile';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { FIXED_COLORS } from '@/theme/fixedColors';

/** Darker than `Scrim`, because the caption has no capsule behind it. */
const CAPTION_SCRIM_OPACITY = 0.9;

interface MomentTileProps {
  moment: Moment;
  /** A large tile shows the note. It also loads the full photo, because its thumbnail would look blurred. */
  size: 'large' | 'small';
  /** The formatted capture time, for the accessibility label. */
  timeLabel: string;
  /** The caption at the bottom edge. */
  children: ReactNode;
}

/** Fills its parent with a friend's moment, and opens its detail screen. */
export function MomentTile({ moment, size, timeLabel, children }: MomentTileProps): ReactNode {
  const openMoment = useOpenMoment();
  const ownerName = getDisplayName(useProfile(moment.ownerId));
  const isLarge = size === 'large';
  const photoKey = isLarge && moment.mediaType === 'photo' ? moment.mediaKey : undefined;
  const note = isLarge ? moment.note : null;
  return (
    <Touchable
      aria-label={friendStrings.formatMomentLabel(ownerName, timeLabel, moment)}
      accessibilityHint={note ?? undefined}
      onPress={() => openMoment(moment)}
      className={clsx(
        'flex-1 overflow-hidden bg-muted',
        isLarge ? 'rounded-[26px]' : 'rounded-button',
      )}
    >
      <MediaImage media={moment} photoKey={photoKey} />
      <Gradient
        color={FIXED_COLORS.black}
        topOpacity={0}
        bottomOpacity={CAPTION_SCRIM_OPACITY}
        className="inset-x-0 bottom-0 h-1/2"
      />
      <View className={clsx('flex-1 justify-between', isLarge ? 'p-4' : 'p-2')}>
        <View className="flex-row items-center">
          {moment.durationMs !== null &&
            (isLarge ? (
              <VideoDurationBadge durationMs={moment.durationMs} />
            ) : (
              <VideoBadge size={24} />
            ))}
        </View>
        <View className="gap-2">
          <View className="flex-row items-center gap-1">
            <View className="flex-1">{children}</View>
            {moment.mood && <MoodArt mood={moment.mood} size={isLarge ? 32 : 22} />}
          </View>
          {note !== null && (
            <Text tone="onMedia" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {note}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}
