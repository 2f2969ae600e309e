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
import { useEditorMoment, useEntryThumbnail, useJournalEntry } from '@/hooks/journal/useJournal';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';

import type { TodayCapture } from './useTodayCapture';

interface TodayMediaProps {
  capture: TodayCapture;
  scrollHint: ReactNode;
  onRetake(): void;
}

export function TodayMedia({ capture, scrollHint, onRetake }: TodayMediaProps): ReactNode {
  const openMoment = useOpenMoment();
  const isSealed = useIsSealed(capture);
  const [isMuted, setIsMuted] = useState(true);
  return (
    <View className="absolute inset-0">
      <SpringInView initialScale={1.08} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={todayStrings.openMoment}
          onPress={() => openMoment(capture)}
          className="flex-1"
        />
        <CaptureMedia capture={capture} isMuted={isMuted} />
      </SpringInView>
      <View className="absolute inset-0 px-3 pb-3 pt-1.5" style={PASS_THROUGH_STYLE}>
        <View className="flex-row items-start justify-between gap-1.5" style={PASS_THROUGH_STYLE}>
          <CaptureStatus capture={capture} />
          {!isSealed && (
            <MediaCapsuleButton label={todayStrings.retake} icon={RotateCcw} onPress={onRetake} />
          )}
        </View>
        <View className="flex-1 items-end" style={PASS_THROUGH_STYLE}>
          {scrollHint}
          {capture.mediaType === 'video' && <MuteButton isMuted={isMuted} onChange={setIsMuted} />}
        </View>
        <DetailControls capture={capture} />
      </View>
    </View>
  );
}

function CaptureMedia({
  capture,
  isMuted,
}: {
  capture: TodayCapture;
  isMuted: boolean;
}): ReactNode {
  const thumbnail = useEntryThumbnail(capture.localDate);
  return thumbnail && <MediaView media={{ ...capture, ...thumbnail }} isMuted={isMuted} />;
}

function CaptureStatus({ capture }: { capture: TodayCapture }): ReactNode {
  const entry = useJournalEntry(capture.localDate);
  return <StatusCapsules moment={capture} syncStatus={entry?.syncStatus} />;
}

function DetailControls({ capture }: { capture: TodayCapture }): ReactNode {
  const isSealed = useIsSealed(capture);
  const moment = useEditorMoment(capture.localDate);
  return moment && (isSealed ? <MomentTags moment={moment} /> : <MediaEditor moment={moment} />);
}
