import { retainedContentStrings } from '@fernday/strings';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

interface SharingWarningProps {
  warning: string;
  onConfirm(): void;
}

/**
 * An inline confirmation. It is not a sheet, because a sealed moment's selector is already inside
 * one.
 */
export function SharingWarning({ warning, onConfirm }: SharingWarningProps): ReactNode {
  useAnnouncement(warning);
  return (
    <Notice icon={Eye} iconColor="orange" title={retainedContentStrings.shareTitle} body={warning}>
      <Button
        label={retainedContentStrings.shareConfirm}
        variant="tinted"
        size="small"
        onPress={onConfirm}
      />
    </Notice>
  );
}
