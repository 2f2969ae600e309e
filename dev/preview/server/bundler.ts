import path from 'node:path';

import { transform } from 'esbuild';
import express, { type RequestHandler } from 'express';
import { createConnectMiddleware, loadConfig, runBuild } from 'metro';

export const BUNDLE_URL = '/preview.js';

const ENTRY_MODULE = 'dev/preview';
const METRO_CONFIG_PATH = path.join(__dirname, '../metro.config.js');

/** A development bundle follows the source files. A production bundle is built once. */
export type BundleMode = 'development' | 'production';

export async function createBundleMiddleware(mode: BundleMode): Promise<RequestHandler> {
  const config = {
    ...(await loadConfig({ config: METRO_CONFIG_PATH })),
    reporter: { update: logBundlingError },
  };
  const middleware = express.Router();

  if (mode === 'production') {
    // Metro's own minifier would double the time of a first build.
    const bundle = await runBuild(config, {
      entry: `${ENTRY_MODULE}.tsx`,
      minify: false,
      platform: 'web',
    });
    const { code } = await transform(bundle.code, { minify: true });
    middleware.get(BUNDLE_URL, (_request, response) => response.type('js').send(code));
    return middleware;
  }

  const metro = await createConnectMiddleware(config, { watch: true });
  middleware.get(BUNDLE_URL, (_request, response) =>
    response.redirect(`/${ENTRY_MODULE}.bundle?platform=web&dev=true&lazy=false`),
  );
  return middleware.use(metro.middleware);
}

function logBundlingError(event: { type: string; error?: Error }): void {
  if (event.type === 'bundling_error') {
    console.error(event.error?.message);
  }
}
