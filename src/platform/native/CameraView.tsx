import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  type Constraint,
  type InterruptionReason,
  type Recorder,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '@/platform/camera';

import { createCameraController } from './cameraController';
import { createCameraSession } from './cameraSession';
import { consoleLogger } from './consoleLogger';
import { classifyWriteError } from './fileSystem';

/** Without a frame rate, indoor exposures lengthen and the preview blurs. */
const CONSTRAINTS: Constraint[] = [{ fps: 30 }];

export function CameraView({
  ref,
  isActive,
  facing,
  isFlashEnabled,
  isAudioEnabled,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const recorderRef = useRef<Recorder>(null);
  const [session] = useState(createCameraSession);
  const [isMicrophoneInUse, setIsMicrophoneInUse] = useState(false);
  if (isMicrophoneInUse && !isActive) {
    setIsMicrophoneInUse(false);
  }
  // The defaults on iOS are HEIC and QuickTime. The hooks compare targetResolution by identity.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    fileType: 'mp4',
    enableAudio: isAudioEnabled && !isMicrophoneInUse,
  });

  useImperativeHandle(
    ref,
    () =>
      createCameraController({
        cameraRef,
        recorderRef,
        session,
        photoOutput,
        videoOutput,
        isFlashEnabled,
        logger: consoleLogger,
        classifyWriteError,
      }),
    [session, photoOutput, videoOutput, isFlashEnabled],
  );

  /** During a call, iOS interrupts a session with an audio input, and resumes it without one. */
  function handleInterruption(reason: InterruptionReason): void {
    if (reason === 'audio-device-in-use-by-another-client') {
      setIsMicrophoneInUse(true);
    }
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      isActive={isActive}
      device={facing}
      outputs={[photoOutput, videoOutput]}
      constraints={CONSTRAINTS}
      resizeMode="cover"
      // Android's default surface is not clipped by the rounded frame.
      implementationMode="compatible"
      // "device" saves a sideways capture upright. It runs the accelerometer even while inactive.
      orientationSource={isActive ? 'device' : 'interface'}
      allowHapticsAndSystemSoundsPlayback
      allowBackgroundAudioPlayback
      onStarted={session.handleStart}
      onStopped={session.handleStop}
      onInterruptionStarted={handleInterruption}
      onError={onError}
    />
  );
}
