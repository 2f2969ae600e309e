import { useStore } from 'zustand';

import { useSession } from '@/hooks/app/useSession';
import type { ImportState } from '@/lib/import/importTypes';

import { useImportRecord } from './useImportRecord';

/**
 * Returns the state of this phone's import. A paused or finished job sends no request that an Undo
 * could fail, so this listens to the server's record, but only while a job has reached the server.
 */
export function useImportState(): ImportState {
  const state = useStore(useSession().importer.store);
  const progress = 'progress' in state ? state.progress : null;
  const undoCount = progress?.undoCount ?? null;
  const { record } = useImportRecord(undoCount !== null);
  const undoTime = undoCount === null ? undefined : record?.undoTimes[undoCount];
  if (!progress || undoTime === undefined) {
    return state;
  }
  const wasPermanent = state.status === 'finished' && undoTime >= progress.permanentAt;
  return wasPermanent ? state : { status: 'failed', reason: 'import-undone', progress };
}

export function isImportUndone(state: ImportState): boolean {
  return state.status === 'failed' && state.reason === 'import-undone';
}
