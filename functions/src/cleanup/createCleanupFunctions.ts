import { defineJob } from '../core/defineJob';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { GetDependencies } from '../dependencies';
import { deleteExpiredDocuments } from './deleteExpiredDocuments';

export function createCleanupFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    deleteExpiredDocuments: defineJob(getDependencies, '20 * * * *', deleteExpiredDocuments),
  };
}
