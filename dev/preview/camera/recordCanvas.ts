import { SECOND_MS } from '@fernday/domain';
import { CanvasSource } from 'mediabunny';

import { createMp4Output, readMp4Output, VIDEO_ENCODING } from '../services/mp4Output';

const FRAME_INTERVAL_MS = 60;

interface CanvasRecording {
  canvas: HTMLCanvasElement;
  maxDurationMs: number;
  stopSignal: AbortSignal;
  drawFrame(elapsedMs: number): void;
}

/** Encodes `canvas` as an MP4 in real time, until `stopSignal` aborts or `maxDurationMs` passes. */
export async function recordCanvas(recording: CanvasRecording): Promise<Blob> {
  const { canvas, maxDurationMs, stopSignal, drawFrame } = recording;
  const startTimeMs = performance.now();
  const source = new CanvasSource(canvas, VIDEO_ENCODING);
  const output = createMp4Output();
  output.addVideoTrack(source);
  await output.start();

  let frameStartMs = 0;
  do {
    drawFrame(frameStartMs);
    await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
    const frameEndMs = Math.min(performance.now() - startTimeMs, maxDurationMs);
    await source.add(frameStartMs / SECOND_MS, (frameEndMs - frameStartMs) / SECOND_MS);
    frameStartMs = frameEndMs;
  } while (!stopSignal.aborted && frameStartMs < maxDurationMs);

  await output.finalize();
  return readMp4Output(output);
}
