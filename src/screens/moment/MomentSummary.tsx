import type { Moment } from '@fernday/domain';
import { commonStrings, formatWeather, momentStrings, visibilityNames } from '@fernday/strings';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { VisibilitySelector } from '@/components/editor/VisibilitySelector';
import { VISIBILITY_ICONS } from '@/components/moment/momentIcons';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useEffectiveVisibility } from '@/hooks/device/useClock';

/** The read-only details of a moment. Its owner can still change who sees it. */
export function MomentSummary({
  moment,
  isOwner,
}: {
  moment: Moment;
  isOwner: boolean;
}): ReactNode {
  return (
    <>
      {moment.note !== null && <Text selectable>{moment.note}</Text>}
      <View className="flex-row flex-wrap gap-x-1.5">
        {moment.place && <Chip icon={MapPin} label={moment.place.label} />}
        {moment.weather && <Chip icon={CloudSun} label={formatWeather(moment.weather)} />}
        <VisibilityChip moment={moment} isEditable={isOwner} />
      </View>
    </>
  );
}

function VisibilityChip({
  moment,
  isEditable,
}: {
  moment: Moment;
  isEditable: boolean;
}): ReactNode {
  const visibility = useEffectiveVisibility(moment);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        icon={VISIBILITY_ICONS[visibility]}
        label={visibilityNames[visibility]}
        accessibilityLabel={momentStrings.visibility.formatChipLabel(visibility)}
        hasMenu={isEditable}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={momentStrings.visibility.title}
        onClose={() => setIsSheetOpen(false)}
      >
        <VisibilitySelector moment={moment} />
        <Button label={commonStrings.done} variant="tinted" onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}
