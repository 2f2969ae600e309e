import type { Moment } from '@fernday/domain';
import { formatWeather, momentStrings } from '@fernday/strings';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { MoodChip } from './MoodChip';
import { PlaceChip } from './PlaceChip';
import { RemovableChip } from './RemovableChip';
import { TagChip } from './TagChip';
import { useUpdateDetails } from './useUpdateDetails';
import { VisibilitySelector } from './VisibilitySelector';

interface MomentEditorProps {
  moment: Moment;
  /**
   * Opens the screen's `NoteSheet`. This editor unmounts at midnight, which would discard the typed
   * text.
   */
  onEditNote(): void;
}

/** The controls of an unsealed moment. */
export function MomentEditor({ moment, onEditNote }: MomentEditorProps): ReactNode {
  const updateDetails = useUpdateDetails(moment.localDate);
  return (
    <Card className="gap-2 px-3.5 pb-3 pt-2">
      <Touchable
        aria-label={momentStrings.note.formatEditLabel(moment.note)}
        onPress={onEditNote}
        className="-mb-1 min-h-11 justify-center px-0.5 py-1"
      >
        <Text tone={moment.note ? 'default' : 'muted'}>
          {moment.note ?? momentStrings.note.placeholder}
        </Text>
      </Touchable>
      <View className="flex-row flex-wrap gap-x-1.5">
        <MoodChip mood={moment.mood} onChange={mood => updateDetails({ mood })} />
        <TagChip moment={moment} />
        <PlaceChip moment={moment} onRemove={() => updateDetails({ place: null })} />
        {moment.weather && (
          <RemovableChip
            label={formatWeather(moment.weather)}
            icon={CloudSun}
            confirmation={momentStrings.removeWeather}
            onRemove={() => updateDetails({ weather: null })}
          />
        )}
      </View>
      <VisibilitySelector moment={moment} />
    </Card>
  );
}
