import { tmpdir } from 'node:os';
import { join } from 'node:path';

interface RunPaths {
  runDirectory: string;
  mediaDirectory: string;
  emailLogPath: string;
  emulatorLogPath: string;
}

/** Returns the temporary files of the emulators at `portOffset`. Each start empties them. */
export function getRunPaths(portOffset: number): RunPaths {
  const runDirectory = join(tmpdir(), `fernday-emulators-${portOffset}`);
  return {
    runDirectory,
    mediaDirectory: join(runDirectory, 'media'),
    emailLogPath: join(runDirectory, 'emails.jsonl'),
    emulatorLogPath: join(runDirectory, 'emulators.log'),
  };
}
