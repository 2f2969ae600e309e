import { MINUTE_MS, SECOND_MS } from '@fernday/domain';
import { expect, type Page, type Request } from '@playwright/test';

const POLL_OPTIONS = {
  intervals: [50],
  message: 'milliseconds since the last network activity',
  timeout: 5 * MINUTE_MS,
};

/** Firestore's receiving channel and a playing video stay open indefinitely. */
function isStream(request: Request): boolean {
  return request.resourceType() === 'media' || /\/channel\?.*RID=rpc/.test(request.url());
}

export function createNetworkIdleWaiter(page: Page): (idleDurationMs?: number) => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastActivityMs = 0;

  function handleRequestEnd(request: Request): void {
    pendingRequests.delete(request);
    lastActivityMs = Date.now();
  }

  page.on('request', request => {
    if (!isStream(request)) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', handleRequestEnd);
  page.on('requestfailed', handleRequestEnd);
  // The previous document's last requests never report their end.
  page.on('domcontentloaded', () => pendingRequests.clear());

  return async (idleDurationMs = SECOND_MS) => {
    lastActivityMs = Date.now();
    await expect
      .poll(() => (pendingRequests.size > 0 ? 0 : Date.now() - lastActivityMs), POLL_OPTIONS)
      .toBeGreaterThanOrEqual(idleDurationMs);
  };
}
