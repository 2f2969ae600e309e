import { commonStrings, historyStrings } from '@fernday/strings';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/hooks/app/useSession';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useJournalSummary } from '@/hooks/journal/useJournal';

interface RestoreNoticeProps {
  /** Describes the content that is missing until the restore completes. */
  body: string;
  className?: string;
}

/** Shows the restore status beside partially restored content. */
export function RestoreNotice({ body, className }: RestoreNoticeProps): ReactNode {
  const { journal } = useSession();
  const isOnline = useIsOnline();
  const hasFailed = useJournalSummary().restoreError !== null;
  const onlineTitle = hasFailed ? historyStrings.restorePaused : historyStrings.restoreNotice.title;
  return (
    <View className={className}>
      <Notice
        icon={CloudDownload}
        iconColor="blue"
        title={isOnline ? onlineTitle : historyStrings.restorePausedTitle}
        body={body}
      >
        {hasFailed && (
          <Button
            label={commonStrings.retry}
            variant="tinted"
            size="small"
            onPress={journal.retryRestore}
          />
        )}
      </Notice>
    </View>
  );
}
