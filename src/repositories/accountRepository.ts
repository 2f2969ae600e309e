import { type ExportJob, exportJobSchema } from '@fernday/domain';
import { doc } from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { rethrowUnlessReason } from './firebaseErrors';
import { observeDocument, type Observer } from './snapshotObserver';

export interface AccountRepository {
  requestExport(): Promise<void>;
  /** Resolves with false when the account has changed since the available export began. */
  isExportCurrent(): Promise<boolean>;
  /** Rejects with `export-unavailable` unless `fileKey` is a volume of the available export. */
  getExportUrl(fileKey: string): Promise<string>;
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

    isExportCurrent: async () => (await callFunction(functions, 'checkExport', {})).isCurrent,

    async getExportUrl(fileKey) {
      const { url } = await callFunction(functions, 'getExportUrl', { fileKey });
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
