/** A project id that starts with "demo-" stops the emulators from using any real Firebase service. */
export const PROJECT_ID = 'demo-fernday';
export const EMULATOR_HOST = '127.0.0.1';

/** Added to every port, so that two checkouts can run at once. Use a multiple of 400. */
export function getBasePortOffset(): number {
  return Number(process.env.FERNDAY_PORT_OFFSET ?? 0);
}

export interface EmulatorPorts {
  auth: number;
  eventarc: number;
  firestore: number;
  firestoreWebsocket: number;
  functions: number;
  hub: number;
  logging: number;
  media: number;
  preview: number;
  smtp: number;
  tasks: number;
}

/** No two ports share their last two digits, so offsets that are multiples of 100 never collide. */
export function getEmulatorPorts(portOffset = 0): EmulatorPorts {
  return {
    auth: 9099 + portOffset,
    eventarc: 9097 + portOffset,
    firestore: 8080 + portOffset,
    firestoreWebsocket: 9050 + portOffset,
    functions: 5001 + portOffset,
    hub: 4400 + portOffset,
    logging: 4402 + portOffset,
    media: 9095 + portOffset,
    preview: 8090 + portOffset,
    smtp: 2525 + portOffset,
    tasks: 9098 + portOffset,
  };
}

export function getFunctionsUrl(portOffset = 0): string {
  const port = getEmulatorPorts(portOffset).functions;
  return `http://${EMULATOR_HOST}:${port}/${PROJECT_ID}/us-central1`;
}

/** Returns the address of the function that `defineCallableRouter` defines. */
export function getCallableRouterUrl(portOffset: number): string {
  return `${getFunctionsUrl(portOffset)}/callables`;
}
