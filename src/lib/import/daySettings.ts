import {
  findNamedPlace,
  getMonthKey,
  getPlaceKey,
  type LocalDate,
  MAX_PLACE_NAME_COUNT,
} from '@fernday/domain';

import type { PlannedDay } from './batchFiles';
import type { ImportContext } from './importContext';

/** Hides a day and names its place as the exported account did. Never replaces a place's name. */
export async function applyDaySettings(
  { updateUser, userStore }: ImportContext,
  { coordinates, isHidden, localDate, placeName }: PlannedDay,
): Promise<void> {
  if (isHidden) {
    await updateUser({ kind: 'hidden-date', localDate, isHidden });
  }
  const { placeNames = {} } = userStore.getState();
  if (!coordinates || !placeName || findNamedPlace(placeNames, coordinates)?.name === placeName) {
    return;
  }
  const placeKey = getPlaceKey(coordinates);
  if (!(placeKey in placeNames) && Object.keys(placeNames).length < MAX_PLACE_NAME_COUNT) {
    await updateUser({ kind: 'place-name', placeKey, name: placeName });
  }
}

/** Returns the hidden dates whose moments an undo would remove now. */
export async function listUndoableHiddenDates({
  journal,
  services,
  userStore,
}: ImportContext): Promise<LocalDate[]> {
  const { hiddenDates } = userStore.getState();
  await journal.loadMonths(hiddenDates.map(getMonthKey));
  const nowMs = services.clock.now().getTime();
  return hiddenDates.filter(localDate => nowMs < (journal.getEntry(localDate)?.permanentAt ?? 0));
}
