import { readFileSync } from 'node:fs';

import { PALETTES } from '@/theme/palettes';

/** The app icon and the avatars are squares of this size. */
const ICON_SIZE = 120;
const ICON_CORNER_RADIUS = 27;

interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
  cornerRadius: number;
}

export function readArt(name: string): string {
  return readFileSync(`assets/art/${name}.svg`, 'utf8');
}

function createSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

/** Scales `svg` to cover `frame` and clips it to the frame's rounded corners. */
function embedSvg(svg: string, { x, y, width, height, cornerRadius }: Frame): string {
  const bounds = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  const clipId = `frame-${x}-${y}`;
  const nestedSvg = svg.replace('<svg ', `<svg ${bounds} preserveAspectRatio="xMidYMid slice" `);
  return `<clipPath id="${clipId}"><rect ${bounds} rx="${cornerRadius}"/></clipPath>
    <g clip-path="url(#${clipId})">${nestedSvg}</g>`;
}

/** Centres the square `svg` on a transparent square. `scale` is the ratio of their widths. */
export function scaleIcon(svg: string, scale: number): string {
  const size = ICON_SIZE * scale;
  const offset = (ICON_SIZE - size) / 2;
  const cornerRadius = ICON_CORNER_RADIUS * scale;
  const frame = { x: offset, y: offset, width: size, height: size, cornerRadius };
  return createSvg(ICON_SIZE, ICON_SIZE, embedSvg(svg, frame));
}

/** Returns the app icon without its background, which is its only rectangle. */
export function readIconForeground(): string {
  return readArt('app-icon').replace(/<rect [^>]*>/, '');
}

/** Draws the sample that Android's widget picker shows. */
export function createWidgetPreview(): string {
  const tileFrame = { y: 9, height: 142, cornerRadius: 14 };
  const card = `<rect width="338" height="160" rx="22" fill="${PALETTES.green.light.card}"/>`;
  const ownTile = embedSvg(readArt('scene-mountain-lake'), { ...tileFrame, x: 9, width: 131 });
  const friendTiles = [
    { scene: 'coffee', character: 'ghost', x: 145 },
    { scene: 'sailboat', character: 'fox', x: 208 },
    { scene: 'tulips', character: 'slime', x: 271 },
  ].flatMap(({ scene, character, x }) => [
    embedSvg(readArt(`scene-${scene}`), { ...tileFrame, x, width: 58 }),
    embedSvg(readArt(`avatar-${character}`), {
      x: x + 16,
      y: 118,
      width: 26,
      height: 26,
      cornerRadius: 13,
    }),
  ]);
  return createSvg(338, 160, [card, ownTile, ...friendTiles].join(''));
}
