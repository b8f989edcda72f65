import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import type { Environment } from '@weeklane/server/config';
import { DEFAULT_API_PORT } from '../ports';

export function getDevDatabaseUrl(): string {
  const environment: Environment = process.env;
  return (
    environment.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/weeklane_dev`
  );
}

/** The process's environment, with a default for every required variable. */
export function getDevEnvironment(): Environment {
  return {
    PUBLIC_URL: `http://localhost:${process.env.PORT || DEFAULT_API_PORT}`,
    STORAGE_DIRECTORY: fileURLToPath(new URL('../.data/storage', import.meta.url).href),
    SMTP_URL: 'smtp://localhost:1025',
    MAIL_FROM: 'Weeklane <hello@weeklane.example>',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
  };
}
