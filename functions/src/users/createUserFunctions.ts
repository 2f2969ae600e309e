import { defineCallable, defineSetupCallable } from '../core/defineCallable';
import { defineTrigger } from '../core/defineTrigger';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { GetDependencies } from '../dependencies';
import { changeHandle } from './changeHandle';
import { checkHandle } from './checkHandle';
import { createProfile } from './createProfile';
import { syncUser } from './syncUser';

export function createUserFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    changeHandle: defineCallable(getDependencies, 'changeHandle', changeHandle),
    checkHandle: defineSetupCallable(getDependencies, 'checkHandle', checkHandle),
    createProfile: defineSetupCallable(getDependencies, 'createProfile', createProfile),
    syncUser: defineTrigger(getDependencies, 'users', syncUser),
  };
}
