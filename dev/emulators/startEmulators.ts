import { join } from 'node:path';

import { context } from 'esbuild';

import { getBuildOptions } from '../../functions/buildOptions';
import { systemClock } from '../../functions/src/core/systemClock';
import { startFakeMediaServer } from '../fakeMedia/server';
import { type EmulatorName, type FirebaseProcess, startFirebaseProcess } from './firebaseProcess';
import { type EmulatorPorts, getEmulatorPorts } from './ports';
import { requireEmulatorTools, requireFreePort } from './prerequisites';
import { appendRecord } from './recordLog';
import { createRunDirectory, getFunctionsBundlePath } from './runDirectory';
import { getRunPaths } from './runPaths';
import { startSmtpServer } from './smtpServer';

const FUNCTIONS_ENTRY_PATH = join(__dirname, '../functions/index.ts');

interface EmulatorOptions {
  /** A multiple of 100 that is added to every port. */
  portOffset: number;
  emulatorNames?: EmulatorName[];
  /** Rebuilds the functions when their source changes. */
  watch?: boolean;
}

export interface Emulators extends FirebaseProcess {
  ports: EmulatorPorts;
  logPath: string;
}

interface Stoppable {
  stop(): Promise<void>;
}

/** Starts the Firebase emulators with no data, and the SMTP and media servers that functions use. */
export async function startEmulators({
  portOffset,
  emulatorNames = ['auth', 'firestore', 'functions'],
  watch = false,
}: EmulatorOptions): Promise<Emulators> {
  const ports = getEmulatorPorts(portOffset);
  const { runDirectory, mediaDirectory, emailLogPath, emulatorLogPath } = getRunPaths(portOffset);
  const serverPorts = Object.entries(ports).filter(([name]) => name !== 'preview');
  await requireEmulatorTools();
  await Promise.all(serverPorts.map(([name, port]) => requireFreePort(name, port)));
  await createRunDirectory(runDirectory, ports);

  const services: Stoppable[] = [];
  async function stopServices(): Promise<void> {
    await Promise.all(services.splice(0).map(service => service.stop()));
  }

  try {
    services.push(await startSmtpServer(ports.smtp, email => appendRecord(emailLogPath, email)));
    services.push(
      await startFakeMediaServer({
        directory: mediaDirectory,
        clock: systemClock,
        port: ports.media,
      }),
    );
    if (emulatorNames.includes('functions')) {
      const bundlePath = getFunctionsBundlePath(runDirectory);
      const bundler = await context(getBuildOptions(FUNCTIONS_ENTRY_PATH, bundlePath));
      services.push({ stop: () => bundler.dispose() });
      await bundler.rebuild();
      if (watch) {
        await bundler.watch();
      }
    }
    const firebaseProcess = await startFirebaseProcess(portOffset, emulatorNames);
    services.push(firebaseProcess);
    return { ports, logPath: emulatorLogPath, exited: firebaseProcess.exited, stop: stopServices };
  } catch (error) {
    await stopServices();
    throw error;
  }
}
