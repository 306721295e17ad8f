import { z } from 'zod';

const ENCRYPTION_KEY_BYTE_COUNT = 32;

const positiveIntegerSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65535),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  SUPPORT_EMAIL: z.email(),
  FILE_STORAGE_DIRECTORY: z.string().min(1),
  FILE_ENCRYPTION_KEY: z
    .base64()
    .transform(key => Buffer.from(key, 'base64'))
    .refine(
      key => key.length === ENCRYPTION_KEY_BYTE_COUNT,
      `Expected ${ENCRYPTION_KEY_BYTE_COUNT} bytes, base64-encoded`,
    ),
  HOST: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(15),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CODE_REQUESTS_PER_ADDRESS_PER_HOUR: positiveIntegerSchema.default(10),
  CODE_REQUESTS_PER_IP_PER_HOUR: positiveIntegerSchema.default(300),
});

export type Config = z.output<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. An empty one counts as missing. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `  ${name}: ${name in variables ? message : 'Not set'}`;
    });
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}
