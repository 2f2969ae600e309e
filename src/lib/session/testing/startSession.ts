import { createCapture } from '@/lib/journal/testing/testPhone';
import type { Services } from '@/lib/services';
import { createSessionManager } from '@/lib/session/sessionManager';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';

/** Starts a session manager, which uses none of the views that `TestServices` lacks. */
export async function startSession(services: TestServices = createTestServices()) {
  const manager = createSessionManager(services as TestServices & Services);
  const stop = manager.start();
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
    manager,
    getSession,
    getStatus: () => manager.stateStore.getState().status,

    async saveCapture(content: string) {
      await getSession().journal.saveCapture(createCapture(services, content), 'private');
      await flushPromises();
    },

    async stop() {
      stop();
      await flushPromises();
    },
  };
}
