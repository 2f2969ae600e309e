import { startProcess } from '@/app/startProcess';
import { createCapture } from '@/lib/journal/testing/testPhone';
import type { Services } from '@/lib/services';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';

/** Starts a process without a window, which uses none of the views that `TestServices` lacks. */
export async function startSession(services: TestServices = createTestServices()) {
  const {
    appLock,
    sessionManager: manager,
    stop,
  } = startProcess(services as TestServices & Services);
  await flushPromises();

  function getSession() {
    const state = manager.stateStore.getState();
    if (state.status !== 'active') {
      throw new Error(`Expected status "active", received "${state.status}"`);
    }
    return state.session;
  }

  return {
    services,
    appLock,
    manager,
    getSession,
    getStatus: () => manager.stateStore.getState().status,

    async saveCapture(content: string) {
      await getSession().journal.saveCapture(createCapture(services, content), 'private');
      await flushPromises();
    },

    async stop() {
      services.backgroundScheduler.unregisterTask();
      stop();
      await flushPromises();
    },
  };
}
