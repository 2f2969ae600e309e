import { commonStrings, offerStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/hooks/app/useServices';
import { usePermission } from '@/hooks/device/usePermission';
import { useToast } from '@/hooks/ui/useToast';

const strings = offerStrings.place;

interface LocationSheetProps {
  isOpen: boolean;
  /** Called when the user grants the permission in the system's prompt. */
  onGranted?(): void;
  onClose(): void;
}

/** Explains the location permission, then shows its prompt or, once it is answered, system settings. */
export function LocationSheet({ isOpen, onGranted, onClose }: LocationSheetProps): ReactNode {
  const { permissions } = useServices();
  const { showErrorToast } = useToast();
  const { status = 'undetermined', requestPermission } = usePermission('location');
  const isAnswered = status === 'granted' || status === 'denied';

  async function changePermission(): Promise<void> {
    onClose();
    if (status === 'granted') {
      await permissions.openSystemSettings();
    } else if ((await requestPermission()) === 'granted') {
      onGranted?.();
    }
  }

  return (
    <ConfirmSheet
      {...strings.sheets[isAnswered ? status : 'request']}
      isOpen={isOpen}
      confirmLabel={isAnswered ? commonStrings.openSystemSettings : strings.confirm}
      cancelLabel={commonStrings.notNow}
      onConfirm={() => changePermission().catch(showErrorToast)}
      onClose={onClose}
    />
  );
}
