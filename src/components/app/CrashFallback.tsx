import { commonStrings } from '@fernday/strings';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { title, body, action } = commonStrings.crash;
  return (
    <ScreenScrollView>
      <EmptyState
        art={<BadgedCharacterArt character="slime" icon={Wrench} />}
        title={title}
        body={body}
      >
        <Button label={action} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScreenScrollView>
  );
}
