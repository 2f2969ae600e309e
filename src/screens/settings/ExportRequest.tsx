import type { ExportVolume, ReadyExportJob } from '@fernday/domain';
import { exportStrings } from '@fernday/strings';
import { sumBy } from 'es-toolkit/math/sumBy';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import PackageOpen from 'lucide-react-native/icons/package-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { JobCard } from '@/components/jobs/JobCard';
import { Button } from '@/components/ui/Button';
import { Notice, NoticeLink } from '@/components/ui/Notice';

import { ExportLayout } from './ExportLayout';
import { useExportTimes } from './useExportTimes';

const STATUS_ICONS = {
  none: Package,
  queued: PackageOpen,
  failed: CircleAlert,
  outdated: RefreshCw,
  expired: Clock,
};

interface ExportRequestProps {
  status: keyof typeof STATUS_ICONS;
  storedVolumes: ExportVolume[];
  /** An export that can still be downloaded instead of a new one. */
  earlierJob: ReadyExportJob | null;
  isRequesting: boolean;
  onRequest(): void;
  onChooseJob(jobId: string): void;
}

/** The Export screen while there is no current export to download. */
export function ExportRequest({
  status,
  storedVolumes,
  earlierJob,
  isRequesting,
  onRequest,
  onChooseJob,
}: ExportRequestProps): ReactNode {
  const { title, body, action } = exportStrings.states[status];
  const isQueued = status === 'queued';
  const archivedMomentCount = sumBy(storedVolumes, volume => volume.momentCount);
  return (
    <ExportLayout
      action={<Button label={action} isLoading={isQueued || isRequesting} onPress={onRequest} />}
    >
      <JobCard
        icon={STATUS_ICONS[status]}
        title={title}
        body={
          isQueued && archivedMomentCount > 0
            ? exportStrings.formatPackingProgress(archivedMomentCount)
            : body
        }
        isError={status === 'failed'}
      />
      {earlierJob && !isQueued && (
        <EarlierExportNotice job={earlierJob} onChoose={() => onChooseJob(earlierJob.id)} />
      )}
    </ExportLayout>
  );
}

function EarlierExportNotice({
  job,
  onChoose,
}: {
  job: ReadyExportJob;
  onChoose(): void;
}): ReactNode {
  const { creationTime } = useExportTimes(job);
  return (
    <Notice
      icon={Clock}
      iconColor="grey"
      title={exportStrings.formatEarlierTitle(creationTime)}
      body={exportStrings.earlierBody}
    >
      <NoticeLink label={exportStrings.openEarlier} onPress={onChoose} />
    </Notice>
  );
}
