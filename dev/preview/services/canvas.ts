export interface Size {
  width: number;
  height: number;
}

export function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`The browser cannot create a ${width}×${height} canvas`);
  }
  context.imageSmoothingQuality = 'medium';
  return context;
}

/** `quality` is from 0 to 100. */
export function encodeJpeg(
  context: OffscreenCanvasRenderingContext2D,
  quality: number,
): Promise<Blob> {
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
}
