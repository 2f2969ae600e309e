import { isSealed, type Moment } from '@fernday/domain';
import isEqual from 'fast-deep-equal';

import type { MomentUpdate } from '@/repositories/momentDocuments';
import type { WritePlan } from '@/repositories/momentTransaction';

import type { PendingChange, VisibilityChoice } from './pendingChange';
import { getAllowedVisibility, getNarrowingFields, getWideningFields } from './visibility';

const PERSONAL_DETAIL_NAMES = ['note', 'place'] as const;

export const NO_WRITE: WritePlan = { write: null };

/** Returns the entries of `fields` whose values differ from those of `moment`. */
export function omitUnchangedFields<Fields extends Partial<Moment>>(
  fields: Fields,
  moment: Moment,
): Partial<Fields> {
  const currentValues: Record<string, unknown> = moment;
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && !isEqual(value, currentValues[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function planUpdate(moment: Moment, update: MomentUpdate, now: Date): WritePlan {
  const visibility = getAllowedVisibility({ ...moment, ...update }, now);
  const fields = omitUnchangedFields({ ...update, visibility }, moment);
  return Object.keys(fields).length > 0 ? { write: { kind: 'update', fields } } : NO_WRITE;
}

export function planNarrowing(
  choice: VisibilityChoice | null,
  moment: Moment | null,
  now: Date,
): WritePlan {
  return moment ? planUpdate(moment, getNarrowingFields(choice, moment), now) : NO_WRITE;
}

/** A moment that is sealed, or whose capture the user has not seen, becomes private instead. */
export function planDeletion(
  { deletedAt, obsoleteKeys }: PendingChange,
  moment: Moment | null,
  now: Date,
): WritePlan {
  if (!moment || deletedAt === null) {
    return NO_WRITE;
  }
  const { localDate, mediaKey, capturedAt } = moment;
  const isObsolete = obsoleteKeys.includes(mediaKey);
  if (isObsolete && !isSealed(moment, now)) {
    return { write: { kind: 'delete', tombstone: { localDate, mediaKey, capturedAt } } };
  }
  return isObsolete || capturedAt <= deletedAt
    ? planNarrowing({ visibility: 'private', mediaKey, chosenAt: deletedAt }, moment, now)
    : NO_WRITE;
}

export function planDetails(
  { details, widening }: PendingChange,
  moment: Moment | null,
  now: Date,
): WritePlan & { isEditable: boolean } {
  if (!moment) {
    return { isEditable: false, ...NO_WRITE };
  }
  const wideningFields = getWideningFields(widening, moment);
  if (!isSealed(moment, now)) {
    return { isEditable: true, ...planUpdate(moment, { ...details, ...wideningFields }, now) };
  }
  // Widening would expose a sealed note or place that the user meant to replace or remove first.
  const refusedDetails = omitUnchangedFields(details, moment);
  const isExposing = PERSONAL_DETAIL_NAMES.some(
    name => name in refusedDetails && moment[name] !== null,
  );
  return {
    isEditable: false,
    ...(isExposing ? NO_WRITE : planUpdate(moment, wideningFields, now)),
  };
}
