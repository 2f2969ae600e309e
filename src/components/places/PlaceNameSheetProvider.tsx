import { type Coordinates, getPlaceKey } from '@fernday/domain';
import { type ReactNode, useState } from 'react';

import { EditPlaceNameContext } from '@/hooks/places/useEditPlaceName';

import { PlaceNameSheet } from './PlaceNameSheet';

/** Mounts the sheet outside the moment's editor, whose unmount at midnight would discard the text. */
export function PlaceNameSheetProvider({ children }: { children: ReactNode }): ReactNode {
  // Null until the first edit, so that the form and its library do not load with the screen.
  const [place, setPlace] = useState<Coordinates | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function editPlaceName(nextPlace: Coordinates): void {
    setPlace(nextPlace);
    setIsOpen(true);
  }

  return (
    <EditPlaceNameContext value={editPlaceName}>
      {children}
      {place && (
        <PlaceNameSheet
          key={getPlaceKey(place)}
          place={place}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </EditPlaceNameContext>
  );
}
