import { z } from 'zod';
import { StartupError } from './StartupError';

export type Environment = Record<string, string | undefined>;

const webUrlSchema = z.url({ protocol: /^https?$/ });
const rateLimitSchema = z.coerce.number().int().positive();

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected postgres://user:password@host:5432/database'),
});

const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: webUrlSchema.overwrite((url) => url.replace(/\/$/, '')),
  STORAGE_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected IP addresses or CIDR ranges')))
    .optional(),
  RATE_LIMIT_PER_MINUTE: rateLimitSchema.default(1200),
  AUTH_RATE_LIMIT_PER_MINUTE: rateLimitSchema.default(300),
  IOS_DOWNLOAD_URL: webUrlSchema.optional(),
  ANDROID_DOWNLOAD_URL: webUrlSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type ServerConfig = z.output<typeof serverConfigSchema>;

/** An empty variable counts as unset. */
export function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path: [name], message }) =>
    String(name) in variables ? `${String(name)} is invalid (${message}).` : `Set ${String(name)}.`,
  );
  throw new StartupError(problems.join(' '));
}

export function parseServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

export function assertTlsConfigured(config: ServerConfig): void {
  if (!(config.TLS_CERT_FILE && config.TLS_KEY_FILE) && !config.TRUST_PROXY) {
    throw new StartupError("Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY to the TLS proxy's address.");
  }
  if (!config.PUBLIC_URL.startsWith('https://')) {
    throw new StartupError(`Set PUBLIC_URL to an https address; it is ${config.PUBLIC_URL}.`);
  }
}
