import { z } from 'zod';

import { callerDeviceTokenSchema, type CodeStatus, emailSchema, signInCodeSchema } from './signIn';

/** How long a change waits when the user cannot receive a code at the current address. */
export const EMAIL_CHANGE_DELAY_DAYS = 7;

/**
 * A change is `verifyNewEmail` with a code from the new address, followed by either
 * `confirmEmailChange` with a code from the current address, or `scheduleEmailChange`.
 */
export const emailChangeRequestSchemas = {
  getEmailStatus: z.strictObject({}),
  requestEmailChangeCode: z.strictObject({
    newEmail: emailSchema,
    recipient: z.enum(['new', 'current']),
  }),
  verifyNewEmail: z.strictObject({ newEmail: emailSchema, code: signInCodeSchema }),
  confirmEmailChange: z.strictObject({
    newEmail: emailSchema,
    code: signInCodeSchema,
    deviceToken: callerDeviceTokenSchema,
  }),
  scheduleEmailChange: z.strictObject({ newEmail: emailSchema }),
  cancelEmailChange: z.strictObject({}),
};

export interface EmailStatus {
  /** The address that signs in to the account. */
  email: string;
  /** `dueAt` is in epoch milliseconds. */
  scheduledChange: { newEmail: string; dueAt: number } | null;
}

export interface EmailChangeResponses {
  getEmailStatus: EmailStatus;
  requestEmailChangeCode: CodeStatus;
  verifyNewEmail: void;
  /** `customToken` is null when an earlier call has applied the change. */
  confirmEmailChange: { customToken: string | null };
  scheduleEmailChange: EmailStatus;
  cancelEmailChange: EmailStatus;
}

export const EMAIL_CHANGE_ERROR_REASONS = [
  'email-unchanged',
  'email-taken',
  'email-change-expired',
] as const;
