import type { Job } from '../jobs/Job';
import { deleteExpiredRowsJob } from './deleteExpiredRowsJob';
import { eraseAccountJob } from './eraseAccountJob';

export const ACCOUNT_JOBS: Job<unknown>[] = [eraseAccountJob, deleteExpiredRowsJob];
