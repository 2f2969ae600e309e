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

const configSchema = z.object({ ...parameterSchemas, ...secretSchemas });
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
