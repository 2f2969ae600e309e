import type { Dependencies } from '../../functions/src/dependencies';
import { createDevDependencies } from '../emulators/devDependencies';
import { EMULATOR_HOST, getEmulatorPorts } from '../emulators/ports';
import { getRunPaths } from '../emulators/runPaths';
import { openObjectDirectory } from '../fakeMedia/objectDirectory';
import { createMediaLibrary, type MediaLibrary } from './mediaLibrary';

/** Administrative access to running emulators. Every seed factory takes one. */
export interface SeedBackend extends Dependencies {
  mediaLibrary: MediaLibrary;
  portOffset: number;
}

export function createSeedBackend(portOffset: number): SeedBackend {
  const dependencies = createDevDependencies(portOffset);
  const objects = openObjectDirectory(getRunPaths(portOffset).mediaDirectory, dependencies.clock);
  return { ...dependencies, mediaLibrary: createMediaLibrary(objects), portOffset };
}

/**
 * Runs `writeData` with all Firestore triggers disabled, because the Functions emulator takes
 * minutes to process thousands of events. The events of all clients are dropped, so no test may run
 * concurrently.
 */
export async function runWithoutTriggers<Result>(
  { portOffset }: SeedBackend,
  writeData: () => Promise<Result>,
): Promise<Result> {
  const hubUrl = `http://${EMULATOR_HOST}:${getEmulatorPorts(portOffset).hub}`;
  await fetch(`${hubUrl}/functions/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    return await writeData();
  } finally {
    await fetch(`${hubUrl}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
