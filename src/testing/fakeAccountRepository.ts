import type { ExportJob } from '@fernday/domain';
import { createStore } from 'zustand/vanilla';

import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { Clock } from '@/platform/clock';
import type { NetworkMonitor } from '@/platform/network';
import type { AccountRepository } from '@/repositories/accountRepository';

export interface FakeAccountRepository extends AccountRepository {
  /** Replaces the export job, as the server would. */
  setExportJob(job: ExportJob): void;
}

export function createFakeAccountRepository(
  clock: Clock,
  network: NetworkMonitor,
): FakeAccountRepository {
  const jobStore = createStore<ExportJob | null>(() => null);
  const setExportJob = (job: ExportJob): void => jobStore.setState(job, true);

  return {
    setExportJob,

    async requestExport() {
      setExportJob({
        id: 'job',
        userId: 'user',
        status: 'queued',
        volumes: [],
        createdAt: clock.now().getTime(),
      });
    },

    isExportCurrent: async () => true,

    getExportUrl: async fileKey => `https://media.example.test/${fileKey}`,

    subscribeToExportJob(_userId, observer) {
      const reportJob = () => network.isOnline() && observer.onValue(jobStore.getState());
      reportJob();
      return combineUnsubscribes([jobStore.subscribe(reportJob), network.subscribe(reportJob)]);
    },

    async deleteAccount() {},
  };
}
