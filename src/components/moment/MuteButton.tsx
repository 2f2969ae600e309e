import { momentStrings } from '@fernday/strings';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';

export function MuteButton({
  isMuted,
  onChange,
}: {
  isMuted: boolean;
  onChange(isMuted: boolean): void;
}): ReactNode {
  return (
    <IconButton
      variant="onMedia"
      icon={isMuted ? VolumeX : Volume2}
      label={isMuted ? momentStrings.unmute : momentStrings.mute}
      onPress={() => onChange(!isMuted)}
    />
  );
}
