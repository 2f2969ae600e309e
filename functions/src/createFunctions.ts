import { createAuthFunctions } from './auth/createAuthFunctions';
import { createCleanupFunctions } from './cleanup/createCleanupFunctions';
import type { FunctionDefinitions } from './core/functionDefinitions';
import type { GetDependencies } from './dependencies';
import { createMediaFunctions } from './media/createMediaFunctions';
import { createMomentFunctions } from './moments/createMomentFunctions';
import { createReminderFunctions } from './reminders/createReminderFunctions';
import { createUserFunctions } from './users/createUserFunctions';

export function createFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    ...createAuthFunctions(getDependencies),
    ...createMediaFunctions(getDependencies),
    ...createMomentFunctions(getDependencies),
    ...createReminderFunctions(getDependencies),
    ...createUserFunctions(getDependencies),
    ...createCleanupFunctions(getDependencies),
  };
}
