import type { Moment } from '@fernday/domain';
import { placeStrings } from '@fernday/strings';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { usePlaceName } from '@/hooks/places/usePlaceName';

import { PlaceSheet } from './PlaceSheet';

/** The place of the user's or a friend's `moment`, which opens on a small map. */
export function PlaceChip({ moment }: { moment: Moment }): ReactNode {
  const placeName = usePlaceName(moment);
  const [isOpen, setIsOpen] = useState(false);
  const { place } = moment;
  return (
    place && (
      <>
        <Chip
          icon={MapPin}
          label={placeName ?? place.label}
          accessibilityHint={placeStrings.showOnMap}
          onPress={() => setIsOpen(true)}
        />
        <PlaceSheet
          moment={moment}
          place={place}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      </>
    )
  );
}
