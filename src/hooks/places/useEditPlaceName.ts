import type { Coordinates } from '@fernday/domain';
import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/app/useRequiredContext';

type EditPlaceName = (place: Coordinates) => void;

export const EditPlaceNameContext = createContext<EditPlaceName | null>(null);

/** Returns a function that opens the sheet of the screen's `PlaceNameSheetProvider`. */
export function useEditPlaceName(): EditPlaceName {
  return useRequiredContext(EditPlaceNameContext, 'EditPlaceNameContext');
}
