import { todayStrings } from '@fernday/strings';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MomentTags } from '@/components/friends/MomentTags';
import { MediaView } from '@/components/moment/MediaView';
import { MuteButton } from '@/components/moment/MuteButton';
import { StatusCapsules } from '@/components/moment/StatusCapsules';
import { Button } from '@/components/ui/Button';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { SpringInView } from '@/components/ui/SpringInView';
import { useIsSealed } from '@/hooks/device/useClock';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import type { JournalEntry } from '@/lib/journal/journalTypes';

interface TodayMediaProps {
  entry: JournalEntry;
  onRetake(): void;
}

export function TodayMedia({ entry, onRetake }: TodayMediaProps): ReactNode {
  const openMoment = useOpenMoment();
  const isSealed = useIsSealed(entry);
  const [isMuted, setIsMuted] = useState(true);
  // MediaView gets only these fields, so that editing a detail does not re-render it.
  const { mediaType, mediaKey, thumbKey, thumbHash } = entry;
  return (
    <View className="absolute inset-0 justify-between p-3.5">
      <SpringInView initialScale={1.08} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={todayStrings.openMoment}
          onPress={() => openMoment(entry)}
          className="flex-1"
        />
        <MediaView media={{ mediaType, mediaKey, thumbKey, thumbHash }} isMuted={isMuted} />
      </SpringInView>
      <StatusCapsules moment={entry} syncStatus={entry.syncStatus} />
      <View className="flex-row items-center gap-2" style={PASS_THROUGH_STYLE}>
        <View className="flex-1" style={PASS_THROUGH_STYLE}>
          <MomentTags moment={entry} />
        </View>
        {mediaType === 'video' && <MuteButton isMuted={isMuted} onChange={setIsMuted} />}
        {!isSealed && (
          <Button
            label={todayStrings.retake}
            icon={RotateCcw}
            variant="onMedia"
            size="small"
            onPress={onRetake}
          />
        )}
      </View>
    </View>
  );
}
