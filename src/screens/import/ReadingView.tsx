import { commonStrings, importStrings } from '@fernday/strings';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { JobCard } from '@/components/jobs/JobCard';
import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { useSession } from '@/hooks/app/useSession';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { useKeepAwake } from '@/hooks/device/useKeepAwake';

const strings = importStrings.reading;

/** `fraction` is null while the picker is open or copies the files. */
export function ReadingView({ fraction }: { fraction: number | null }): ReactNode {
  const { importer } = useSession();
  useKeepAwake(useIsScreenVisible());
  const title = fraction === null ? strings.openingTitle : strings.title;
  return (
    <StackScreen
      title={importStrings.title}
      action={
        <Button label={commonStrings.cancel} variant="neutral" onPress={importer.cancelReading} />
      }
    >
      <JobCard icon={CalendarSearch} title={title} body={strings.body}>
        <View className="mt-3 h-6 justify-center self-stretch">
          {fraction === null ? <Spinner /> : <ProgressBar label={title} fraction={fraction} />}
        </View>
      </JobCard>
    </StackScreen>
  );
}
