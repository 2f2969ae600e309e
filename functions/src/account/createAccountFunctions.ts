import { defineCallable } from '../core/defineCallable';
import { defineJob } from '../core/defineJob';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { GetDependencies } from '../dependencies';
import { applyDueEmailChanges } from './applyDueEmailChanges';
import {
  cancelEmailChange,
  confirmEmailChange,
  getEmailStatus,
  requestEmailChangeCode,
  scheduleEmailChange,
  verifyNewEmail,
} from './changeEmail';
import { revokeOtherSessions } from './revokeOtherSessions';

export function createAccountFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    applyDueEmailChanges: defineJob(getDependencies, '*/10 * * * *', applyDueEmailChanges),
    cancelEmailChange: defineCallable(getDependencies, 'cancelEmailChange', cancelEmailChange),
    confirmEmailChange: defineCallable(getDependencies, 'confirmEmailChange', confirmEmailChange),
    getEmailStatus: defineCallable(getDependencies, 'getEmailStatus', getEmailStatus),
    requestEmailChangeCode: defineCallable(
      getDependencies,
      'requestEmailChangeCode',
      requestEmailChangeCode,
    ),
    revokeOtherSessions: defineCallable(
      getDependencies,
      'revokeOtherSessions',
      revokeOtherSessions,
    ),
    scheduleEmailChange: defineCallable(
      getDependencies,
      'scheduleEmailChange',
      scheduleEmailChange,
    ),
    verifyNewEmail: defineCallable(getDependencies, 'verifyNewEmail', verifyNewEmail),
  };
}
