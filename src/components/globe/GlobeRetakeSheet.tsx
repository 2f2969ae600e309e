import { globeStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface GlobeRetakeSheetProps {
  isOpen: boolean;
  onKeepOnGlobe(): void;
  /** Also called when the sheet is dismissed, so that new media is never published by default. */
  onShareWithFriends(): void;
}

export function GlobeRetakeSheet({
  isOpen,
  onKeepOnGlobe,
  onShareWithFriends,
}: GlobeRetakeSheetProps): ReactNode {
  const { title, body, confirm, decline } = globeStrings.retake;
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={title}
      body={body}
      confirmLabel={confirm}
      cancelLabel={decline}
      onConfirm={onKeepOnGlobe}
      onClose={onShareWithFriends}
    />
  );
}
