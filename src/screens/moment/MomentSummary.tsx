import type { Moment } from '@fernday/domain';
import { formatWeather } from '@fernday/strings';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlaceChip } from '@/components/places/PlaceChip';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

interface MomentSummaryProps {
  moment: Moment;
  audienceChip: ReactNode;
}

/** The read-only details of a moment. */
export function MomentSummary({ moment, audienceChip }: MomentSummaryProps): ReactNode {
  return (
    <>
      {moment.note !== null && <Text selectable>{moment.note}</Text>}
      <View className="flex-row flex-wrap gap-x-1.5">
        <PlaceChip moment={moment} />
        {moment.weather && <Chip icon={CloudSun} label={formatWeather(moment.weather)} />}
        {audienceChip}
      </View>
    </>
  );
}
