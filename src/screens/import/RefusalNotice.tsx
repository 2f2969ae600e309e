import { getErrorMessage, importStrings } from '@fernday/strings';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

/** Says why the picked files were refused. Unlike a toast, it stays until the next attempt. */
export function RefusalNotice({
  error,
  onDismiss,
}: {
  error: Error;
  onDismiss(): void;
}): ReactNode {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <Notice
      icon={FileX}
      iconColor="red"
      title={importStrings.refusalTitle}
      body={message}
      onDismiss={onDismiss}
    />
  );
}
