import { commonStrings, getErrorMessage } from '@fernday/strings';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useDeviceState';

import { BadgedCharacterArt } from './Artwork';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      art={<BadgedCharacterArt character="ghost" icon={CloudOff} />}
      title={isOnline ? commonStrings.loadFailed : commonStrings.offline}
      body={getErrorMessage(error)}
    >
      <Button label={commonStrings.retry} variant="tinted" onPress={onRetry} />
    </EmptyState>
  );
}
