import type { Unsubscribe } from '@/platform/subscription';

export interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    emit: event => [...listeners].forEach(listener => listener(event)),
  };
}
