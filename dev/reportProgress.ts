import { SECOND_MS } from '@fernday/domain';

const PROGRESS_INTERVAL_MS = 30 * SECOND_MS;

/** Prints `label` when `runStep` starts, at intervals while it runs, and when it has succeeded. */
export async function reportProgress<Result>(
  label: string,
  runStep: () => Promise<Result>,
): Promise<Result> {
  const startTimeMs = Date.now();
  const printStatus = (symbol: string): void =>
    console.log(`${symbol} ${label}: ${Math.round((Date.now() - startTimeMs) / SECOND_MS)} s`);

  console.log(`… ${label}`);
  const intervalId = setInterval(() => printStatus('…'), PROGRESS_INTERVAL_MS);
  try {
    const result = await runStep();
    printStatus('✓');
    return result;
  } finally {
    clearInterval(intervalId);
  }
}
