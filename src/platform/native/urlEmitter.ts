import type { Unsubscribe } from '@/platform/subscription';

type UrlHandler = (url: string) => void;

interface UrlEmitter {
  emitUrl(url: string): void;
  subscribe(handler: UrlHandler): Unsubscribe;
}

/**
 * Keeps the latest URL until there is a handler. A tap can reach JavaScript before `App` has
 * mounted, because a background task may have started the runtime.
 */
export function createUrlEmitter(): UrlEmitter {
  const handlers = new Set<UrlHandler>();
  let pendingUrl: string | null = null;

  function emitUrl(url: string): void {
    pendingUrl = handlers.size === 0 ? url : null;
    handlers.forEach(handler => handler(url));
  }

  return {
    emitUrl,

    subscribe(handler) {
      handlers.add(handler);
      if (pendingUrl !== null) {
        emitUrl(pendingUrl);
      }
      return () => void handlers.delete(handler);
    },
  };
}
