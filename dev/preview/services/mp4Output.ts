import { BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';

export const VIDEO_ENCODING = { codec: 'avc', bitrate: 1_500_000 } as const;

type Mp4Output = Output<Mp4OutputFormat, BufferTarget>;

export function createMp4Output(): Mp4Output {
  return new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
}

export function readMp4Output({ state, target }: Mp4Output): Blob {
  if (!target.buffer) {
    throw new Error(`The output must be finalized, but its state is "${state}"`);
  }
  return new Blob([target.buffer], { type: 'video/mp4' });
}
