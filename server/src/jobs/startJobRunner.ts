import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../ServerContext';
import { ALL_JOBS } from './allJobs';

const JOB_CONCURRENCY = 4;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

function createJobLogger(logger: FastifyBaseLogger): Logger {
  return new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}

export function startJobRunner(pool: pg.Pool, context: ServerContext): Promise<Runner> {
  const tasks = ALL_JOBS.map((job): [string, Task] => [
    job.name,
    (payload) => job.run(context, job.payloadSchema.parse(payload)),
  ]);
  const cronItems = ALL_JOBS.flatMap((job) => (job.schedule ? [{ task: job.name, match: job.schedule }] : []));
  return run({
    pgPool: pool,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
    concurrency: JOB_CONCURRENCY,
    logger: createJobLogger(context.logger),
    noHandleSignals: true,
  });
}
