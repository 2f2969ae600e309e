// The bare name `punycode` resolves to a deprecated built-in module of Node.
import { toASCII, toUnicode } from 'punycode/punycode.js';
import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from './durations';
import { normalizeDigits, normalizeIdentifier } from './text';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SIGN_IN_CODE_RESEND_DELAY_MS = 30 * SECOND_MS;

const MAX_EMAIL_LENGTH = 254;

const ATOM_PATTERN = "[\\w!#$%&'*+/=?^`{|}~-]+";
/** In a regex literal, Babel would expand the `\p` escapes to 19 KB. */
const DOMAIN_PATTERN = String.raw`((?!-)[\p{L}\p{M}\p{N}-]+\.)+([\p{L}\p{M}]{2,}|xn--[a-z\d-]+)`;

/** Matches dot-separated RFC 5322 atoms, "@", and a domain name in any script. */
const EMAIL_REGEX = new RegExp(`^${ATOM_PATTERN}(\\.${ATOM_PATTERN})*@${DOMAIN_PATTERN}$`, 'u');

const EMAIL_ISSUE = { error: 'email-invalid', abort: true };

/** Parses typed text to the canonical address, which identifies the account and is ASCII. */
export const emailSchema = z
  .string()
  .overwrite(email => normalizeIdentifier(email.replace(/[‘’ʼ´]/g, "'")).replace(/。/g, '.'))
  .max(MAX_EMAIL_LENGTH, EMAIL_ISSUE)
  .regex(EMAIL_REGEX, EMAIL_ISSUE)
  .overwrite(toASCII)
  .max(MAX_EMAIL_LENGTH, EMAIL_ISSUE);

/** Returns the canonical `email` with its domain in the script in which users write it. */
export function formatEmail(email: string): string {
  try {
    return toUnicode(email);
  } catch {
    // A typed label can start with "xn--" without being valid Punycode.
    return email;
  }
}

export const signInCodeSchema = z
  .string()
  .overwrite(code => normalizeDigits(normalizeIdentifier(code)).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'code-incorrect');

/**
 * A secret of the requester, under which the server keeps their codes and attempts. The phone
 * generates it, so that a code stays usable when the response to `requestCode` is lost. The codes
 * of release 1 have none.
 */
const challengeIdSchema = z.uuid().optional();

/** The push token of the calling phone, which keeps its notifications when the others lose theirs. */
export const callerDeviceTokenSchema = z.string().max(256).nullable();

export const signInRequestSchemas = {
  requestCode: z.strictObject({ email: emailSchema, challengeId: challengeIdSchema }),
  verifyCode: z.strictObject({
    email: emailSchema,
    challengeId: challengeIdSchema,
    code: signInCodeSchema,
  }),
  revokeOtherSessions: z.strictObject({ deviceToken: callerDeviceTokenSchema }),
};

/** The state of the latest code of a challenge. */
export interface CodeStatus {
  /**
   * `already-sent` means that this request sent nothing. `unconfirmed` means that the mail server
   * has not acknowledged the message, which may still arrive.
   */
  delivery: 'sent' | 'already-sent' | 'unconfirmed';
  ageMs: number;
  canResend: boolean;
}

export interface SignInResponses {
  requestCode: CodeStatus;
  verifyCode: { customToken: string };
  revokeOtherSessions: void;
}

export const SIGN_IN_ERROR_REASONS = [
  'email-invalid',
  'email-not-sent',
  'code-incorrect',
  'code-expired',
  'code-attempts-exceeded',
  'session-revoked',
] as const;
