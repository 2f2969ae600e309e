import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { memoize } from 'es-toolkit/function';
import express, { type Express } from 'express';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';

import { buildMapTiles } from '../../../scripts/buildMapTiles';
import { EMULATOR_HOST, getEmulatorPorts } from '../../emulators/ports';
import { requireFreePort } from '../../emulators/prerequisites';
import { listSourceImagePaths } from '../../seed/photos';
import { listTestLogins } from '../../seed/samplePeople';
import { PREVIEW_CONFIG_URL, type PreviewConfig } from '../previewConfig';
import { buildBundle, type BundleMode } from './bundler';

const STYLESHEET_PATH = 'global.css';

const STATIC_DIRECTORIES_BY_URL = {
  '/': 'dev/preview/public',
  '/art': 'assets/art',
  '/assets/images': 'assets/images',
  '/fonts': 'node_modules/@fontsource-variable/inter/files',
  '/map-tiles': 'assets/map-tiles',
};

/** Serves the preview until the process exits. Resolves when the app has been bundled. */
export async function startPreviewServer(portOffset: number, mode: BundleMode): Promise<void> {
  const port = getEmulatorPorts(portOffset).preview;
  await requireFreePort('preview', port);

  const getBundle = mode === 'production' ? memoize(buildBundle) : buildBundle;
  const getCss = mode === 'production' ? memoize(compileCss) : compileCss;
  await Promise.all([getBundle(mode), buildMapTiles()]);

  const app = createPreviewApp(portOffset)
    .get('/preview.js', async (_request, response) =>
      response.type('js').send(await getBundle(mode)),
    )
    .get('/app.css', async (_request, response) => response.type('css').send(await getCss()));
  await once(createServer(app).listen(port, EMULATOR_HOST), 'listening');
}

function createPreviewApp(portOffset: number): Express {
  const app = express();
  const scenePaths = listSourceImagePaths();
  const config: PreviewConfig = {
    portOffset,
    runId: randomUUID(),
    sceneUrls: scenePaths.map((_, index) => `/scenes/${index}`),
    testLogins: listTestLogins(),
  };

  app.get(PREVIEW_CONFIG_URL, (_request, response) => response.json(config));
  scenePaths.forEach((scenePath, index) =>
    app.get(`/scenes/${index}`, async (_request, response) =>
      response.type(path.extname(scenePath)).send(await readFile(scenePath)),
    ),
  );
  for (const [url, directory] of Object.entries(STATIC_DIRECTORIES_BY_URL)) {
    app.use(url, express.static(directory));
  }
  return app;
}

async function compileCss(): Promise<string> {
  const source = await readFile(STYLESHEET_PATH);
  const { css } = await postcss([tailwindcss()]).process(source, { from: STYLESHEET_PATH });
  return css;
}
