import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';

import { build, type Metafile } from 'esbuild';

import { buildLockFile } from './buildLockFile';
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

describe('production lock file', () => {
  let packageIds: string[];

  /** Returns `name@version` for each installed package of the lock file `json`. */
  function listPackageIds(json: string): string[] {
    return Object.entries<{ version: string }>(JSON.parse(json).packages)
      .filter(([path]) => path.includes('node_modules/'))
      .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
  }

  beforeAll(() => {
    packageIds = listPackageIds(buildLockFile());
  });

  it('has only the versions that the tests run with', () => {
    const testedIds = listPackageIds(readFileSync(join(__dirname, '../package-lock.json'), 'utf8'));

    expect(packageIds.filter(id => !testedIds.includes(id))).toEqual([]);
  });

  it('has every dependency, and the sharp binary for the runtime', () => {
    const expectedIds = [
      ...Object.entries(manifest.dependencies).map(([name, version]) => `${name}@${version}`),
      `@img/sharp-linux-x64@${manifest.dependencies.sharp}`,
    ];

    expect(packageIds).toEqual(expect.arrayContaining(expectedIds));
  });
});
