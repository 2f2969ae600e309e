import { type Palette, PALETTES } from '@/theme/palettes';

import { createWidgetPreview, readArt, readIconForeground, scaleIcon } from './artwork';
import { renderPng, writeOutputFile } from './outputFiles';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const WIDGET_PREVIEW_WIDTH_PX = 845;

async function writeImage(
  type: 'drawable' | 'mipmap',
  name: string,
  svg: string,
  widthDp: number,
): Promise<void> {
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    const png = await renderPng(svg, widthDp * pixelsPerDp);
    await writeOutputFile(`${RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`, png);
  }
}

function writeColors(directoryName: string, { background, primary }: Palette): Promise<void> {
  const xml = `<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">${background}</color>
    <color name="primary">${primary}</color>
</resources>
`;
  return writeOutputFile(`${RESOURCE_DIRECTORY}/${directoryName}/colors.xml`, xml);
}

export async function renderAndroidAssets(): Promise<void> {
  const icon = readArt('app-icon');
  const foreground = readIconForeground();

  await writeImage('mipmap', 'ic_launcher', scaleIcon(icon, 44 / 48), 48);
  // Launchers show the central 72 dp of an adaptive icon.
  await writeImage('mipmap', 'ic_launcher_foreground', scaleIcon(foreground, 72 / 108), 108);
  await writeImage('drawable', 'ic_notification', scaleIcon(foreground, 1.25), 24);
  // Android 12 masks the splash logo with a 192 dp circle.
  await writeImage('drawable', 'splash_logo', scaleIcon(icon, 120 / 288), 288);
  await writeOutputFile(
    `${RESOURCE_DIRECTORY}/drawable-nodpi/widget_preview.png`,
    await renderPng(createWidgetPreview(), WIDGET_PREVIEW_WIDTH_PX),
  );
  await writeColors('values', PALETTES.green.light);
  await writeColors('values-night', PALETTES.green.dark);
}
