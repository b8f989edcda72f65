import { ACCOUNT_JOBS } from '../account/accountJobs';
import { ATTACHMENT_JOBS } from '../attachments/attachmentJobs';
import { sendEmailCodeJob } from '../auth/emailCodes';
import { INVITE_JOBS } from '../invites/inviteJobs';
import { NOTIFICATION_JOBS } from '../notifications/notificationJobs';
import { TASK_JOBS } from '../tasks/taskJobs';
import type { Job } from './Job';
import { unlockAbandonedJobsJob } from './unlockAbandonedJobsJob';

export const ALL_JOBS: Job<unknown>[] = [
  unlockAbandonedJobsJob,
  sendEmailCodeJob,
  ...TASK_JOBS,
  ...NOTIFICATION_JOBS,
  ...INVITE_JOBS,
  ...ATTACHMENT_JOBS,
  ...ACCOUNT_JOBS,
];
