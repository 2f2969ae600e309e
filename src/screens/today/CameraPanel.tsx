import { AppError } from '@fernday/domain';
import { globeStrings, todayStrings } from '@fernday/strings';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/hooks/app/useServices';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { usePermission } from '@/hooks/device/usePermission';
import { useToast } from '@/hooks/ui/useToast';
import type { Shutter } from '@/lib/capture/shutter';
import type { CameraController, CameraFacing } from '@/platform/camera';

import { CameraControls } from './CameraControls';
import { CameraGestures } from './CameraGestures';
import { CameraPermissionPrompt } from './CameraPermissionPrompt';
import { CapturePreview } from './CapturePreview';
import { FailedCaptureSheet } from './FailedCaptureSheet';
import { useCaptureSaving } from './useCaptureSaving';

interface CameraPanelProps {
  shutter: Shutter;
  /** While false the camera is inactive but stays mounted behind the moment. */
  isVisible: boolean;
  isRetaking: boolean;
  scrollHint: ReactNode;
  onRetakeEnd(): void;
}

export function CameraPanel(props: CameraPanelProps): ReactNode {
  const { status } = usePermission('camera');
  // Checked with the camera's, so that the camera is not configured a second time for audio.
  const isAudioEnabled = usePermission('microphone').status === 'granted';
  if (status === 'granted') {
    return <Viewfinder {...props} isAudioEnabled={isAudioEnabled} />;
  }
  return (
    props.isVisible &&
    status !== undefined && (
      <CameraPermissionPrompt onCancel={props.isRetaking ? props.onRetakeEnd : undefined} />
    )
  );
}

function Viewfinder({
  shutter,
  isVisible,
  isRetaking,
  isAudioEnabled,
  scrollHint,
  onRetakeEnd,
}: CameraPanelProps & { isAudioEnabled: boolean }): ReactNode {
  const { CameraView, logger } = useServices();
  const { showToast, showErrorToast } = useToast();
  const isActive = useIsScreenVisible() && isVisible;
  const cameraRef = useRef<CameraController>(null);
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [isFlashEnabled, setIsFlashEnabled] = useState(false);
  const { prepareCapture, globeRetake, saveFailure } = useCaptureSaving(onRetakeEnd);
  const unsavedCapture = (globeRetake ?? saveFailure)?.capture;

  function handleCameraError(error: unknown): void {
    if (error instanceof AppError) {
      showErrorToast(error);
    } else {
      logger.warn('The camera failed', error);
      showToast(todayStrings.camera.failed);
    }
  }

  function startCapture(method: 'takePhoto' | 'recordVideo'): void {
    if (cameraRef.current) {
      shutter[method](cameraRef.current, prepareCapture()).catch(handleCameraError);
    }
  }

  return (
    <View className="absolute inset-0 bg-black">
      <View className="aspect-[3/4] w-full">
        <CameraView
          ref={cameraRef}
          isActive={isActive}
          facing={facing}
          isFlashEnabled={isFlashEnabled}
          isAudioEnabled={isAudioEnabled}
          onError={handleCameraError}
        />
        {isVisible && <CameraGestures key={facing} cameraRef={cameraRef} />}
      </View>
      {isVisible && (
        <CameraControls
          shutter={shutter}
          isAudioEnabled={isAudioEnabled}
          isFlashEnabled={isFlashEnabled}
          scrollHint={scrollHint}
          onTakePhoto={() => startCapture('takePhoto')}
          onRecordVideo={() => startCapture('recordVideo')}
          onToggleFlash={() => setIsFlashEnabled(!isFlashEnabled)}
          onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
          onCancel={isRetaking ? onRetakeEnd : undefined}
        />
      )}
      {unsavedCapture && <CapturePreview capture={unsavedCapture} />}
      {saveFailure && <FailedCaptureSheet failure={saveFailure} />}
      <ConfirmSheet
        isOpen={globeRetake !== null}
        title={globeStrings.retake.title}
        body={globeStrings.retake.body}
        confirmLabel={globeStrings.retake.confirm}
        cancelLabel={globeStrings.retake.decline}
        onConfirm={() => globeRetake?.resolveVisibility('globe')}
        // A dismissal also selects friends, so that new media is never published by default.
        onClose={() => globeRetake?.resolveVisibility('friends')}
      />
    </View>
  );
}
