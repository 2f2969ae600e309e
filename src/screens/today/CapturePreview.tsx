import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/app/useServices';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import type { Capture } from '@/lib/journal/journalTypes';

/** Shows a capture that is not in the journal yet. */
export function CapturePreview({ capture }: { capture: Capture }): ReactNode {
  const { fileSystem, logger, VideoPlayer } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const uri = fileSystem.getUri(capture.path);
  return (
    <View className="absolute inset-0">
      {capture.mediaType === 'photo' ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <VideoPlayer
          uri={uri}
          isMuted
          isPaused={!isScreenVisible}
          resizeMode="cover"
          onError={error => logger.warn('Failed to play the capture', error)}
        />
      )}
    </View>
  );
}
