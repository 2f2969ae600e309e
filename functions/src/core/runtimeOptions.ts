import type { GlobalOptions } from 'firebase-functions/options';

export type RuntimeOptions = Pick<GlobalOptions, 'concurrency' | 'memory' | 'timeoutSeconds'>;
