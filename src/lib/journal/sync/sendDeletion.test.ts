import { MIDNIGHT, NOW, SERVER_MOMENT } from '../testing/changeFactory';
import { planDeletion } from './sendDeletion';

const deletion = { deletedAt: NOW.getTime(), mediaKeys: [SERVER_MOMENT.mediaKey] };
const earlierRetake = { ...SERVER_MOMENT, mediaKey: 'unseen.jpg' };
const laterRetake = { ...earlierRetake, capturedAt: deletion.deletedAt + 1 };

it.each([
  ['the capture that the user saw', SERVER_MOMENT, NOW, 'delete', null],
  ['a missing moment', null, NOW, undefined, null],
  ['a sealed moment', SERVER_MOMENT, MIDNIGHT, undefined, 'sealed'],
  [
    'an unseen capture from before the deletion',
    earlierRetake,
    NOW,
    undefined,
    'retaken-elsewhere',
  ],
  ['a capture from after the deletion', laterRetake, NOW, undefined, null],
])('plans the deletion of %s', (_name, moment, now, expectedWriteKind, expectedReason) => {
  const { write, retentionReason } = planDeletion(deletion, moment, now);

  expect([write?.kind, retentionReason]).toEqual([expectedWriteKind, expectedReason]);
});
