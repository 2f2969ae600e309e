import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import indexConfig from '../../../../firestore.indexes.json';
import { setUpTestBackend } from '../testBackend';
import { setUpTestClients } from '../testClients';
import { hasIndex } from './hasIndex';
import { recordedQueries } from './recordQueries';

const backend = setUpTestBackend();
const { createClients } = setUpTestClients(backend);
const moments = backend.firestore.collection('moments');
const ownMoments = moments.where('ownerId', '==', 'ada');

/** Empties `recordedQueries`, so that an expected miss does not fail the test. */
const takeResults = () => recordedQueries.splice(0).map(query => hasIndex(indexConfig, query));

it.each([
  ['equality filters on indexed fields', ownMoments.where('mood', '==', 'calm'), true],
  ['an equality filter on an exempted field', ownMoments.where('note', '==', 'a'), false],
  ['a range on one indexed field', moments.where('durationMs', '>', 0), true],
  ['a range on an exempted field', moments.where('sealAt', '>', new Date()), false],
  ['an order that a composite index has', ownMoments.orderBy('localDate', 'desc'), true],
  ['the reverse of a composite index’s order', ownMoments.orderBy('localDate'), false],
  ['a filter and a range on two fields', ownMoments.where('durationMs', '>', 0), false],
  [
    'a count with a filter and a range on two fields',
    ownMoments.where('durationMs', '>', 0).count(),
    false,
  ],
  ['a collection group', backend.firestore.collectionGroup('moments').orderBy('mood'), false],
])('checks a query of the Admin SDK with %s', async (_name, query, expected) => {
  await query.get();

  expect(takeResults()).toEqual([expected]);
});

it('detects a missing index in a transaction', async () => {
  await backend.firestore.runTransaction(transaction =>
    transaction.get(ownMoments.orderBy('mood')),
  );

  expect(takeResults()).toEqual([false]);
});

it('detects a missing index in a read of the app', async () => {
  const collection = lite.collection(createClients('ada').firestoreLite, 'moments');

  await lite.getDocs(
    lite.query(collection, lite.where('ownerId', '==', 'ada'), lite.orderBy('mood')),
  );

  expect(takeResults()).toEqual([false]);
});

it('detects a missing index in a listener of the app', async () => {
  const collection = full.collection(createClients('ada').firestore, 'moments');
  const query = full.query(collection, full.where('ownerId', '==', 'ada'), full.orderBy('mood'));

  await new Promise<void>(resolve => {
    const unsubscribe = full.onSnapshot(query, () => {
      unsubscribe();
      resolve();
    });
  });

  expect(takeResults()).toEqual([false]);
});
