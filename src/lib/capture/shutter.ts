import { getLocalDate } from '@fernday/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Capture } from '@/lib/journal/journalTypes';
import type { Services } from '@/lib/services';
import type { CameraController } from '@/platform/camera';

import { type Recording, startRecording } from './recording';

export type ShutterState =
  | { phase: 'idle' }
  /** Waiting for the camera, or for the capture to be saved. */
  | { phase: 'busy' }
  | { phase: 'recording'; startedAt: number };

export type SaveCapture = (capture: Capture) => Promise<void>;
type CapturedFile = Pick<Capture, 'path' | 'mediaType' | 'durationMs'>;

/** Runs one capture at a time. A request made before the previous capture is saved is ignored. */
export interface Shutter {
  stateStore: StoreApi<ShutterState>;
  takePhoto(camera: CameraController, saveCapture: SaveCapture): Promise<void>;
  recordVideo(camera: CameraController, saveCapture: SaveCapture): Promise<void>;
  stopRecording(): void;
}

export function createShutter(services: Pick<Services, 'appState' | 'clock' | 'haptics'>): Shutter {
  const { clock, haptics } = services;
  const stateStore = createStore<ShutterState>(() => ({ phase: 'idle' }));
  let recording: Recording | null = null;

  async function runCapture(
    captureFile: () => Promise<CapturedFile>,
    saveCapture: SaveCapture,
  ): Promise<void> {
    if (stateStore.getState().phase !== 'idle') {
      return;
    }
    // The press fixes the date, so a video that crosses midnight belongs to the day it started.
    const pressTime = clock.now();
    const timeZone = clock.getTimeZone();
    const localDate = getLocalDate(pressTime, timeZone);
    stateStore.setState({ phase: 'busy' }, true);
    try {
      const file = await captureFile();
      await saveCapture({ ...file, capturedAt: pressTime.getTime(), localDate, timeZone });
    } finally {
      recording = null;
      stateStore.setState({ phase: 'idle' }, true);
    }
  }

  async function capturePhoto(camera: CameraController): Promise<CapturedFile> {
    haptics.playEffect('shutter');
    return { path: await camera.takePhoto(), mediaType: 'photo', durationMs: null };
  }

  async function captureVideo(camera: CameraController): Promise<CapturedFile> {
    recording = startRecording(services, camera, {
      onStart(startedAt) {
        haptics.playEffect('recording-start');
        stateStore.setState({ phase: 'recording', startedAt }, true);
      },
      onStop() {
        haptics.playEffect('recording-stop');
        stateStore.setState({ phase: 'busy' }, true);
      },
    });
    return { ...(await recording.result), mediaType: 'video' };
  }

  return {
    stateStore,
    takePhoto: (camera, saveCapture) => runCapture(() => capturePhoto(camera), saveCapture),
    recordVideo: (camera, saveCapture) => runCapture(() => captureVideo(camera), saveCapture),
    stopRecording: () => recording?.requestStop(),
  };
}
