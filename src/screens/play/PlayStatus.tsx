import { playStrings } from '@fernday/strings';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeInView } from '@/components/ui/FadeInView';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { Spinner } from '@/components/ui/Spinner';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useTimeout } from '@/hooks/ui/useTimeout';
import type { PlayerState } from '@/lib/play/player';

/** A shorter wait, such as a disk read, shows no spinner. */
const SPINNER_DELAY_MS = 400;

/** Shows on the frame that playback waits for a download, and why days are missing. */
export function PlayStatus({
  state,
  isRestored,
}: {
  state: PlayerState;
  isRestored: boolean;
}): ReactNode {
  const skipNotice = useIsOnline() ? playStrings.failureNotice : playStrings.offlineNotice;
  return (
    <View className="pointer-events-none absolute inset-0 items-center gap-2 p-3">
      {state.hasSkippedMoments && (
        <MediaCapsule icon={CloudOff} label={skipNotice} maxLineCount={2} />
      )}
      {!isRestored && (
        <MediaCapsule icon={CloudDownload} label={playStrings.unrestoredNotice} maxLineCount={2} />
      )}
      {state.status === 'buffering' && <DelayedSpinner />}
    </View>
  );
}

/** Uses a timer, because Reanimated skips an animation's delay when the system reduces motion. */
function DelayedSpinner(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useTimeout(!isVisible, SPINNER_DELAY_MS, () => setIsVisible(true));
  return (
    isVisible && (
      <FadeInView isVisible style={StyleSheet.absoluteFill}>
        <View className="m-auto rounded-full bg-black/55 p-3">
          <Spinner tone="onMedia" />
        </View>
      </FadeInView>
    )
  );
}
