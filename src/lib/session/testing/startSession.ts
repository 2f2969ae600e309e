import { createSessionManager } from '@/lib/session/sessionManager';
import type { Services } from '@/platform/services';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';

/** Starts a session manager, which uses none of the views that `TestServices` lacks. */
export async function startSession(services: TestServices = createTestServices()) {
  const manager = createSessionManager(services as TestServices & Services);
  const stop = manager.start();
  await flushPromises();

  return {
    services,
    manager,
    getStatus: () => manager.stateStore.getState().status,

    getSession() {
      const state = manager.stateStore.getState();
      if (state.status !== 'active') {
        throw new Error(`Expected status "active", received "${state.status}"`);
      }
      return state.session;
    },

    async stop() {
      stop();
      await flushPromises();
    },
  };
}
