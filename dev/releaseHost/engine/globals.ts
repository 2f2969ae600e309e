import type { RunParameters, RunResult } from '../runTypes';

/** What the Firestore SDK logs when it cannot connect. */
const OFFLINE_MESSAGE_REGEX = /transport errored|Could not reach Cloud Firestore/;

interface EngineGlobals {
  // Set before the host starts.
  runParameters: RunParameters;
  markTaskBoundary(): void;
  print(text: string): void;
  HermesInternal: {
    enqueueJob(callback: () => void): void;
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled(id: number, error: unknown): void;
    }): void;
  };

  // Set by React Native when the bundle runs.
  __rctDeviceEventEmitter: { emit(eventName: string, payload: unknown): void };
  RN$AppRegistry: {
    runApplication(componentName: string, options: object): void;
    startHeadlessTask(taskId: number, taskName: string, payload: object): void;
  };
}

export const engine = globalThis as unknown as EngineGlobals;

export const parameters = engine.runParameters;

/** Printed as JSON when the run ends. */
export const result: RunResult = {
  errors: [],
  device: parameters.device,
  writtenDocumentPaths: [],
  callableNames: [],
  durationsMsByStepName: {},
  taskStepNames: [],
};

export function defineGlobals(values: object): void {
  Object.assign(globalThis, values);
}

export function recordError(error: unknown): void {
  const message = error instanceof Error ? String(error.stack) : String(error);
  if (parameters.isOnline || !OFFLINE_MESSAGE_REGEX.test(message)) {
    result.errors.push(message);
  }
}

export function emitDeviceEvent(eventName: string, payload: unknown): void {
  engine.__rctDeviceEventEmitter.emit(eventName, payload);
}
