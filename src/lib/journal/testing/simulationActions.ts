import { createPlace, HOUR_MS, MINUTE_MS, MOODS, SECOND_MS, VISIBILITIES } from '@fernday/domain';
import fc from 'fast-check';

import type { MomentDetails } from '../journalTypes';

const visibilityArbitrary = fc.constantFrom(...VISIBILITIES);

const detailsArbitrary: fc.Arbitrary<Partial<MomentDetails>> = fc.oneof(
  { weight: 4, arbitrary: fc.record({ visibility: visibilityArbitrary }) },
  fc.record({ mood: fc.constantFrom(null, ...MOODS) }),
  fc.record({ note: fc.constantFrom(null, 'Low tide', 'High tide') }),
  fc.record({ place: fc.constantFrom(createPlace({ lat: 52.52, lon: 13.4 }), null) }),
  fc.record({ taggedUserIds: fc.subarray(['cleo', 'dev']) }),
);

function defineAction<const Kind extends string, Fields>(
  kind: Kind,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc.record(fields).map(values => ({ kind, ...(values as Fields) }));
  return { weight, arbitrary };
}

const captureAction = defineAction('capture', 6, {
  mediaType: fc.constantFrom('photo', 'video'),
  visibility: fc.constantFrom('private', 'friends'),
});

const actionArbitrary = fc.oneof(
  captureAction,
  defineAction('edit', 6, { dayOffset: fc.constantFrom(0, 0, -1), details: detailsArbitrary }),
  defineAction('delete', 2, {}),
  defineAction('discard', 1, {}),
  defineAction('choose-alternative', 4, {}),
  defineAction('leave-app', 3, {}),
  defineAction('run-background-task', 2, { isColdStart: fc.boolean() }),
  defineAction('toggle-network', 3, {}),
  defineAction('drop-response', 2, { requestCount: fc.nat(5) }),
  defineAction('kill', 2, {}),
  defineAction('switch-account', 1, {}),
  defineAction('wait', 2, { durationMs: fc.constantFrom(5 * SECOND_MS, MINUTE_MS, 30 * HOUR_MS) }),
  defineAction('midnight', 1, {}),
  defineAction('run-seal-job', 1, {}),
  defineAction('travel', 1, {
    timeZone: fc.constantFrom('Europe/Berlin', 'Pacific/Auckland', 'Pacific/Honolulu'),
  }),
);

/** An action on one of two phones. Only `stepCount` I/O steps run before the next one begins. */
const eventArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: actionArbitrary,
  stepCount: fc.nat(120),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type SimulationAction = ValueOf<typeof actionArbitrary>;
export type SimulationEvent = ValueOf<typeof eventArbitrary>;

/** Both phones capture while one is offline. Random events alone rarely complete such a conflict. */
const conflictArbitrary = fc
  .tuple(fc.constantFrom(0, 1), captureAction.arbitrary, captureAction.arbitrary)
  .map(([offlinePhoneIndex, firstCapture, secondCapture]): SimulationEvent[] => [
    { phoneIndex: offlinePhoneIndex, action: { kind: 'toggle-network' }, stepCount: 0 },
    { phoneIndex: 0, action: firstCapture, stepCount: 300 },
    { phoneIndex: 1, action: secondCapture, stepCount: 300 },
    { phoneIndex: offlinePhoneIndex, action: { kind: 'toggle-network' }, stepCount: 60 },
  ]);

export const eventsArbitrary = fc
  .tuple(
    fc.option(conflictArbitrary, { freq: 2, nil: [] }),
    fc.array(eventArbitrary, { maxLength: 40, size: 'max' }),
  )
  .map(([initialEvents, events]) => [...initialEvents, ...events]);
