import { formatWeather, momentStrings } from '@fernday/strings';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MomentTags } from '@/components/friends/MomentTags';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import type { EditorMoment } from '@/lib/journal/journalTypes';

import { MoodSelector } from './MoodSelector';
import { PlaceCapsule } from './PlaceCapsule';
import { RemovableCapsule } from './RemovableCapsule';
import { TagChip } from './TagChip';
import { useUpdateDetails } from './useUpdateDetails';

/** The controls of an unsealed moment that sit on its media: the place, the tags and the mood. */
export function MediaEditor({ moment }: { moment: EditorMoment }): ReactNode {
  const updateDetails = useUpdateDetails(moment.localDate);
  return (
    <View className="gap-1" style={PASS_THROUGH_STYLE}>
      <View className="flex-row items-center gap-1.5" style={PASS_THROUGH_STYLE}>
        <PlaceCapsule moment={moment} onRemove={() => updateDetails({ place: null })} />
        {moment.weather && (
          <RemovableCapsule
            label={formatWeather(moment.weather)}
            icon={CloudSun}
            confirmation={momentStrings.removeWeather}
            onRemove={() => updateDetails({ weather: null })}
          />
        )}
        {moment.taggedUserIds.length > 0 && (
          <View className="max-w-[50%]">
            <MomentTags moment={moment} />
          </View>
        )}
        <TagChip moment={moment} />
      </View>
      <MoodSelector mood={moment.mood} onChange={mood => updateDetails({ mood })} />
    </View>
  );
}
