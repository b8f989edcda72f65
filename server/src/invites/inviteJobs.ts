import type { Job } from '../jobs/Job';

export const INVITE_JOBS: Job<unknown>[] = [];
