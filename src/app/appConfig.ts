import { z } from 'zod';

const requiredTextSchema = z.string().trim().min(1);

const originSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite(origin => origin.replace(/\/$/, ''))
  .regex(/^(https:\/\/[a-z0-9.-]+)?$/);

const appConfigSchema = z
  .object({
    firebase: z.object({
      apiKey: requiredTextSchema,
      projectId: requiredTextSchema,
      appId: requiredTextSchema,
    }),
    supportEmail: requiredTextSchema.pipe(z.email()),
    inviteOrigin: originSchema.optional(),
  })
  .transform(({ inviteOrigin, ...config }) => ({
    ...config,
    // Every project has this host. It serves the invite page, but not the association files.
    inviteOrigin:
      inviteOrigin || `https://us-central1-${config.firebase.projectId}.cloudfunctions.net`,
  }));

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Parses the contents of fernday.config.json. The error names every missing or invalid value. */
export function parseAppConfig(json: unknown): AppConfig {
  const { data, error } = appConfigSchema.safeParse(json);
  if (error) {
    const names = error.issues.map(issue => issue.path.join('.'));
    throw new Error(`fernday.config.json needs a valid value for: ${names.join(', ')}`);
  }
  return data;
}
