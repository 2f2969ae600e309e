import type { ErrorReason } from '@fernday/domain';
import type { DocumentData } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';

export async function expectRefusal(call: Promise<unknown>, reason: ErrorReason): Promise<void> {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}

export async function readDocument(
  { firestore }: Dependencies,
  path: string,
): Promise<DocumentData | undefined> {
  return (await firestore.doc(path).get()).data();
}

export async function readCollection(
  { firestore }: Dependencies,
  collectionName: string,
): Promise<DocumentData[]> {
  const { docs } = await firestore.collection(collectionName).get();
  return docs.map(snapshot => snapshot.data());
}

/** Returns every document of every collection, by path. */
export async function readAllDocuments({
  firestore,
}: Dependencies): Promise<Record<string, DocumentData>> {
  const collections = await firestore.listCollections();
  const results = await Promise.all(collections.map(collection => collection.get()));
  const snapshots = results.flatMap(result => result.docs);
  return Object.fromEntries(snapshots.map(snapshot => [snapshot.ref.path, snapshot.data()]));
}

export async function listMediaKeys(
  { mediaStore }: Pick<Dependencies, 'mediaStore'>,
  prefix = '',
): Promise<string[]> {
  const keys: string[] = [];
  for await (const objects of mediaStore.listPages(prefix)) {
    keys.push(...objects.map(object => object.key));
  }
  return keys;
}
