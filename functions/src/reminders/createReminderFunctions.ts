import { defineJob } from '../core/defineJob';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { GetDependencies } from '../dependencies';
import { sendReminders } from './sendReminders';

export function createReminderFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return { sendReminders: defineJob(getDependencies, '* * * * *', sendReminders) };
}
