import type { Unsubscribe } from '@/platform/subscription';

export interface UrlEmitter {
  emitUrl(url: string): void;
  subscribe(handler: (url: string) => void): Unsubscribe;
}

export function createUrlEmitter(): UrlEmitter {
  const handlers = new Set<(url: string) => void>();
  return {
    emitUrl: url => handlers.forEach(handler => handler(url)),
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
