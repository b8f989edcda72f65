import { taskStatusSchema, type Activity } from '@weeklane/domain';
import { STATUS_LABELS } from '../../config/taskLabels';
import type { DateFormatter } from '../../services/formatting/DateFormatter';

interface ActivityFormatters {
  formatter: DateFormatter;
  getMemberName: (userId: string | null) => string;
}

function getStatusLabel(value: string | null): string {
  const status = taskStatusSchema.safeParse(value).data;
  return status ? STATUS_LABELS[status] : 'another column';
}

function describeAssignment({ actorId, fromValue, toValue }: Activity, { getMemberName }: ActivityFormatters): string {
  if (toValue === null) {
    return fromValue === actorId ? 'unassigned themselves' : `unassigned ${getMemberName(fromValue)}`;
  }
  return toValue === actorId ? 'took this task' : `assigned this to ${getMemberName(toValue)}`;
}

/** Returns the sentence that follows the actor's name. */
export function describeActivity(activity: Activity, formatters: ActivityFormatters): string {
  const { kind, fromValue, toValue } = activity;
  switch (kind) {
    case 'created':
      return `created this in ${getStatusLabel(toValue)}`;
    case 'status':
      return `moved this from ${getStatusLabel(fromValue)} to ${getStatusLabel(toValue)}`;
    case 'assigned':
      return describeAssignment(activity, formatters);
    case 'due':
      return toValue === null
        ? 'removed the due date'
        : `set the due date to ${formatters.formatter.formatDateTime(toValue)}`;
  }
}
