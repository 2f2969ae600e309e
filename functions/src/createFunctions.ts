import { createAccountFunctions } from './account/createAccountFunctions';
import { createAuthFunctions } from './auth/createAuthFunctions';
import { createCleanupFunctions } from './cleanup/createCleanupFunctions';
import type { FunctionDefinitions } from './core/functionDefinitions';
import { createDeletionFunctions } from './deletion/createDeletionFunctions';
import type { GetDependencies } from './dependencies';
import { createExportFunctions } from './exports/createExportFunctions';
import { createFriendFunctions } from './friends/createFriendFunctions';
import { createGlobeFunctions } from './globe/createGlobeFunctions';
import { createImportFunctions } from './imports/createImportFunctions';
import { createInvitePageFunctions } from './invitePage/createInvitePageFunctions';
import { createMediaFunctions } from './media/createMediaFunctions';
import { createMomentFunctions } from './moments/createMomentFunctions';
import { createReminderFunctions } from './reminders/createReminderFunctions';
import { createUserFunctions } from './users/createUserFunctions';

/** Defines every Cloud Function. The entry points differ only in the dependencies that they pass. */
export function createFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    ...createAccountFunctions(getDependencies),
    ...createAuthFunctions(getDependencies),
    ...createCleanupFunctions(getDependencies),
    ...createDeletionFunctions(getDependencies),
    ...createExportFunctions(getDependencies),
    ...createFriendFunctions(getDependencies),
    ...createGlobeFunctions(getDependencies),
    ...createImportFunctions(getDependencies),
    ...createInvitePageFunctions(getDependencies),
    ...createMediaFunctions(getDependencies),
    ...createMomentFunctions(getDependencies),
    ...createReminderFunctions(getDependencies),
    ...createUserFunctions(getDependencies),
  };
}
