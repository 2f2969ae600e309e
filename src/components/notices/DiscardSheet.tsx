import { syncStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useToast } from '@/hooks/ui/useToast';

interface DiscardSheetProps {
  isOpen: boolean;
  onDiscard(): Promise<void>;
  onClose(): void;
}

/** Requests confirmation before `onDiscard` deletes data that has no server copy. */
export function DiscardSheet({ isOpen, onDiscard, onClose }: DiscardSheetProps): ReactNode {
  const { showErrorToast } = useToast();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={syncStrings.discardTitle}
      body={syncStrings.discardBody}
      confirmLabel={syncStrings.discard}
      isDestructive
      onConfirm={() => onDiscard().then(onClose, showErrorToast)}
      onClose={onClose}
    />
  );
}
