import { isBuiltin } from 'node:module';
import { join } from 'node:path';

import { build, type Metafile } from 'esbuild';

import { getBuildOptions } from './buildOptions';
import manifest from './package.json';

describe('production bundle', () => {
  let metafile: Metafile;

  beforeAll(async () => {
    ({ metafile } = await build({
      ...getBuildOptions(join(__dirname, 'src/index.ts'), 'index.js'),
      absWorkingDir: join(__dirname, '..'),
      metafile: true,
      write: false,
    }));
  });

  it('contains no development or test code', () => {
    const inputPaths = Object.keys(metafile.inputs);

    expect(inputPaths).toContain('functions/src/createFunctions.ts');
    expect(inputPaths.filter(path => /^dev\/|\/testing\/|\.test\./.test(path))).toEqual([]);
  });

  it('imports exactly the packages that deployment installs', () => {
    const packageNames = Object.values(metafile.outputs)
      .flatMap(output => output.imports)
      .filter(({ path }) => !isBuiltin(path))
      .map(({ path }) => path.split('/')[0]);

    expect(new Set(packageNames)).toEqual(new Set(Object.keys(manifest.dependencies)));
  });
});
