import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from './durations';
import { normalizeIdentifier } from './text';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SIGN_IN_CODE_RESEND_DELAY_MS = 30 * SECOND_MS;

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .max(MAX_EMAIL_LENGTH, { error: 'email-invalid', abort: true })
  .regex(z.regexes.email, 'email-invalid');

const signInCodeSchema = z
  .string()
  .overwrite(code => normalizeIdentifier(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'code-incorrect');

export const signInRequestSchemas = {
  requestCode: z.strictObject({ email: emailSchema }),
  verifyCode: z.strictObject({ email: emailSchema, code: signInCodeSchema }),
};

export interface SignInResponses {
  requestCode: void;
  verifyCode: { customToken: string };
}

export const SIGN_IN_ERROR_REASONS = [
  'email-invalid',
  'email-not-sent',
  'code-incorrect',
  'code-expired',
  'code-attempts-exceeded',
  'resend-too-soon',
  'resend-limit-reached',
] as const;
