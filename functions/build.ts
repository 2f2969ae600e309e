import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { getBuildOptions } from './buildOptions';

buildSync(getBuildOptions(join(__dirname, 'src/index.ts'), join(__dirname, 'lib/index.js')));
