import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

import type { VideoPlayerProps } from '@/platform/videoPlayer';

export function VideoPlayer({
  uri,
  isPaused,
  isMuted,
  resizeMode,
  onError,
}: VideoPlayerProps): ReactElement {
  return (
    <Video
      source={{ uri }}
      style={StyleSheet.absoluteFill}
      resizeMode={resizeMode}
      paused={isPaused}
      muted={isMuted}
      repeat
      // A muted video must neither stop the user's music nor take the audio session from the camera.
      disableFocus={isMuted}
      disableAudioSessionManagement={isMuted}
      ignoreSilentSwitch="ignore"
      // Keeps the thumbnail below visible until the first frame.
      shutterColor="transparent"
      onError={onError}
    />
  );
}
