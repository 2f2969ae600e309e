import { MINUTE_MS, type Moment } from '@fernday/domain';
import { captureChoiceStrings, formatTimeAgo } from '@fernday/strings';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { VideoBadge } from '@/components/moment/VideoBadges';
import { SelectionTouchable } from '@/components/ui/SelectionTouchable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/device/useClock';
import { useCaptureTime } from '@/hooks/moment/useCaptureTime';

/** `visibility` is the moment's resulting visibility if this capture is chosen. */
export type CaptureOption = Pick<
  Moment,
  'capturedAt' | 'mediaKey' | 'mediaType' | 'thumbHash' | 'thumbKey' | 'timeZone' | 'visibility'
>;

interface CaptureOptionCardProps {
  capture: CaptureOption;
  order: 'earlier' | 'new';
  isSelected: boolean;
  onSelect(): void;
}

export function CaptureOptionCard({
  capture,
  order,
  isSelected,
  onSelect,
}: CaptureOptionCardProps): ReactNode {
  const captureTime = useCaptureTime(capture);
  const ageMs = useNow().getTime() - capture.capturedAt;
  const time = order === 'new' && ageMs < MINUTE_MS ? formatTimeAgo(ageMs) : captureTime;
  const name = captureChoiceStrings.optionNames[order];
  return (
    <SelectionTouchable
      role="radio"
      aria-checked={isSelected}
      aria-label={captureChoiceStrings.formatOptionLabel(name, capture.mediaType, time)}
      onPress={onSelect}
      className={clsx(
        'flex-1 flex-row items-center gap-2.5 rounded-card bg-card',
        isSelected ? 'border-2 border-primary p-2' : 'border border-border p-[9px]',
      )}
    >
      <View className="aspect-[3/4] w-[36%] items-end justify-end overflow-hidden rounded-cell bg-muted">
        <MediaImage media={capture} />
        {capture.mediaType === 'video' && <VideoBadge size={20} className="m-1" />}
      </View>
      <View className="flex-1">
        <Text weight="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {name}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {time}
        </Text>
      </View>
    </SelectionTouchable>
  );
}
