import { importJobStrings, importStrings } from '@fernday/strings';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getJobText } from '@/components/import/getJobText';
import { JobCard } from '@/components/jobs/JobCard';
import { StackScreen } from '@/components/layout/StackScreen';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { useKeepAwake } from '@/hooks/device/useKeepAwake';
import { isImportUndone } from '@/hooks/import/useImportState';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { ImportProgress, JobState } from '@/lib/import/importTypes';

import { MainJobAction, SecondaryJobActions } from './JobActions';
import { JobUndoNotice } from './JobUndoNotice';
import { UnsavedDays } from './UnsavedDays';

/** A screen reader announces the progress at each tenth. */
const ANNOUNCEMENT_STEP_COUNT = 10;

const STATUS_ICONS: Record<JobState['status'], LucideIcon> = {
  running: CloudUpload,
  paused: Pause,
  waiting: Hourglass,
  failed: TriangleAlert,
  finished: Check,
};

const strings = importJobStrings;

export function JobView({ state }: { state: JobState }): ReactNode {
  const { status, progress } = state;
  useKeepAwake(useIsScreenVisible() && status === 'running');
  const text = getJobText(state);
  return (
    <StackScreen title={importStrings.title} action={<MainJobAction state={state} />}>
      {isImportUndone(state) ? (
        <JobCard icon={Undo2} {...text} />
      ) : (
        <>
          <JobCard icon={STATUS_ICONS[status]} isError={status === 'failed'} {...text}>
            {status !== 'finished' && <JobProgress progress={progress} />}
          </JobCard>
          <View className="gap-2.5">
            <UnsavedDays progress={progress} />
            {(status === 'running' || status === 'waiting') && (
              <Notice icon={Smartphone} iconColor="blue" {...strings.keepOpen} />
            )}
            <JobUndoNotice state={state} />
            <SecondaryJobActions state={state} />
          </View>
        </>
      )}
    </StackScreen>
  );
}

function JobProgress({ progress }: { progress: ImportProgress }): ReactNode {
  const { fraction, savedDayCount, totalDayCount } = progress;
  const label = strings.formatProgress(savedDayCount, totalDayCount);
  const stepFraction = Math.floor(fraction * ANNOUNCEMENT_STEP_COUNT) / ANNOUNCEMENT_STEP_COUNT;
  useAnnouncement(stepFraction > 0 ? strings.formatPercentage(stepFraction) : undefined);
  return (
    <View className="mt-4 gap-2 self-stretch">
      <ProgressBar label={label} fraction={fraction} />
      <Text aria-hidden variant="label" className="text-center">
        {label}
      </Text>
    </View>
  );
}
