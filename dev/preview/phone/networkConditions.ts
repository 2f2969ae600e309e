import { runWhenResumed, type Suspension } from '../../suspension';
import type { Device } from './device';

/**
 * Applies airplane mode and latency to `fetch`, which carries all Firebase and
 * media traffic. Requests to the preview's own origin stand for the app's bundled files and pass.
 * While the app is suspended, no request starts, and no `fetch` response or listener data arrives.
 */
export function simulateNetworkConditions({ settings }: Device, suspension: Suspension): void {
  let connection = new AbortController();

  settings.subscribe(({ isAirplaneModeEnabled }) => {
    if (isAirplaneModeEnabled) {
      connection.abort(new TypeError('Airplane mode ended the request'));
      connection = new AbortController();
    }
  });

  function waitUntilResumed(): Promise<void> {
    return new Promise(resolve => runWhenResumed(suspension, resolve));
  }

  /** Resolves with a signal that aborts when the connection is lost. */
  async function openConnection(): Promise<AbortSignal> {
    const { networkLatencyMs } = settings.getState();
    if (networkLatencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, networkLatencyMs));
    }
    await waitUntilResumed();
    if (settings.getState().isAirplaneModeEnabled) {
      throw new TypeError('Airplane mode is enabled');
    }
    return connection.signal;
  }

  const browserFetch = window.fetch.bind(window);

  window.fetch = async (input, init) => {
    const request = new Request(input, init);
    const { origin, protocol } = new URL(request.url);
    if (origin === location.origin || protocol === 'data:') {
      return browserFetch(request);
    }
    const signal = AbortSignal.any([request.signal, await openConnection()]);
    const response = await browserFetch(request, { signal });
    await waitUntilResumed();
    const suspendableStream = new TransformStream({
      async transform(chunk, controller) {
        await waitUntilResumed();
        controller.enqueue(chunk);
      },
    });
    return response.status === 200
      ? new Response(response.body?.pipeThrough(suspendableStream), response)
      : response;
  };
}
