import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { applyEmulatorEnvironment, SHORT_RUN_ENVIRONMENT } from './emulatorEnvironment';
import { getBasePortOffset } from './ports';
import { startEmulators } from './startEmulators';

const PORT_OFFSET = getBasePortOffset() + 100;

/** Makes garbage collections rarer, since rendering allocates many short-lived objects. */
const YOUNG_GENERATION_FLAG = '--max-semi-space-size=64';

/** Runs the Jest project "backend" against new emulators. Arguments are passed on to Jest. */
async function runBackendTests(jestArguments: string[]): Promise<number> {
  Object.assign(process.env, SHORT_RUN_ENVIRONMENT);
  const emulators = await startEmulators({
    portOffset: PORT_OFFSET,
    emulatorNames: ['auth', 'firestore'],
  });
  try {
    applyEmulatorEnvironment(PORT_OFFSET);
    const jest = spawn(
      process.execPath,
      [
        YOUNG_GENERATION_FLAG,
        require.resolve('jest/bin/jest'),
        ...jestArguments,
        '--selectProjects',
        'backend',
      ],
      { stdio: 'inherit' },
    );
    const [exitCode] = await once(jest, 'exit');
    return exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
}

runBackendTests(process.argv.slice(2)).then(
  exitCode => process.exit(exitCode),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
