import { isSealed, type Moment } from '@fernday/domain';
import fc from 'fast-check';

import { isNarrower } from './outbox/visibility';
import { parseCapturedAt } from './testing/simulatedUser';
import { runSimulation, type SimulationResult } from './testing/simulation';
import { eventsArbitrary } from './testing/simulationActions';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 2_000;

function getContent(moment?: Moment) {
  const { mediaKey, thumbKey, mood, note, place, weather, sealAt } = moment ?? {};
  return { mediaKey, thumbKey, mood, note, place, weather, sealAt };
}

function expectOneOwnCaptureEachDay({ server, captures }: SimulationResult) {
  for (const { ownerId, localDate, capturedAt, mediaKey, thumbKey } of server.moments.values()) {
    expect(captures.get(capturedAt)).toMatchObject({ userId: ownerId, localDate });
    expect(parseCapturedAt(server.media.get(mediaKey))).toBe(capturedAt);
    expect(parseCapturedAt(server.media.get(thumbKey))).toBe(capturedAt);
  }
}

function expectPhonesToMatchServer({ snapshots }: SimulationResult) {
  for (const { entries, serverMoments } of snapshots) {
    const unsyncableDates = entries
      .filter(({ syncStatus }) => syncStatus.kind === 'local-only')
      .map(entry => entry.localDate);
    const isSyncable = (moment: Moment) => !unsyncableDates.includes(moment.localDate);
    const expectedEntries = serverMoments
      .map(moment => ({
        ...moment,
        syncStatus: { kind: expect.stringMatching(/^(partly-)?saved$/) },
        audienceStatus: { kind: 'confirmed' },
      }))
      .sort((first, second) => first.localDate.localeCompare(second.localDate));
    expect(entries.filter(isSyncable)).toEqual(expectedEntries.filter(isSyncable));
  }
}

function expectReportedAudienceToCoverServer({ audienceReports }: SimulationResult) {
  const narrowerReports = audienceReports.filter(({ reportedVisibility, knownVisibility }) =>
    isNarrower(reportedVisibility, knownVisibility),
  );
  expect(narrowerReports).toEqual([]);
}

function expectNoLostCapture({ server, captures, finalSnapshots }: SimulationResult) {
  const storedCaptures = [
    ...[...server.moments.values()].map(moment => moment.capturedAt),
    ...finalSnapshots.flatMap(snapshot => snapshot.unsavedCaptures),
  ];
  for (const [capturedAt, { isSaved, isDiscarded }] of captures) {
    if (isSaved && !isDiscarded) {
      expect(storedCaptures).toContain(capturedAt);
    }
  }
}

function expectSealedContentUnchanged({ serverWrites }: SimulationResult) {
  for (const { time, before, after } of serverWrites) {
    if (before && isSealed(before, time)) {
      expect(getContent(after)).toEqual(getContent(before));
    }
  }
}

function expectOnlyChosenVisibilities({ server, captures }: SimulationResult) {
  const exposedMoments = [...server.moments.values()].filter(({ capturedAt, visibility }) =>
    captures.get(capturedAt)?.allowedVisibilities.every(allowed => isNarrower(allowed, visibility)),
  );
  expect(exposedMoments).toEqual([]);
}

function expectNoOrphanMedia({ server, finalSnapshots }: SimulationResult) {
  // The server's media sweep, which is not simulated, clears the days that missed their deadline.
  const sweptPrefixes = finalSnapshots
    .flatMap(snapshot => snapshot.entries)
    .filter(entry => entry.syncStatus.kind === 'local-only')
    .map(entry => `moments/${entry.ownerId}/${entry.localDate}/`);
  const storedKeys = [...server.media.keys()].filter(
    key => !sweptPrefixes.some(prefix => key.startsWith(prefix)),
  );
  const referencedKeys = [...server.moments.values()].flatMap(moment => [
    moment.mediaKey,
    moment.thumbKey,
  ]);
  expect(storedKeys.sort()).toEqual(referencedKeys.sort());
  for (const { unsavedCaptures, outboxCaptures } of finalSnapshots) {
    expect(new Set(outboxCaptures)).toEqual(new Set(unsavedCaptures));
  }
}

it(
  'maintains every invariant in any sequence of actions and faults',
  async () => {
    // Removes the jitter of retries, so that a seed always gives the same run.
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const property = fc.asyncProperty(
      eventsArbitrary,
      fc.infiniteStream(fc.noBias(fc.nat(1_000)), { noHistory: true }),
      async (events, randomNumbers) => {
        const result = await runSimulation(events, randomNumbers);

        expectOneOwnCaptureEachDay(result);
        expectPhonesToMatchServer(result);
        expectReportedAudienceToCoverServer(result);
        expectNoLostCapture(result);
        expectSealedContentUnchanged(result);
        expectOnlyChosenVisibilities(result);
        expectNoOrphanMedia(result);
      },
    );

    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
