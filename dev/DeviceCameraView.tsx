import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { captureRef } from 'react-native-view-shot';
import { useCameraDevices } from 'react-native-vision-camera';

import type { CameraViewProps, RecordingOptions } from '@/platform/camera';
import { CameraView } from '@/platform/native/CameraView';
import { toFilePath } from '@/platform/native/filePaths';

const SAMPLE_PHOTO = require('../assets/images/scene-sailboat.png');
const SAMPLE_VIDEO = require('./seed/videos/sailboat.mp4');

/** The real camera, or a sample scene on a simulator that has none. */
export function DeviceCameraView(props: CameraViewProps): ReactNode {
  return useCameraDevices().length > 0 ? (
    <CameraView {...props} />
  ) : (
    <SampleCameraView {...props} />
  );
}

/** Downloads the sample video from Metro into a temporary file, and returns its path. */
async function downloadSampleVideo(): Promise<string> {
  const { uri } = Image.resolveAssetSource(SAMPLE_VIDEO);
  const response = await BlobUtil.config({ fileCache: true, appendExt: 'mp4' }).fetch('GET', uri);
  return response.path();
}

function SampleCameraView({ ref }: CameraViewProps): ReactNode {
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => {
    let recording: RecordingOptions | null = null;
    let timerId: ReturnType<typeof setTimeout>;

    async function stopRecording(): Promise<void> {
      if (recording) {
        const { onFinished, onError } = recording;
        recording = null;
        clearTimeout(timerId);
        await downloadSampleVideo().then(onFinished, onError);
      }
    }

    return {
      takePhoto: async () => toFilePath(await captureRef(viewRef, { format: 'jpg' })),
      async startRecording(options) {
        recording = options;
        timerId = setTimeout(stopRecording, options.maxDurationMs);
      },
      stopRecording,
      focusAt() {},
      setZoom: () => 1,
    };
  }, []);

  return (
    <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <Image source={SAMPLE_PHOTO} style={styles.scene} />
    </View>
  );
}

const styles = StyleSheet.create({ scene: { width: '100%', height: '100%' } });
