import { encode } from 'uqr';

/** The margin that the QR specification requires, in modules. */
const QUIET_ZONE_SIZE = 4;

interface QrCodePath {
  /** The width and height in modules, including the quiet zone. */
  moduleCount: number;
  /** The dark modules as SVG path data, with one unit for each module. */
  pathData: string;
}

export function createQrCodePath(text: string): QrCodePath {
  const { data: rows, size } = encode(text, { border: QUIET_ZONE_SIZE });
  const squares = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { moduleCount: size, pathData: squares.join('') };
}
