import type { Moment } from '@fernday/domain';
import { formatSyncStatus, momentStrings } from '@fernday/strings';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { useIsSealed } from '@/hooks/device/useClock';
import type { SyncStatus } from '@/lib/journal/journalTypes';

import { SYNC_STATUS_ICONS } from './momentIcons';

interface StatusCapsulesProps {
  moment: Moment;
  syncStatus?: SyncStatus;
}

export function StatusCapsules({ moment, syncStatus }: StatusCapsulesProps): ReactNode {
  const isSealed = useIsSealed(moment);
  return (
    <View className="pointer-events-none flex-row flex-wrap justify-between gap-2">
      <MediaCapsule
        icon={isSealed ? Lock : LockOpen}
        label={isSealed ? momentStrings.sealed : momentStrings.sealsAtMidnight}
      />
      {syncStatus && (
        <MediaCapsule
          icon={SYNC_STATUS_ICONS[syncStatus.kind]}
          label={formatSyncStatus(syncStatus)}
        />
      )}
    </View>
  );
}
