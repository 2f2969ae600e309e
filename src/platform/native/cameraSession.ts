import { SECOND_MS } from '@fernday/domain';
import pTimeout from 'p-timeout';

export const SESSION_START_TIMEOUT_MS = 3 * SECOND_MS;

/** Follows the native capture session, which starts some time after the view becomes active. */
export interface CameraSession {
  handleStart(): void;
  handleStop(): void;
  /** Rejects when the session is not running after `SESSION_START_TIMEOUT_MS`. */
  waitUntilRunning(): Promise<void>;
}

export function createCameraSession(): CameraSession {
  const startListeners: (() => void)[] = [];
  let isRunning = false;

  return {
    handleStart() {
      isRunning = true;
      startListeners.splice(0).forEach(listener => listener());
    },
    handleStop() {
      isRunning = false;
    },
    async waitUntilRunning() {
      if (!isRunning) {
        await pTimeout(new Promise<void>(resolve => startListeners.push(resolve)), {
          milliseconds: SESSION_START_TIMEOUT_MS,
          message: `The camera session did not start within ${SESSION_START_TIMEOUT_MS} ms`,
        });
      }
    },
  };
}
