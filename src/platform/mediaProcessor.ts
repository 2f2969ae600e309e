interface PixelBuffer {
  width: number;
  height: number;
  rgba: Uint8Array;
}

/** `width` and `height` are those of the stored frames, which a player may rotate. */
export interface VideoMetadata {
  width: number;
  height: number;
  durationMs: number;
  /** ISO 8601, with the UTC offset of the recording where the file has one, and otherwise `Z`. */
  creationTime: string | null;
}

/** A method that returns a path has written a new temporary file, which the caller owns. */
export interface MediaProcessor {
  /** False on iOS, which fails a video encoding while the app is in the background. */
  canCompressVideoInBackground: boolean;
  /** Encodes an upright JPEG without metadata. Never enlarges. `quality` is from 0 to 100. */
  resizePhoto(path: string, options: { maxLongEdgePx: number; quality: number }): Promise<string>;
  /** Decodes an upright image, scaled to fit `maxLongEdgePx`. */
  readPixels(path: string, maxLongEdgePx: number): Promise<PixelBuffer>;
  getVideoMetadata(path: string): Promise<VideoMetadata>;
  /** Encodes an H.264 MP4 without location metadata. The caller must verify the output. */
  compressVideo(path: string, options: { maxLongEdgePx: number }): Promise<string>;
  /** Writes the first frame as an upright JPEG, at the size of the video. */
  extractVideoFrame(path: string): Promise<string>;
}
