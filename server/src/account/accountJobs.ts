import type { Job } from '../jobs/Job';

export const ACCOUNT_JOBS: Job<unknown>[] = [];
