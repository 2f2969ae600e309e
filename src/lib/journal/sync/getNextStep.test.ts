import { DAY_MS } from '@fernday/domain';

import type { PendingChange } from '../outbox/pendingChangeFormat';
import { buildCapture, buildChange, MIDNIGHT, NOW, SERVER_MOMENT } from '../testing/changeFactory';
import { getNextStep, listMediaSteps } from './getNextStep';

const narrowing = { visibility: 'private', chosenAt: 1 } as const;

// Each change has every part of the one before it, and one that is more urgent.
const withUnusedKeys = { unusedKeys: ['old.jpg'] };
const withTags = { ...withUnusedKeys, taggedUserIds: ['ben'] };
const withDetails = { ...withTags, details: { note: 'Low tide' } };
const withCapture = { ...withDetails, capture: buildCapture('uploaded') };
const withNarrowing = { ...withCapture, narrowing };
const withDeletion = { ...withNarrowing, deletion: { deletedAt: 1, mediaKeys: ['old.jpg'] } };

describe('getNextStep', () => {
  it.each<[string | undefined, Partial<PendingChange>]>([
    ['send-deletion', withDeletion],
    ['send-narrowing', withNarrowing],
    ['create-thumbnail', { ...withDetails, capture: buildCapture('captured') }],
    ['compress-media', { ...withDetails, capture: buildCapture('thumbnailCreated') }],
    ['upload-media', { ...withDetails, capture: buildCapture('compressed') }],
    ['commit-capture', withCapture],
    ['send-details', withDetails],
    ['send-details', { widening: { visibility: 'friends', chosenAt: 1, mediaKey: 'old.jpg' } }],
    ['send-tags', withTags],
    ['remove-unused-media', withUnusedKeys],
    [undefined, {}],
  ])('returns %s as step %#', (expectedKind, fields) => {
    expect(getNextStep(buildChange(fields), null, NOW)?.kind).toBe(expectedKind);
  });

  it.each([
    ['conflicts with the stored moment', SERVER_MOMENT, NOW, 'commit-capture'],
    ['meets a sealed moment', SERVER_MOMENT, MIDNIGHT, 'commit-capture'],
    ['has a future date', null, new Date(NOW.getTime() - 3 * DAY_MS), 'verify-capture-date'],
    ['is past its deadline', null, new Date(NOW.getTime() + 3 * DAY_MS), undefined],
  ])('skips the upload of a capture that %s', (_name, storedMoment, now, expectedKind) => {
    const change = buildChange({ capture: buildCapture('compressed') });

    expect(getNextStep(change, storedMoment, now)?.kind).toBe(expectedKind);
  });
});

describe('listMediaSteps', () => {
  it.each([
    ['captured', ['create-thumbnail']],
    ['thumbnailCreated', ['compress-media']],
    ['compressed', ['upload-media']],
    ['uploaded', []],
  ] as const)(
    'continues from the stage %s while a narrowing is pending',
    (stage, expectedKinds) => {
      const change = buildChange({ capture: buildCapture(stage), narrowing });

      expect(listMediaSteps(change, null, NOW).map(step => step.kind)).toEqual(expectedKinds);
    },
  );
});
