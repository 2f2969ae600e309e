import { renderAndroidAssets } from './nativeAssets/androidAssets';
import { renderIosAssets } from './nativeAssets/iosAssets';

/** Writes the icons, splash logos and colours of both native projects. Commit the output. */
async function renderNativeAssets(): Promise<void> {
  await renderAndroidAssets();
  await renderIosAssets();
}

void renderNativeAssets();
