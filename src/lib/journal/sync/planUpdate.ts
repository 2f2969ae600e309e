import type { Moment } from '@fernday/domain';

import { omitUnchangedFields } from '@/lib/journal/outbox/pendingChange';
import { getAllowedVisibility } from '@/lib/journal/outbox/visibility';
import type { MomentUpdate, MomentWrite } from '@/repositories/momentDocuments';

/** Returns the write that applies `update` to `moment`, or null when it changes nothing. */
export function planUpdate(moment: Moment, update: MomentUpdate, now: Date): MomentWrite | null {
  const visibility = getAllowedVisibility({ ...moment, ...update }, now);
  const fields = omitUnchangedFields({ ...update, visibility }, moment);
  return Object.keys(fields).length > 0 ? { kind: 'update', fields } : null;
}
