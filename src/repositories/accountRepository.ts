import { type ExportJob, exportJobSchema } from '@fernday/domain';
import { doc } from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { rethrowUnlessReason } from './firebaseErrors';
import { observeDocument, type Observer } from './snapshotObserver';

export interface AccountRepository {
  requestExport(): Promise<void>;
  /** Rejects with the reason `export-unavailable` unless an export is ready. */
  getExportUrl(): Promise<string>;
  /** Reports the latest job, or null before the first request. */
  subscribeToExportJob(userId: string, observer: Observer<ExportJob | null>): Unsubscribe;
  /** Succeeds when the account is already deleted, so that a lost reply can be retried. */
  deleteAccount(confirmation: string): Promise<void>;
}

export function createAccountRepository({
  firestore,
  functions,
}: FirebaseClients): AccountRepository {
  return {
    requestExport: () => callFunction(functions, 'requestExport', {}),

    async getExportUrl() {
      const { url } = await callFunction(functions, 'getExportUrl', {});
      return url;
    },

    subscribeToExportJob: (userId, observer) =>
      observeDocument(doc(firestore, 'exportJobs', userId), exportJobSchema, observer),

    deleteAccount: confirmation =>
      callFunction(functions, 'deleteAccount', { confirmation }).catch(error =>
        rethrowUnlessReason(error, 'account-deleted'),
      ),
  };
}
