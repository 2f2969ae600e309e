import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '@fernday/domain';

import { getBasePortOffset, getCallableRouterUrl } from './emulators/ports';
import { startEmulators } from './emulators/startEmulators';
import { callDevAction } from './functions/callDevAction';
import { getPreviewUrl } from './preview/previewConfig';
import { startPreviewServer } from './preview/server/startPreviewServer';
import { reportProgress } from './reportProgress';
import { seedSampleData } from './seed/sampleData';
import { createSeedBackend, runWithoutTriggers } from './seed/seedBackend';

const JOB_INTERVAL_MS = MINUTE_MS;

const { values: flags } = parseArgs({
  options: {
    'port-offset': { type: 'string', default: String(getBasePortOffset()) },
    production: { type: 'boolean' },
    'skip-jobs': { type: 'boolean' },
    'skip-seed': { type: 'boolean' },
  },
});
const portOffset = Number(flags['port-offset']);

const emulatorStart = reportProgress('Starting the Firebase emulators', () =>
  startEmulators({ portOffset, watch: !flags.production }),
);

async function seedEmulators(): Promise<void> {
  const backend = createSeedBackend(portOffset);
  await Promise.all([emulatorStart, backend.mediaLibrary.renderAllMedia()]);
  await reportProgress('Seeding the test accounts', () =>
    runWithoutTriggers(backend, () => seedSampleData(backend)),
  );
}

function bundlePreview(): Promise<void> {
  return reportProgress('Bundling the app (slow the first time)', () =>
    startPreviewServer(portOffset, flags.production ? 'production' : 'development'),
  );
}

/** The Functions emulator does not run scheduled functions. */
async function runJobScheduler(): Promise<never> {
  for (;;) {
    await setTimeout(JOB_INTERVAL_MS);
    await callDevAction(portOffset, { action: 'runJobs' }).catch(console.error);
  }
}

async function stopAndExit(exitCode: number): Promise<never> {
  const emulators = await emulatorStart.catch(() => null);
  await emulators?.stop();
  await emulators?.exited;
  process.exit(exitCode);
}

async function runServers(): Promise<never> {
  await Promise.all([flags['skip-seed'] ? emulatorStart : seedEmulators(), bundlePreview()]);
  console.log(`\nFernday is ready at ${getPreviewUrl(portOffset)}\nPress Ctrl-C to stop.`);
  // Starts the router's process, so that the first call does not wait for it.
  fetch(getCallableRouterUrl(portOffset)).catch(console.error);
  if (!flags['skip-jobs']) {
    void runJobScheduler();
  }
  const { exited, logPath } = await emulatorStart;
  await exited;
  throw new Error(`The emulators exited. Their log is ${logPath}`);
}

function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, resolve));
  });
}

Promise.race([runServers(), waitForStopSignal()]).then(
  () => stopAndExit(0),
  (error: Error) => {
    console.error(`\n${error.message}`);
    return stopAndExit(1);
  },
);
