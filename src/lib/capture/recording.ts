import { MAX_VIDEO_DURATION_MS, SECOND_MS } from '@fernday/domain';
import { clamp } from 'es-toolkit/math/clamp';

import type { Services } from '@/lib/services';
import type { CameraController } from '@/platform/camera';
import type { Unsubscribe } from '@/platform/subscription';

/** Android reports a shorter clip as an error. */
export const MIN_RECORDING_DURATION_MS = 700;

/** Rejects `result` when the camera never calls back, so that the shutter returns to `idle`. */
export const RECORDING_TIMEOUT_MS = MAX_VIDEO_DURATION_MS + 20 * SECOND_MS;

export interface Recording {
  result: Promise<{ path: string; durationMs: number }>;
  /** Safe to call at any time: before the camera has started, repeatedly, or after the end. */
  requestStop(): void;
}

interface RecordingListener {
  onStart(startedAt: number): void;
  onStop(): void;
}

/** Records until `requestStop`, until the app leaves the foreground, or for the maximum duration. */
export function startRecording(
  { appState, clock }: Pick<Services, 'appState' | 'clock'>,
  camera: CameraController,
  listener: RecordingListener,
): Recording {
  const unsubscribes: Unsubscribe[] = [appState.subscribe(handleAppStateChange)];
  let startedAt: number | null = null;
  let durationMs: number | null = null;
  let isStopRequested = false;

  function getElapsedMs(): number {
    return startedAt === null ? 0 : clock.now().getTime() - startedAt;
  }

  /** Sets `durationMs` and calls `listener.onStop` on the first call only. Returns `durationMs`. */
  function markStopped(): number {
    if (durationMs === null) {
      durationMs = clamp(getElapsedMs(), MIN_RECORDING_DURATION_MS, MAX_VIDEO_DURATION_MS);
      listener.onStop();
    }
    return durationMs;
  }

  function stopCamera(): void {
    if (durationMs === null) {
      markStopped();
      // The camera rejects when its own limit ended the recording first; the result still arrives.
      camera.stopRecording().catch(() => undefined);
    }
  }

  function requestStop(): void {
    isStopRequested = true;
    if (startedAt === null) {
      return;
    }
    const remainingMs = MIN_RECORDING_DURATION_MS - getElapsedMs();
    if (remainingMs > 0) {
      unsubscribes.push(clock.setTimer(stopCamera, remainingMs));
    } else {
      stopCamera();
    }
  }

  function handleAppStateChange(isActive: boolean): void {
    if (!isActive) {
      requestStop();
    }
  }

  function handleStart(): void {
    if (durationMs !== null) {
      return;
    }
    startedAt = clock.now().getTime();
    listener.onStart(startedAt);
    const stopDelayMs = isStopRequested ? MIN_RECORDING_DURATION_MS : MAX_VIDEO_DURATION_MS;
    unsubscribes.push(clock.setTimer(stopCamera, stopDelayMs));
  }

  const recordedPath = new Promise<string>((resolve, reject) => {
    const timeoutError = new Error(
      `The camera returned no recording within ${RECORDING_TIMEOUT_MS} ms`,
    );
    unsubscribes.push(clock.setTimer(() => reject(timeoutError), RECORDING_TIMEOUT_MS));
    camera
      .startRecording({
        maxDurationMs: MAX_VIDEO_DURATION_MS,
        onFinished: resolve,
        onError: reject,
      })
      .then(handleStart, reject);
  });

  const result = recordedPath
    .then(path => ({ path, durationMs: markStopped() }))
    .finally(() => {
      markStopped();
      unsubscribes.forEach(unsubscribe => unsubscribe());
    });

  return { result, requestStop };
}
