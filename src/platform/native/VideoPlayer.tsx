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
      preventsDisplaySleepDuringVideoPlayback={false}
      // Android: a muted video must not stop the user's music.
      disableFocus={isMuted}
      // iOS: the player would take the audio session from the camera. AppDelegate.swift sets it.
      disableAudioSessionManagement
      // Keeps the thumbnail below visible until the first frame.
      shutterColor="transparent"
      onError={onError}
    />
  );
}
