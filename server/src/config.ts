import { z } from 'zod';

const commaSeparatedSchema = z.string().transform((value) =>
  value
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const gigabytesSchema = z.coerce.number().positive().max(1_000_000);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  MEDIA_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  AUTH_REDIRECT_URIS: commaSeparatedSchema
    .pipe(z.array(z.url()).min(1))
    .default(['croquis://auth']),
  CORS_ORIGINS: commaSeparatedSchema.default([]),
  PRIVACY_POLICY_URL: httpUrlSchema.optional(),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
  STORAGE_LIMIT_GB: gigabytesSchema.default(10),
  UNENROLLED_STORAGE_LIMIT_GB: gigabytesSchema.default(1),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  IDLE_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(120),
  SHUTDOWN_TIMEOUT_SECONDS: z.coerce.number().int().min(0).max(3600).default(25),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const messages = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] ? `${name} is invalid: ${issue.message}` : `${name} is not set`;
  });
  throw new Error(messages.join('; '));
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** For commands that need the database and no other setting. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
