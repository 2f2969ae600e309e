import { HOUR_MS } from '@fernday/domain';

import { buildCapture, buildChange, MIDNIGHT, NOW, SERVER_MOMENT } from '../testing/changeFactory';
import { planCapture } from './planCapture';

const capture = buildCapture('uploaded');
const sentCapture = { ...capture, isCommitSent: true };
const retake = { ...capture, isRetake: true, replacedMediaKeys: [SERVER_MOMENT.mediaKey] };

it.each([
  ['commit', retake, SERVER_MOMENT, NOW],
  ['upload-required', { ...retake, media: buildCapture('compressed').media }, SERVER_MOMENT, NOW],
  ['already-committed', retake, { ...SERVER_MOMENT, mediaKey: 'new.jpg' }, MIDNIGHT],
  ['sealed', retake, SERVER_MOMENT, MIDNIGHT],
  ['conflict', capture, SERVER_MOMENT, NOW],
  ['superseded', capture, { ...SERVER_MOMENT, capturedAt: capture.capturedAt + 1 }, NOW],
])('returns %s for an existing moment', (expectedOutcome, pendingCapture, moment, now) => {
  expect(planCapture(buildChange(), pendingCapture, moment, now).outcome).toBe(expectedOutcome);
});

it.each([
  [-26 * HOUR_MS - 1, 'future-date'],
  [-26 * HOUR_MS, 'commit'],
  [48 * HOUR_MS - 1, 'commit'],
  [48 * HOUR_MS, 'too-late'],
])('at %d ms from sealAt, returns %s for a new moment', (offsetMs, expectedOutcome) => {
  const now = new Date(capture.sealAt + offsetMs);

  expect(planCapture(buildChange(), capture, null, now).outcome).toBe(expectedOutcome);
});

it.each([
  ['commit', capture, -1],
  ['upload-uncertain', sentCapture, -1],
  ['already-deleted', sentCapture, 0],
  ['superseded', capture, 1],
])('returns %s for a deleted moment', (expectedOutcome, pendingCapture, offsetMs) => {
  const tombstone = { ...SERVER_MOMENT, capturedAt: capture.capturedAt + offsetMs };

  const plan = planCapture(buildChange(), pendingCapture, null, NOW, tombstone);

  expect(plan.outcome).toBe(expectedOutcome);
});
