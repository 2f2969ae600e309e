import type { Moment } from '@fernday/domain';
import { momentStrings } from '@fernday/strings';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactNode, useState } from 'react';

import { LocationSheet } from '@/components/offers/LocationSheet';
import { MediaCapsule, MediaCapsuleButton } from '@/components/ui/MediaCapsule';
import { usePermission } from '@/hooks/device/usePermission';
import { useIsLocating, usePlaceAttachment } from '@/hooks/journal/usePlaceAttachment';

import { RemovableCapsule } from './RemovableCapsule';

const strings = momentStrings.place;

interface PlaceCapsuleProps {
  moment: Pick<Moment, 'localDate' | 'place' | 'visibility'>;
  onRemove(): void;
}

export function PlaceCapsule({ moment, onRemove }: PlaceCapsuleProps): ReactNode {
  const { status } = usePermission('location');
  const isLocating = useIsLocating();
  const { attachCurrentPlace } = usePlaceAttachment();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attachPlace = (): void => attachCurrentPlace(moment.localDate);

  if (moment.place) {
    const body = moment.visibility === 'globe' ? strings.removeGlobeBody : strings.removeBody;
    return (
      <RemovableCapsule
        label={moment.place.label}
        icon={MapPin}
        confirmation={{ title: strings.removeTitle, body, confirmLabel: strings.remove }}
        onRemove={onRemove}
      />
    );
  }
  return (
    <>
      {isLocating ? (
        <MediaCapsule label={strings.locating} icon={MapPin} />
      ) : (
        <MediaCapsuleButton
          label={strings.add}
          icon={status === 'denied' ? MapPinOff : MapPinPlus}
          onPress={status === 'granted' ? attachPlace : () => setIsSheetOpen(true)}
          className="shrink"
        />
      )}
      <LocationSheet
        isOpen={isSheetOpen}
        onGranted={attachPlace}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
