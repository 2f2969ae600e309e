import { createCleanupFunctions } from './cleanup/createCleanupFunctions';
import type { FunctionDefinitions } from './core/functionDefinitions';
import type { GetDependencies } from './dependencies';

export function createFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    ...createCleanupFunctions(getDependencies),
  };
}
