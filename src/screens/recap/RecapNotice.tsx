import { commonStrings, recapStrings } from '@fernday/strings';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { countFailedImages, type PosterImageLoader } from '@/lib/recap/posterImageLoader';

interface RecapNoticeProps {
  imageLoader: PosterImageLoader;
  isRetrying: boolean;
  onRetry(): void;
}

/** Reports the images that failed to load. Renders nothing when there are none. */
export function RecapNotice({ imageLoader, isRetrying, onRetry }: RecapNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  const failedCount = useStore(imageLoader.store, countFailedImages);
  if (failedCount === 0) {
    return null;
  }
  return (
    <Notice
      icon={ImageOff}
      iconColor="orange"
      title={recapStrings.formatFailedTitle(failedCount)}
      body={recapStrings.failedBody}
    >
      {isOnline && (
        <Button
          label={commonStrings.retry}
          variant="tinted"
          size="small"
          isLoading={isRetrying}
          onPress={onRetry}
        />
      )}
    </Notice>
  );
}
