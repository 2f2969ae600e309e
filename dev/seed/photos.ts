import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PHOTO_JPEG_QUALITY, PHOTO_MAX_LONG_EDGE_PX } from '@fernday/domain';
import sharp from 'sharp';

import { getCyclicItem } from './sampling';
import { SCENES } from './scenes';

const SCENE_SIZE = { width: 900, height: 1_200 };

/** The crops and tints that derive several distinct photos from one scene. */
const SCENE_VARIANTS = [
  { zoomFactor: 1, anchor: 0.5, isMirrored: false, hue: 0, brightness: 1 },
  { zoomFactor: 1.3, anchor: 0.7, isMirrored: true, hue: 14, brightness: 1 },
  { zoomFactor: 1.15, anchor: 0.1, isMirrored: false, hue: -16, brightness: 0.92 },
];

/** Lists the photographs in `SEED_PHOTO_DIRECTORY` or, when it is not set, the scenes. */
export function listSourceImagePaths(): string[] {
  const directory = process.env.SEED_PHOTO_DIRECTORY;
  if (!directory) {
    return SCENES.map(({ name }) => getScenePath(name));
  }
  const fileNames = readdirSync(directory).filter(name => /\.(jpe?g|png|webp)$/i.test(name));
  if (fileNames.length === 0) {
    throw new Error(`SEED_PHOTO_DIRECTORY "${directory}" contains no JPEG, PNG or WebP file`);
  }
  return fileNames.map(name => path.resolve(directory, name));
}

export function getScenePath(sceneName: string): string {
  return path.resolve(__dirname, `../../assets/art/scene-${sceneName}.svg`);
}

/** Returns the cyclic index in `listPhotoRenderers` of a variant of the scene `sceneName`. */
export function getPhotoIndex(sceneName: string, variantIndex: number): number {
  return variantIndex * SCENES.length + SCENES.findIndex(scene => scene.name === sceneName);
}

/** Returns one JPEG renderer for each distinct photo. */
export function listPhotoRenderers(): (() => Promise<Buffer>)[] {
  const imagePaths = listSourceImagePaths();
  if (process.env.SEED_PHOTO_DIRECTORY) {
    return imagePaths.map(imagePath => () => resizePhotograph(imagePath));
  }
  return SCENE_VARIANTS.flatMap((_, variantIndex) =>
    imagePaths.map(imagePath => () => renderScene(imagePath, variantIndex)),
  );
}

function resizePhotograph(imagePath: string): Promise<Buffer> {
  return sharp(imagePath)
    .autoOrient()
    .resize(PHOTO_MAX_LONG_EDGE_PX, PHOTO_MAX_LONG_EDGE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: PHOTO_JPEG_QUALITY })
    .toBuffer();
}

export function renderScene(scenePath: string, variantIndex = 0): Promise<Buffer> {
  const { zoomFactor, anchor, isMirrored, ...tint } = getCyclicItem(SCENE_VARIANTS, variantIndex);
  const width = Math.round(SCENE_SIZE.width * zoomFactor);
  const height = Math.round(SCENE_SIZE.height * zoomFactor);
  return sharp(scenePath)
    .resize(width, height)
    .extract({
      left: Math.round((width - SCENE_SIZE.width) * anchor),
      top: Math.round((height - SCENE_SIZE.height) * anchor),
      ...SCENE_SIZE,
    })
    .flop(isMirrored)
    .modulate(tint)
    .jpeg({ quality: PHOTO_JPEG_QUALITY })
    .toBuffer();
}
