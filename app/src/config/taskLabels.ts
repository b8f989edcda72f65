import type { TaskPriority, TaskStatus } from '@weeklane/domain';
import type { IconName } from '../styles/icons';
import type { ColorName, Tone } from '../styles/theme';

export const STATUS_LABELS: Record<TaskStatus, string> = {
  todo: 'To Do',
  in_progress: 'In Progress',
  review: 'Review',
  done: 'Done',
};

export const STATUS_COLORS: Record<TaskStatus, ColorName> = {
  todo: 'onSurfaceVariant',
  in_progress: 'info',
  review: 'warning',
  done: 'accent',
};

export const PRIORITY_BADGES: Record<TaskPriority, { label: string; icon: IconName; tone: Tone }> = {
  low: { label: 'Low', icon: 'chevron-down', tone: 'neutral' },
  medium: { label: 'Medium', icon: 'equal', tone: 'info' },
  high: { label: 'High', icon: 'chevron-up', tone: 'warning' },
  urgent: { label: 'Urgent', icon: 'chevron-double-up', tone: 'danger' },
};
