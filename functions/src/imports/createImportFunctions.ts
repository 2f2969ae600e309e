import { BYTES_PER_KB, MAX_DAYS_PER_IMPORT_REQUEST } from '@fernday/domain';

import { defineCallable } from '../core/defineCallable';
import { defineJob } from '../core/defineJob';
import { defineTrigger } from '../core/defineTrigger';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { RuntimeOptions } from '../core/runtimeOptions';
import type { GetDependencies } from '../dependencies';
import { cleanUpImports, removeUndoneDays } from './cleanUpImports';
import { createImportUploadUrls } from './createImportUploadUrls';
import { importDays } from './importDays';
import { undoImport } from './undoImport';

/** The longest note takes 12.6 KB in UTF-8. */
const MAX_DAY_BYTE_COUNT = 14 * BYTES_PER_KB;

/** 540 s is the maximum timeout of a Firestore trigger. */
const UNDO_RUNTIME: RuntimeOptions = { timeoutSeconds: 540 };

export function createImportFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    createImportUploadUrls: defineCallable(
      getDependencies,
      'createImportUploadUrls',
      createImportUploadUrls,
    ),
    importDays: defineCallable(getDependencies, 'importDays', importDays, {
      maxRequestByteCount: MAX_DAYS_PER_IMPORT_REQUEST * MAX_DAY_BYTE_COUNT,
    }),
    undoImport: defineCallable(getDependencies, 'undoImport', undoImport),
    removeUndoneDays: defineTrigger(getDependencies, 'imports', removeUndoneDays, UNDO_RUNTIME),
    cleanUpImports: defineJob(getDependencies, '*/10 * * * *', cleanUpImports),
  };
}
