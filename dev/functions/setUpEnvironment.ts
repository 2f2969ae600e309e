import { applyEmulatorEnvironment } from '../emulators/emulatorEnvironment';

/** Unset in the process that only lists the functions for the emulator. */
export const portOffset = Number(process.env.EMULATOR_PORT_OFFSET ?? 0);

applyEmulatorEnvironment(portOffset);
