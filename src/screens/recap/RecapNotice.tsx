import { commonStrings, recapStrings } from '@fernday/strings';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useJournalSummary } from '@/hooks/journal/useJournal';
import { countFailedImages, type PosterImageLoader } from '@/lib/recap/posterImageLoader';

interface RecapNoticeProps {
  imageLoader: PosterImageLoader;
  isRetrying: boolean;
  onRetry(): void;
}

/** Says why the poster may be incomplete. Renders nothing when it is complete. */
export function RecapNotice({ imageLoader, isRetrying, onRetry }: RecapNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  const { isRestoring } = useJournalSummary();
  const failedCount = useStore(imageLoader.store, countFailedImages);
  if (failedCount === 0 && !isRestoring) {
    return null;
  }
  return (
    <View className="pb-2">
      {isRestoring ? (
        <Notice
          icon={CloudDownload}
          iconColor="blue"
          title={recapStrings.restoringTitle}
          body={recapStrings.restoringBody}
        />
      ) : (
        <Notice
          icon={ImageOff}
          iconColor="orange"
          title={recapStrings.formatFailedTitle(failedCount)}
          body={recapStrings.failedBody}
        >
          {isOnline && (
            <Button label={commonStrings.retry} variant="tinted" size="small" isLoading={isRetrying} onPress={onRetry} />
          )}
        </Notice>
      )}
    </View>
  );
}
