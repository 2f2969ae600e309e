import sharp, { type Sharp } from 'sharp';

/** The quadrants of the pattern in reading order. A crop about the centre leaves them unchanged. */
export const UPRIGHT_COLORS = ['#f00', '#0f0', '#00f', '#ff0'];

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type ExifOrientation = (typeof EXIF_ORIENTATIONS)[number];

/** The mirroring, and then the clockwise rotation, that each EXIF orientation reverses. */
const SENSOR_TRANSFORMS = {
  1: { isMirrored: false, degrees: 0 },
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 270 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 90 },
};

export interface PatternOptions {
  orientation?: ExifOrientation;
  /** The size in pixels after `orientation` is applied. */
  width?: number;
  height?: number;
}

export function renderUprightPattern({ width = 360, height = 480 } = {}): Sharp {
  const svg = `<svg viewBox="0 0 2 2" width="${width}" height="${height}" preserveAspectRatio="none">
    <rect x="0" y="0" width="1" height="1" fill="${UPRIGHT_COLORS[0]}" />
    <rect x="1" y="0" width="1" height="1" fill="${UPRIGHT_COLORS[1]}" />
    <rect x="0" y="1" width="1" height="1" fill="${UPRIGHT_COLORS[2]}" />
    <rect x="1" y="1" width="1" height="1" fill="${UPRIGHT_COLORS[3]}" />
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** Returns an image that shows `UPRIGHT_COLORS` only when its EXIF `orientation` is applied. */
export function renderOrientedPattern({ orientation = 1, ...size }: PatternOptions): Sharp {
  const { isMirrored, degrees } = SENSOR_TRANSFORMS[orientation];
  return renderUprightPattern(size).flop(isMirrored).rotate(degrees).withMetadata({ orientation });
}

/**
 * Returns the colour at the centre of each quadrant of `image`, with each channel rounded to 0 or
 * f. It reads the stored pixels and ignores the EXIF orientation.
 */
export async function readQuadrantColors(image: Buffer): Promise<string[]> {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });

  function readColor(xFraction: number, yFraction: number): string {
    const x = Math.floor(xFraction * info.width);
    const y = Math.floor(yFraction * info.height);
    const offset = (y * info.width + x) * info.channels;
    const rgb = [...data.subarray(offset, offset + 3)];
    return `#${rgb.map(value => (value < 128 ? '0' : 'f')).join('')}`;
  }

  return [0.25, 0.75].flatMap(yFraction => [
    readColor(0.25, yFraction),
    readColor(0.75, yFraction),
  ]);
}
