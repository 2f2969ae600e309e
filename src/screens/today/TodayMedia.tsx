import { todayStrings } from '@fernday/strings';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MediaEditor } from '@/components/editor/MediaEditor';
import { MomentTags } from '@/components/friends/MomentTags';
import { MediaView } from '@/components/moment/MediaView';
import { MuteButton } from '@/components/moment/MuteButton';
import { StatusCapsules } from '@/components/moment/StatusCapsules';
import { MediaCapsuleButton } from '@/components/ui/MediaCapsule';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { SpringInView } from '@/components/ui/SpringInView';
import { useIsSealed } from '@/hooks/device/useClock';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import type { JournalEntry } from '@/lib/journal/journalTypes';

interface TodayMediaProps {
  entry: JournalEntry;
  scrollHint: ReactNode;
  onRetake(): void;
}

export function TodayMedia({ entry, scrollHint, onRetake }: TodayMediaProps): ReactNode {
  const openMoment = useOpenMoment();
  const isSealed = useIsSealed(entry);
  const [isMuted, setIsMuted] = useState(true);
  // MediaView gets only these fields, so that editing a detail does not re-render it.
  const { mediaType, mediaKey, thumbKey, thumbHash } = entry;
  return (
    <View className="absolute inset-0">
      <SpringInView initialScale={1.08} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={todayStrings.openMoment}
          onPress={() => openMoment(entry)}
          className="flex-1"
        />
        <MediaView media={{ mediaType, mediaKey, thumbKey, thumbHash }} isMuted={isMuted} />
      </SpringInView>
      <View className="absolute inset-0 px-3 pb-3 pt-1.5" style={PASS_THROUGH_STYLE}>
        <View className="flex-row items-start justify-between gap-1.5" style={PASS_THROUGH_STYLE}>
          <StatusCapsules moment={entry} syncStatus={entry.syncStatus} />
          {!isSealed && (
            <MediaCapsuleButton label={todayStrings.retake} icon={RotateCcw} onPress={onRetake} />
          )}
        </View>
        <View className="flex-1 items-end" style={PASS_THROUGH_STYLE}>
          {scrollHint}
          {mediaType === 'video' && <MuteButton isMuted={isMuted} onChange={setIsMuted} />}
        </View>
        {isSealed ? <MomentTags moment={entry} /> : <MediaEditor moment={entry} />}
      </View>
    </View>
  );
}
