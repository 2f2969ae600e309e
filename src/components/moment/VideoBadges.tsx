import { formatVideoDuration } from '@fernday/strings';
import { clsx } from 'clsx';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MediaCapsule } from '@/components/ui/MediaCapsule';

const ICON_SIZE_FRACTION = 0.45;

/** Marks a video on a thumbnail that is too small for `VideoDurationBadge`. */
export function VideoBadge({ size, className }: { size: number; className?: string }): ReactNode {
  return (
    <View
      className={clsx('items-center justify-center rounded-full bg-black/55', className)}
      style={{ width: size, height: size }}
    >
      <Icon icon={Play} size={Math.ceil(size * ICON_SIZE_FRACTION)} tone="onMedia" isFilled />
    </View>
  );
}

export function VideoDurationBadge({ durationMs }: { durationMs: number }): ReactNode {
  return (
    <MediaCapsule
      leading={
        <View className="pl-1.5">
          <Icon icon={Play} size={12} tone="onMedia" isFilled />
        </View>
      }
      label={formatVideoDuration(durationMs)}
    />
  );
}
