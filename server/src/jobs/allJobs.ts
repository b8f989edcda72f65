import { deleteExpiredRowsJob } from '../account/deleteExpiredRowsJob';
import { eraseAccountJob } from '../account/eraseAccountJob';
import { removeAttachmentFileJob, sweepOrphanedFilesJob } from '../attachments/attachmentJobs';
import { sendEmailCodeJob } from '../auth/emailCodes';
import { deleteExpiredInvitesJob, sendInviteEmailJob } from '../invites/inviteJobs';
import { deliverNotificationJob } from '../notifications/notificationDelivery';
import { sendUnreadEmailJob } from '../notifications/unreadEmail';
import { eraseDeletedRowsJob } from '../sync/eraseDeletedRowsJob';
import type { Job } from './Job';
import { unlockAbandonedJobsJob } from './unlockAbandonedJobsJob';

export const ALL_JOBS: Job<unknown>[] = [
  deleteExpiredInvitesJob,
  deleteExpiredRowsJob,
  deliverNotificationJob,
  eraseAccountJob,
  eraseDeletedRowsJob,
  removeAttachmentFileJob,
  sendEmailCodeJob,
  sendInviteEmailJob,
  sendUnreadEmailJob,
  sweepOrphanedFilesJob,
  unlockAbandonedJobsJob,
];
