import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  return (
    message !== undefined && (
      <Text role="alert" variant="caption" weight="medium" tone="destructive" className="px-1">
        {message}
      </Text>
    )
  );
}
