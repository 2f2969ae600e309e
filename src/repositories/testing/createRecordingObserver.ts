import type { AppError } from '@fernday/domain';
import { createStore } from 'zustand/vanilla';

/** An observer whose next matching value, or first refusal, a test can await. */
export function createRecordingObserver<Value>() {
  const store = createStore<{ value?: Value; error?: AppError }>(() => ({}));

  async function waitUntil(isMet: () => boolean): Promise<void> {
    while (!isMet()) {
      await new Promise(resolve => store.subscribe(resolve));
    }
  }

  return {
    onValue: (value: Value) => store.setState({ value }),
    onError: (error: AppError) => store.setState({ error }),

    async waitForValue(isExpected: (value: Value) => boolean = () => true) {
      await waitUntil(() => {
        const { value } = store.getState();
        return value !== undefined && isExpected(value);
      });
      return store.getState().value;
    },

    async waitForError() {
      await waitUntil(() => store.getState().error !== undefined);
      return store.getState().error;
    },
  };
}
