import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const SOURCE_DIRECTORY = 'assets/art';
const OUTPUT_DIRECTORY = 'assets/images';

/** Widths are three times the largest size on screen. The app displays no other scene. */
const WIDTHS_PX_BY_PREFIX = {
  'app-icon': 120,
  'avatar-': 360,
  'mood-': 216,
  'scene-beach': 480,
  'scene-coffee': 480,
  'scene-mountain-lake': 480,
  'scene-sailboat': 480,
  'scene-tulips': 480,
  'scene-window-cat': 480,
};

const INVITE_PAGE_ART_PATH = 'functions/src/invitePage/artwork.json';
const INVITE_PAGE_ART_NAMES = [
  'app-icon',
  'scene-coffee',
  'scene-mountain-lake',
  'scene-window-cat',
];

/** Renders the SVG artwork to the PNG files that the app and the widgets display. */
async function renderArt(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const fileNames = await readdir(SOURCE_DIRECTORY);
  for (const [prefix, width] of Object.entries(WIDTHS_PX_BY_PREFIX)) {
    for (const fileName of fileNames.filter(name => name.startsWith(prefix))) {
      await sharp(path.join(SOURCE_DIRECTORY, fileName))
        .resize({ width })
        .png({ compressionLevel: 9, adaptiveFiltering: true })
        .toFile(path.join(OUTPUT_DIRECTORY, fileName.replace('.svg', '.png')));
    }
  }
}

/** Copies the SVG sources that the invite page embeds into a module of the functions' bundle. */
async function writeInvitePageArt(): Promise<void> {
  const svgByName: Record<string, string> = {};
  for (const name of INVITE_PAGE_ART_NAMES) {
    svgByName[name] = await readFile(path.join(SOURCE_DIRECTORY, `${name}.svg`), 'utf8');
  }
  await writeFile(INVITE_PAGE_ART_PATH, `${JSON.stringify(svgByName, null, 2)}\n`);
}

void renderArt();
void writeInvitePageArt();
