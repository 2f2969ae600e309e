import { definePublicCallable } from '../core/defineCallable';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { GetDependencies } from '../dependencies';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export function createAuthFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    requestCode: definePublicCallable(getDependencies, 'requestCode', requestCode),
    verifyCode: definePublicCallable(getDependencies, 'verifyCode', verifyCode),
  };
}
