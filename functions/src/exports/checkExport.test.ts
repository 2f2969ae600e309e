import { MINUTE_MS } from '@fernday/domain';

import { createMoment, createUser } from '../testing/factories';
import { setUpTestBackend } from '../testing/testBackend';
import { runExport } from './testing/exportActions';

const backend = setUpTestBackend();
const { firestore } = backend;

const checkExport = () => backend.invokeCallable('checkExport', 'ada', {});

beforeEach(async () => {
  await createUser(backend, 'ada');
  await createMoment(backend, { ownerId: 'ada' });
  await runExport(backend, 'ada');
  backend.clock.advanceTime(MINUTE_MS);
});

it('reports an export of an unchanged account as current', async () => {
  expect(await checkExport()).toEqual({ isCurrent: true });
});

it.each<[string, () => Promise<unknown>]>([
  [
    'an edit',
    () =>
      firestore
        .doc('moments/ada_2027-03-05')
        .update({ note: 'Edited', updatedAt: backend.clock.now() }),
  ],
  ['a new moment', () => createMoment(backend, { ownerId: 'ada', localDate: '2027-03-04' })],
  ['a deletion', () => firestore.doc('moments/ada_2027-03-05').delete()],
  ['a new place name', () => firestore.doc('users/ada').update({ placeNames: { '0_0': 'Boat' } })],
  ['a profile change', () => firestore.doc('users/ada').update({ displayName: 'Ada L.' })],
])('reports an export as not current after %s', async (_name, changeAccount) => {
  await changeAccount();

  expect(await checkExport()).toEqual({ isCurrent: false });
});
