import type { Place } from '@fernday/domain';
import { momentStrings, placeStrings } from '@fernday/strings';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactNode, useState } from 'react';

import { LocationSheet } from '@/components/offers/LocationSheet';
import { PlaceSheet } from '@/components/places/PlaceSheet';
import { Button } from '@/components/ui/Button';
import { MediaCapsule, MediaCapsuleButton } from '@/components/ui/MediaCapsule';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/hooks/device/usePermission';
import { useEntryThumbnail } from '@/hooks/journal/useJournal';
import { useIsLocating, usePlaceAttachment } from '@/hooks/journal/usePlaceAttachment';
import { usePlaceName } from '@/hooks/places/usePlaceName';
import type { EditorMoment } from '@/lib/journal/journalTypes';

const strings = momentStrings.place;

interface PlaceCapsuleProps {
  moment: EditorMoment;
  onRemove(): void;
}

export function PlaceCapsule({ moment, onRemove }: PlaceCapsuleProps): ReactNode {
  const { status } = usePermission('location');
  const isLocating = useIsLocating();
  const { attachCurrentPlace } = usePlaceAttachment();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attachPlace = (): void => attachCurrentPlace(moment.localDate);

  if (moment.place) {
    return <AttachedPlaceCapsule moment={moment} place={moment.place} onRemove={onRemove} />;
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

function AttachedPlaceCapsule({
  moment,
  place,
  onRemove,
}: PlaceCapsuleProps & { place: Place }): ReactNode {
  const placeName = usePlaceName(moment);
  const thumbnail = useEntryThumbnail(moment.localDate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MediaCapsuleButton
        label={placeName ?? place.label}
        icon={MapPin}
        accessibilityHint={placeStrings.showOnMap}
        onPress={() => setIsSheetOpen(true)}
        className="shrink"
      />
      {thumbnail && (
        <PlaceSheet
          moment={{ ...moment, ...thumbnail }}
          place={place}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        >
          <Button
            variant="destructiveTinted"
            icon={MapPinOff}
            label={strings.remove}
            onPress={onRemove}
            className="-mt-1.5"
          />
          <Text variant="caption" tone="muted" className="-mt-1.5 text-center">
            {moment.visibility === 'globe' ? strings.removeGlobeBody : strings.removeBody}
          </Text>
        </PlaceSheet>
      )}
    </>
  );
}
