import { createPlace, type LocalDate } from '@fernday/domain';

import type { Journal } from '@/lib/journal/journalTypes';
import type { LocationProvider } from '@/platform/location';

/** Adds the current position to the moment of `localDate`, unless it was deleted in the meantime. */
export async function attachPlace(
  location: LocationProvider,
  journal: Journal,
  localDate: LocalDate,
): Promise<void> {
  const place = createPlace(await location.getCoordinates());
  await journal.updateDetails(localDate, { place });
}
