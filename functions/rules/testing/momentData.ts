import { getLocalDate, HOUR_MS } from '@fernday/domain';
import { serverTimestamp } from 'firebase/firestore/lite';

import { buildMoment, toDocumentData } from '../../src/testing/documentBuilders';

export const PLACE = { lat: 52.52, lon: 13.4, label: '52.52° N, 13.40° E' };
export const WEATHER = { tempC: -3.5, symbol: 'snow', fetchedAt: new Date(0) };

/**
 * Returns a moment of ada as her phone would create it. Rules read the real clock, so tests give
 * `sealAt` relative to it. `localDate` defaults to a date that ends at `sealAt` in some time zone.
 */
export function buildDraft(
  sealAt = Date.now() + HOUR_MS,
  localDate = getLocalDate(new Date(sealAt - 12 * HOUR_MS), 'UTC'),
) {
  const moment = buildMoment(new Date(), { ownerId: 'ada', localDate, sealAt, state: 'draft' });
  return {
    path: `moments/ada_${localDate}`,
    keyPrefix: `moments/ada/${localDate}/`,
    data: { ...toDocumentData(moment), createdAt: serverTimestamp(), updatedAt: serverTimestamp() },
  };
}

export function withUpdateTime(fields: object): object {
  return { updatedAt: serverTimestamp(), ...fields };
}
