import { defineSetupCallable } from '../core/defineCallable';
import { defineJob } from '../core/defineJob';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { GetDependencies } from '../dependencies';
import { deleteAccount } from './deleteAccount';
import { runDeletionJobs } from './runDeletionJobs';

export function createDeletionFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    deleteAccount: defineSetupCallable(getDependencies, 'deleteAccount', deleteAccount),
    runDeletionJobs: defineJob(getDependencies, '*/10 * * * *', runDeletionJobs),
  };
}
