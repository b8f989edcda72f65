import type { Job } from '../jobs/Job';

export const TASK_JOBS: Job<unknown>[] = [];
