import { getMediaContentType } from '@fernday/domain';

import { readObject } from '../media/readObject';
import { listMediaKeys, readAllDocuments } from './inspection';
import type { TestBackend } from './testBackend';

type Backup = Awaited<ReturnType<typeof createBackup>>;

async function createBackup(backend: TestBackend) {
  const { users } = await backend.auth.listUsers();
  const keys = await listMediaKeys(backend);
  return {
    authUsers: users.map(({ uid, email, customClaims }) => ({ uid, email, customClaims })),
    documents: await readAllDocuments(backend),
    objects: await Promise.all(
      keys.map(async key => ({ key, content: (await readObject(backend.mediaStore, key))! })),
    ),
  };
}

export async function restoreBackup(backend: TestBackend, backup: Backup): Promise<void> {
  const { auth, firestore, mediaStore } = backend;
  const batch = firestore.batch();
  Object.entries(backup.documents).forEach(([path, data]) => batch.set(firestore.doc(path), data));
  await Promise.all([
    auth.importUsers(backup.authUsers),
    batch.commit(),
    ...backup.objects.map(({ key, content }) =>
      mediaStore.put(key, content, getMediaContentType(key)),
    ),
  ]);
  await backend.takeChanges();
}

/**
 * Runs `createData` once, and restores its documents, media and auth users before each test, with
 * no pending trigger events. This is faster than running it in `beforeEach`.
 */
export function setUpSharedFixture(backend: TestBackend, createData: () => Promise<void>) {
  let backup: Backup;
  const restoreFixture = () => restoreBackup(backend, backup);

  beforeAll(async () => {
    await createData();
    backup = await createBackup(backend);
    await backend.resetState();
  });
  beforeEach(restoreFixture);

  return { restoreFixture };
}
