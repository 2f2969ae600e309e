import { commonStrings, todayStrings } from '@fernday/strings';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';

import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { usePermission } from '@/hooks/device/usePermission';

const strings = todayStrings.permission;

/** Explains the camera permission before the system asks, and after the user has denied it. */
export function CameraPermissionPrompt({ onCancel }: { onCancel?: () => void }): ReactNode {
  const { status, requestPermission } = usePermission('camera');
  const microphone = usePermission('microphone');
  const isDenied = status === 'denied';

  /** Requests the microphone now, because a prompt during a hold would end the recording. */
  async function requestPermissions(): Promise<void> {
    if ((await requestPermission()) === 'granted') {
      await microphone.requestPermissionOnce();
    }
  }

  return (
    <ThemeScope colorScheme="dark" className="grow bg-card">
      <EmptyState
        art={
          <BadgedCharacterArt
            character={isDenied ? 'ghost' : 'frog'}
            icon={isDenied ? CameraOff : Camera}
          />
        }
        title={isDenied ? strings.deniedTitle : strings.requestTitle}
        body={isDenied ? strings.deniedBody : strings.requestBody}
      >
        <Button
          label={isDenied ? commonStrings.openSystemSettings : strings.request}
          onPress={requestPermissions}
        />
        {onCancel && (
          <Button label={todayStrings.cancelRetake} variant="plain" onPress={onCancel} />
        )}
      </EmptyState>
    </ThemeScope>
  );
}
