import type { LocalDate, Moment } from '@fernday/domain';
import { pick } from 'es-toolkit/object/pick';

import { useEntryFields } from '@/hooks/journal/useJournal';

const FIELD_NAMES = [
  'ownerId',
  'localDate',
  'state',
  'sealAt',
  'importedFrom',
  'permanentAt',
  'mediaType',
  'mediaKey',
] as const;

export type TodayCapture = Pick<Moment, (typeof FIELD_NAMES)[number]>;

/** Omits the details and the thumbnail, so that their changes do not re-render the whole screen. */
export function useTodayCapture(today: LocalDate): TodayCapture | null | undefined {
  return useEntryFields(today, entry => pick(entry, FIELD_NAMES));
}
