import { useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import { createTileMap } from '@/map/createTileMap';
import type { CameraController, CameraViewProps } from '@/platform/camera';
import type { GlassViewProps } from '@/platform/glassView';
import type { TimePickerProps } from '@/platform/timePicker';
import type { VideoPlayerProps } from '@/platform/videoPlayer';

/** The camera and the player expose their props on the views "camera" and "video-player". */
export function createFakeViews(camera: CameraController) {
  function CameraView({ ref, ...props }: CameraViewProps) {
    useImperativeHandle(ref, () => camera);
    return <View testID="camera" {...props} />;
  }

  return {
    CameraView,
    GlassView: jest.fn(({ children }: GlassViewProps) => <View>{children}</View>),
    WorldMap: createTileMap('/map-tiles'),
    TimePicker: ({ accessibilityLabel, value, onChange }: TimePickerProps) => (
      <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />
    ),
    VideoPlayer: jest.fn((props: VideoPlayerProps) => <View testID="video-player" {...props} />),
  };
}
