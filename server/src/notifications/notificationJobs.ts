import type { Job } from '../jobs/Job';

export const NOTIFICATION_JOBS: Job<unknown>[] = [];
