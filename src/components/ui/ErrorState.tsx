import { commonStrings, getErrorMessage } from '@fernday/strings';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/device/useDeviceState';

import { Button } from './Button';
import { UnreachableState } from './UnreachableState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <UnreachableState
      title={isOnline ? commonStrings.loadFailed : commonStrings.offline}
      body={getErrorMessage(error)}
    >
      <Button label={commonStrings.retry} variant="tinted" onPress={onRetry} />
    </UnreachableState>
  );
}
