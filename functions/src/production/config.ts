import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const requiredText = z.string('is not set').trim().min(1, 'is not set');

/** Deployment parameters, which are stored in plain text. */
export const parameterSchemas = {
  EMAIL_FROM: requiredText.pipe(z.string().includes('@', 'must contain an e-mail address')),
  MEDIA_STORE_BUCKET: requiredText,
  MEDIA_STORE_ENDPOINT: requiredText.pipe(
    z.string().regex(/^https:\/\/[^/\s]+\/?$/, 'must be an https:// URL without a path'),
  ),
  MEDIA_STORE_REGION: requiredText,
};

/** Values that are stored in Secret Manager. */
export const secretSchemas = {
  HASH_SECRET: requiredText.pipe(
    z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  ),
  MEDIA_STORE_ACCESS_KEY_ID: requiredText,
  MEDIA_STORE_SECRET_ACCESS_KEY: requiredText,
  SMTP_URL: requiredText.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
};

/** Parses an absent or empty variable as undefined. */
function makeOptional<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | undefined> {
  return z
    .string()
    .trim()
    .transform(text => text || undefined)
    .pipe(schema.optional())
    .optional();
}

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });
const fingerprintSchema = z
  .string()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be 32 hexadecimal bytes, separated by colons');

/** They are not declared as parameters, because deployment would then ask for each. */
const optionalSchemas = {
  ANDROID_CERTIFICATE_SHA256: makeOptional(
    z
      .string()
      .transform(text => text.toUpperCase().split(/\s*,\s*/))
      .pipe(z.array(fingerprintSchema)),
  ),
  APP_STORE_URL: makeOptional(storeUrlSchema),
  APPLE_TEAM_ID: makeOptional(z.string().regex(/^[A-Z0-9]{10}$/, 'must be 10 capitals or digits')),
  PLAY_STORE_URL: makeOptional(storeUrlSchema),
};

const configSchema = z.object({ ...parameterSchemas, ...optionalSchemas, ...secretSchemas });
export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable, and contains no value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const issueMessages = result.error.issues.map(
      ({ path, message }) => `${path.join('.')} ${message}`,
    );
    throw new Error(`Invalid configuration: ${issueMessages.join('; ')}. See docs/deployment.md.`);
  }
  return result.data;
}
