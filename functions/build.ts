import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { buildLockFile } from './buildLockFile';
import { getBuildOptions } from './buildOptions';

buildSync(getBuildOptions(join(__dirname, 'src/index.ts'), join(__dirname, 'lib/index.js')));
writeFileSync(join(__dirname, 'package-lock.json'), buildLockFile());
