import { parseAppConfig } from '@/app/appConfig';

import appConfig from '../fernday.config.json';
import { PLATFORMS } from './reactNativeCli';
import { buildReleaseBundle } from './releaseBundle/buildReleaseBundle';

async function buildReleaseBundles(): Promise<void> {
  for (const platform of PLATFORMS) {
    const { javaScriptMegabytes, totalMegabytes } = await buildReleaseBundle(platform);
    console.log(
      `build/${platform}: ${javaScriptMegabytes.toFixed(2)} MB of minified JavaScript, ` +
        `${totalMegabytes.toFixed(2)} MB of bytecode, assets and map tiles`,
    );
  }

  try {
    parseAppConfig(appConfig);
  } catch (error) {
    // A fresh clone has no Firebase project, and its bundles must still build in CI.
    console.warn(`These bundles will not start on a phone. ${String(error)}`);
  }
}

void buildReleaseBundles();
