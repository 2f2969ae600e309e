import type { ReadableStream } from 'node:stream/web';
import { setTimeout as delay } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '@fernday/domain';

export interface RetryPolicy {
  /** The longest wait for a response, and then for each chunk of its body. */
  idleTimeoutMs: number;
  /** The longest wait for the response to a request with a body, whose progress is not reported. */
  uploadTimeoutMs: number;
  /** The delay before the first retry. Each later delay is twice the previous one. */
  initialDelayMs: number;
  /** A failure is not retried after this time, unless it is the first. */
  retryWindowMs: number;
}

export const DEFAULT_RETRY_POLICY: RetryPolicy = {
  idleTimeoutMs: 10 * SECOND_MS,
  uploadTimeoutMs: MINUTE_MS,
  initialDelayMs: 125,
  retryWindowMs: 30 * SECOND_MS,
};

export interface HttpRequest {
  url: string;
  method: string;
  headers: Headers;
  body?: Buffer | string;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

/** Reads the whole response, so that a truncated or stalled body fails the attempt. */
async function sendOnce(
  { url, ...options }: HttpRequest,
  { idleTimeoutMs, uploadTimeoutMs }: RetryPolicy,
): Promise<HttpResponse> {
  const controller = new AbortController();
  const startTimer = (timeoutMs: number): NodeJS.Timeout =>
    setTimeout(() => controller.abort(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);

  let timer = startTimer(options.body === undefined ? idleTimeoutMs : uploadTimeoutMs);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal } as RequestInit);
    clearTimeout(timer);
    timer = startTimer(idleTimeoutMs);
    const chunks: Uint8Array[] = [];
    for await (const chunk of (response.body as ReadableStream<Uint8Array> | null) ?? []) {
      chunks.push(chunk);
      timer.refresh();
    }
    return { status: response.status, headers: response.headers, body: Buffer.concat(chunks) };
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Sends `request`, which must be idempotent, and retries after a network error, a timeout, or
 * status 429 or 5xx. Resolves with any other response.
 */
export async function sendWithRetries(
  request: HttpRequest,
  policy: RetryPolicy,
): Promise<HttpResponse> {
  const retryDeadline = performance.now() + policy.retryWindowMs;
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      const response = await sendOnce(request, policy);
      if (response.status === 429 || response.status >= 500) {
        throw new Error(`Status ${response.status}: ${response.body}`);
      }
      return response;
    } catch (error) {
      if (attemptCount > 1 && performance.now() >= retryDeadline) {
        const message = `${request.method} ${request.url} failed ${attemptCount} times: ${error}`;
        throw new Error(message, { cause: error });
      }
    }
    await delay(policy.initialDelayMs * 2 ** (attemptCount - 1));
  }
}
