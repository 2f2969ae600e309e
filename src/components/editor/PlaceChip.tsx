import type { Moment } from '@fernday/domain';
import { commonStrings, momentStrings } from '@fernday/strings';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { usePermission } from '@/hooks/device/usePermission';
import { usePlaceAttachment } from '@/hooks/journal/usePlaceAttachment';
import { useToast } from '@/hooks/ui/useToast';

import { RemovableChip } from './RemovableChip';

const strings = momentStrings.place;

interface PlaceChipProps {
  moment: Pick<Moment, 'localDate' | 'place' | 'visibility'>;
  onRemove(): void;
}

export function PlaceChip({ moment, onRemove }: PlaceChipProps): ReactNode {
  const { status, requestPermission } = usePermission('location');
  const { isLocating, attachCurrentPlace } = usePlaceAttachment();
  const { showToast } = useToast();

  function addPlace(): void {
    requestPermission()
      .then(() => attachCurrentPlace(moment.localDate))
      .catch(() => showToast(strings.unavailable));
  }

  if (moment.place) {
    const body = moment.visibility === 'globe' ? strings.removeGlobeBody : strings.removeBody;
    return (
      <RemovableChip
        label={moment.place.label}
        icon={MapPin}
        confirmation={{ title: strings.removeTitle, body, confirmLabel: strings.remove }}
        onRemove={onRemove}
      />
    );
  }
  if (status === 'denied') {
    return <LocationDeniedChip onConfirm={addPlace} />;
  }
  if (isLocating) {
    return <Chip label={strings.locating} icon={MapPin} />;
  }
  return <Chip label={strings.add} icon={MapPinPlus} onPress={addPlace} />;
}

function LocationDeniedChip({ onConfirm }: { onConfirm(): void }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip label={strings.add} icon={MapPinOff} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={strings.deniedTitle}
        body={strings.deniedBody}
        confirmLabel={commonStrings.openSystemSettings}
        cancelLabel={commonStrings.notNow}
        onConfirm={onConfirm}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
