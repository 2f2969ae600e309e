import { defineCallable } from '../core/defineCallable';
import { defineJob } from '../core/defineJob';
import { defineTrigger } from '../core/defineTrigger';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { RuntimeOptions } from '../core/runtimeOptions';
import type { GetDependencies } from '../dependencies';
import { checkExport } from './checkExport';
import { getExportUrl } from './getExportUrl';
import { removeDeletedExport } from './removeDeletedExport';
import { removeExpiredExports } from './removeExpiredExports';
import { requestExport } from './requestExport';
import { runExportJob } from './runExportJob';

/**
 * `concurrency` is 1 because an export is CPU-bound. 540 s is the maximum timeout of a Firestore
 * trigger.
 */
const EXPORT_RUNTIME: RuntimeOptions = { concurrency: 1, memory: '1GiB', timeoutSeconds: 540 };

export function createExportFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    requestExport: defineCallable(getDependencies, 'requestExport', requestExport),
    checkExport: defineCallable(getDependencies, 'checkExport', checkExport),
    getExportUrl: defineCallable(getDependencies, 'getExportUrl', getExportUrl),
    runExportJob: defineTrigger(getDependencies, 'exportJobs', runExportJob, EXPORT_RUNTIME),
    removeDeletedExport: defineTrigger(getDependencies, 'exportJobs', removeDeletedExport),
    removeExpiredExports: defineJob(getDependencies, '*/30 * * * *', removeExpiredExports),
  };
}
