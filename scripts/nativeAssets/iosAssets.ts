import { AVATAR_CHARACTERS } from '@fernday/domain';
import sharp from 'sharp';

import { type Palette, PALETTES } from '@/theme/palettes';

import { readArt, scaleIcon } from './artwork';
import { renderPng, writeOutputFile } from './outputFiles';

const APP_CATALOG = 'ios/Fernday/Assets.xcassets';
const WIDGET_CATALOG = 'ios/FerndayWidget/Assets.xcassets';
const WIDGET_COLOR_NAMES = [
  'accent',
  'accentForeground',
  'card',
  'mutedForeground',
  'primary',
  'secondary',
] as const;

const SCREEN_SCALES = [2, 3];
const APP_ICON_WIDTH_PX = 1_024;
const SPLASH_LOGO_WIDTH_PT = 120;
const WIDGET_AVATAR_WIDTH_PT = 26;

function writeContents(directory: string, contents: object): Promise<void> {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return writeOutputFile(`${directory}/Contents.json`, `${json}\n`);
}

async function writeAppIcon(): Promise<void> {
  const directory = `${APP_CATALOG}/AppIcon.appiconset`;
  const png = await renderPng(readArt('app-icon'), APP_ICON_WIDTH_PX);
  // The App Store rejects an icon with an alpha channel.
  await writeOutputFile(`${directory}/icon.png`, await sharp(png).removeAlpha().toBuffer());
  await writeContents(directory, {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });
}

async function writeImageSet(directory: string, svg: string, widthPt: number): Promise<void> {
  const images = [];
  for (const scale of SCREEN_SCALES) {
    const filename = `image@${scale}x.png`;
    await writeOutputFile(`${directory}/${filename}`, await renderPng(svg, widthPt * scale));
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeContents(directory, { images });
}

function toCatalogColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map(index => `0x${hexColor.slice(index, index + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

function writeColorSet(catalog: string, name: keyof Palette): Promise<void> {
  const { light, dark } = PALETTES.green;
  return writeContents(`${catalog}/${name}.colorset`, {
    colors: [
      toCatalogColor(light[name]),
      { ...toCatalogColor(dark[name]), appearances: [{ appearance: 'luminosity', value: 'dark' }] },
    ],
  });
}

export async function renderIosAssets(): Promise<void> {
  const splashLogo = scaleIcon(readArt('app-icon'), 1);
  await writeContents(APP_CATALOG, {});
  await writeAppIcon();
  await writeImageSet(`${APP_CATALOG}/SplashLogo.imageset`, splashLogo, SPLASH_LOGO_WIDTH_PT);
  await writeColorSet(APP_CATALOG, 'background');

  await writeContents(WIDGET_CATALOG, {});
  for (const name of WIDGET_COLOR_NAMES) {
    await writeColorSet(WIDGET_CATALOG, name);
  }
  for (const name of AVATAR_CHARACTERS.map(character => `avatar-${character}`)) {
    await writeImageSet(
      `${WIDGET_CATALOG}/${name}.imageset`,
      readArt(name),
      WIDGET_AVATAR_WIDTH_PT,
    );
  }
}
