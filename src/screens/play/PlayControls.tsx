import { momentStrings, playStrings } from '@fernday/strings';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { BackButton } from '@/components/layout/BackButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { GlassButton } from '@/components/ui/GlassButton';

interface PlayControlsProps {
  isEnded: boolean;
  isPaused: boolean;
  isMuted: boolean;
  onPausedChange(isPaused: boolean): void;
  onMutedChange(isMuted: boolean): void;
  onRestart(): void;
}

export function PlayControls({
  isEnded,
  isPaused,
  isMuted,
  onPausedChange,
  onMutedChange,
  onRestart,
}: PlayControlsProps): ReactNode {
  return (
    <BottomBar className="justify-between">
      <BackButton kind="close" />
      {isEnded ? (
        <GlassButton icon={RotateCcw} label={playStrings.replay} onPress={onRestart} />
      ) : (
        <GlassButton
          icon={isPaused ? Play : Pause}
          label={isPaused ? playStrings.resume : playStrings.pause}
          onPress={() => onPausedChange(!isPaused)}
        />
      )}
      <GlassButton
        icon={isMuted ? VolumeX : Volume2}
        label={isMuted ? momentStrings.unmute : momentStrings.mute}
        onPress={() => onMutedChange(!isMuted)}
      />
    </BottomBar>
  );
}
