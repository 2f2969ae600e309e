import type { GlobalOptions } from 'firebase-functions/options';

export type RuntimeOptions = Pick<
  GlobalOptions,
  'concurrency' | 'maxInstances' | 'memory' | 'timeoutSeconds'
>;

export const DEFAULT_RUNTIME: RuntimeOptions = {
  // One instance serves up to 80 requests at once, which the default of 256 MiB is too small for.
  memory: '512MiB',
  // Bounds the cost of each function. Beyond it, a call is refused and an event is retried.
  maxInstances: 10,
};

/** For a function whose invocations can each buffer a video and its copy in memory. */
export const MEDIA_RUNTIME: RuntimeOptions = { memory: '1GiB', concurrency: 16 };
