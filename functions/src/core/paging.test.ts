import { readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { deleteDocuments, processDocuments, readPages } from './paging';

const backend = setUpTestBackend();
const items = backend.firestore.collection('items');
const dueItems = items.where('rank', '<=', 1);

beforeEach(() => Promise.all(['a', 'b', 'c'].map(id => items.doc(id).set({ rank: 1 }))));

describe('readPages', () => {
  it('yields each document once when all have the same sort value', async () => {
    const pages = [];
    for await (const snapshots of readPages(dueItems, 2)) {
      pages.push(snapshots.map(snapshot => snapshot.id));
    }

    expect(pages).toEqual([['a', 'b'], ['c']]);
  });

  it('skips nothing when processed documents leave the result', async () => {
    for await (const [snapshot] of readPages(dueItems, 1)) {
      await snapshot?.ref.update({ rank: 2 });
    }

    expect((await dueItems.get()).size).toBe(0);
  });
});

it('processDocuments logs a failing document and processes the rest', async () => {
  const error = new Error('Malformed document');
  const processedIds: string[] = [];

  await processDocuments(backend.logger, dueItems, async ({ id }) => {
    if (id === 'a') {
      throw error;
    }
    processedIds.push(id);
  });

  expect(processedIds).toEqual(['b', 'c']);
  expect(backend.logger.error).toHaveBeenCalledWith('Failed to process items/a', error);
});

it('deleteDocuments deletes only the results of the query', async () => {
  await items.doc('b').update({ rank: 2 });

  await deleteDocuments(dueItems);

  expect(await readCollection(backend, 'items')).toEqual([{ rank: 2 }]);
});
