import type { TaskStatus } from '@weeklane/domain';
import type { Tone } from '../../../styles/theme';

export const STATUS_TONES: Record<TaskStatus, Tone> = {
  todo: 'neutral',
  in_progress: 'info',
  review: 'warning',
  done: 'accent',
};
