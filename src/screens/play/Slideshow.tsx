import { commonStrings, playStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { UnreachableState } from '@/components/ui/UnreachableState';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { useKeepAwake } from '@/hooks/device/useKeepAwake';
import { useBottomBar } from '@/hooks/ui/useBottomBar';

import { PlayControls } from './PlayControls';
import { PlayHeader } from './PlayHeader';
import { PlayStatus } from './PlayStatus';
import { SlideCaption } from './SlideCaption';
import { SlideBackdrop, SlideFrame } from './SlideFrame';
import { StepButtons } from './StepButtons';
import { usePlayer } from './usePlayer';
import type { Playlist } from './usePlaylist';

export function Slideshow({ title, playlist }: { title: string; playlist: Playlist }): ReactNode {
  const insets = useSafeAreaInsets();
  const { topOffset } = useBottomBar();
  const isScreenVisible = useIsScreenVisible();
  const [isPausedByButton, setIsPausedByButton] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const isPaused = isPausedByButton || isHeld || !isScreenVisible;
  const player = usePlayer(playlist.moments, isPaused);
  const state = useStore(player.store);
  const { moments, index, status } = state;
  const moment = moments[index];
  useKeepAwake(!isPaused && (status === 'ready' || status === 'buffering'));

  function restartPlayback(): void {
    setIsPausedByButton(false);
    player.seekToIndex(0);
    player.retryLoading();
  }

  if (status === 'failed') {
    return (
      <StackScreen title={title}>
        <UnreachableState title={playStrings.unavailableTitle} body={playStrings.unavailableBody}>
          <Button label={commonStrings.retry} variant="tinted" onPress={restartPlayback} />
        </UnreachableState>
      </StackScreen>
    );
  }
  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: topOffset }}>
      <SlideBackdrop state={state} />
      <PlayHeader
        title={title}
        index={index}
        momentCount={moments.length}
        isRestored={playlist.isRestored}
        onSeek={player.seekToIndex}
        onHoldChange={setIsHeld}
      />
      <SlideFrame state={state} isPaused={isPaused || status !== 'ready'} isMuted={isMuted}>
        <StepButtons
          onPrevious={player.showPrevious}
          onNext={player.showNext}
          onHoldChange={setIsHeld}
        />
        <PlayStatus state={state} isRestored={playlist.isRestored} />
      </SlideFrame>
      {moment && <SlideCaption moment={moment} title={title} />}
      <PlayControls
        isEnded={status === 'ended'}
        isPaused={isPausedByButton}
        isMuted={isMuted}
        onPausedChange={setIsPausedByButton}
        onMutedChange={setIsMuted}
        onRestart={restartPlayback}
      />
    </View>
  );
}
