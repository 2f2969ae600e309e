import type { Moment } from '@fernday/domain';
import { friendStrings, getDisplayName } from '@fernday/strings';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { VideoBadge, VideoDurationBadge } from '@/components/moment/VideoBadges';
import { MoodArt } from '@/components/ui/Artwork';
import { Gradient } from '@/components/ui/Gradient';
import { Touchable } from '@/components/ui/Touchable';
import { useProfile } from '@/hooks/friends/useProfile';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { FIXED_COLORS } from '@/theme/fixedColors';

/** Darker than `Scrim`, because the caption has no capsule behind it. */
const CAPTION_SCRIM_OPACITY = 0.8;

interface MomentTileProps {
  moment: Moment;
  /** A large tile also loads the full photo, because its thumbnail would look blurred. */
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
  return (
    <Touchable
      aria-label={friendStrings.formatMomentLabel(ownerName, timeLabel, moment)}
      onPress={() => openMoment(moment)}
      className={clsx(
        'flex-1 overflow-hidden bg-muted',
        isLarge ? 'rounded-[26px]' : 'rounded-button',
      )}
    >
      <MediaImage media={moment} photoKey={photoKey} />
      <Gradient
        topColor={FIXED_COLORS.black}
        bottomColor={FIXED_COLORS.black}
        topOpacity={0}
        bottomOpacity={CAPTION_SCRIM_OPACITY}
        className="inset-x-0 bottom-0 h-[45%]"
      />
      <View className={clsx('flex-1 justify-between', isLarge ? 'p-3' : 'p-2')}>
        <View className="flex-row items-center">
          {moment.durationMs !== null &&
            (isLarge ? (
              <VideoDurationBadge durationMs={moment.durationMs} />
            ) : (
              <VideoBadge size={24} />
            ))}
          <View className="flex-1" />
          {moment.mood && <MoodArt mood={moment.mood} size={isLarge ? 32 : 24} />}
        </View>
        {children}
      </View>
    </Touchable>
  );
}
