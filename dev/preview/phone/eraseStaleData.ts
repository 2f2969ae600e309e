import { deleteDB } from 'idb';

const RUN_ID_KEY = 'run-id';

/** Erases a phone that was last used with another run of the emulators, whose data is gone. */
export async function eraseStaleData(runId: string): Promise<void> {
  const storedRunId = localStorage.getItem(RUN_ID_KEY);
  if (storedRunId !== null && storedRunId !== runId) {
    const databases = await indexedDB.databases();
    await Promise.all(databases.map(({ name = '' }) => deleteDB(name)));
    localStorage.clear();
  }
  localStorage.setItem(RUN_ID_KEY, runId);
}
