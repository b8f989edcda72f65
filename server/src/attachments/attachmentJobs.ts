import type { Job } from '../jobs/Job';

export const ATTACHMENT_JOBS: Job<unknown>[] = [];
