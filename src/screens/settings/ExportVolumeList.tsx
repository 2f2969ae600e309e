import type { ExportVolume } from '@fernday/domain';
import { exportStrings } from '@fernday/strings';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Touchable } from '@/components/ui/Touchable';
import type { VolumeProgress } from '@/lib/export/downloadProgress';

interface ExportVolumeListProps {
  volumes: ExportVolume[];
  progress: VolumeProgress[];
  /** Adds a download button to each row. */
  onDownload?(volumeIndex: number): void;
}

export function ExportVolumeList({
  volumes,
  progress,
  onDownload,
}: ExportVolumeListProps): ReactNode {
  return (
    <ListGroup title={exportStrings.formatVolumesTitle(volumes.length)}>
      {volumes.map(({ byteCount, dateRange, fileKey }, index) => {
        const isSaved = progress[index]?.isSaved ?? false;
        return (
          <View key={fileKey} className="flex-row items-center">
            <View className="flex-1">
              <InfoRow
                icon={isSaved ? Check : Package}
                iconColor={isSaved ? 'green' : 'grey'}
                title={exportStrings.formatVolumeStatus(index + 1, byteCount, isSaved)}
                body={dateRange ? exportStrings.formatDateRange(dateRange) : ''}
              />
            </View>
            {onDownload && (
              <Touchable
                aria-label={exportStrings.formatVolumeLabel(index + 1, volumes.length)}
                onPress={() => onDownload(index)}
                className="-mr-2 h-11 w-11 items-center justify-center"
              >
                <Icon icon={Download} size={20} tone="accent" />
              </Touchable>
            )}
          </View>
        );
      })}
    </ListGroup>
  );
}
