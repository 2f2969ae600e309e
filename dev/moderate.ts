import { runModerationCommand } from '../functions/src/globe/moderation/runModerationCommand';
import { createDevDependencies } from './emulators/devDependencies';

// The operator command, against the emulators of `npm run dev`.
void runModerationCommand(createDevDependencies(0), process.argv.slice(2), console).then(
  exitCode => {
    process.exitCode = exitCode;
  },
);
