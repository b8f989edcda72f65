import type { Job } from '../jobs/Job';
import { deliverNotificationJob } from './notificationDelivery';
import { sendUnreadEmailJob } from './unreadEmail';

export const NOTIFICATION_JOBS: Job<unknown>[] = [deliverNotificationJob, sendUnreadEmailJob];
