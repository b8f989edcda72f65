import type { MutationInput, MutationType } from '@weeklane/domain';
import type { FailedChange, QueueEntry } from '../../sync/queue/QueueEntry';

/** Partial, because the queue can hold a mutation type of another release. */
const MUTATION_LABELS: Partial<Record<MutationType, string>> = {
  updateUser: 'Profile edited',
  updateNotificationPrefs: 'Notification settings changed',
  markNotificationsRead: 'Notifications marked as read',
  createEvent: 'New event',
  updateEvent: 'Event edited',
  updateEventOccurrence: 'Repeating event changed',
  deleteEvent: 'Event deleted',
  restoreEvent: 'Event restored',
  createBoard: 'New board',
  duplicateBoard: 'Board duplicated',
  updateBoard: 'Board edited',
  deleteBoard: 'Board deleted',
  leaveBoard: 'Board left',
  removeMember: 'Member removed',
  transferOwnership: 'Ownership transferred',
  createTask: 'New task',
  updateTask: 'Task edited',
  moveTask: 'Task moved',
  reorderTask: 'Task reordered',
  deleteTask: 'Task deleted',
  restoreTask: 'Task restored',
  createChecklistItem: 'New checklist item',
  updateChecklistItem: 'Checklist item edited',
  reorderChecklistItem: 'Checklist item moved',
  deleteChecklistItem: 'Checklist item deleted',
  deleteAttachment: 'File removed',
  createComment: 'New comment',
  updateComment: 'Comment edited',
  deleteComment: 'Comment deleted',
} satisfies Record<MutationType, string>;

const FIELD_LABELS: Record<string, string> = {
  title: 'title',
  name: 'name',
  displayName: 'name',
  description: 'description',
  notes: 'notes',
  priority: 'priority',
  assigneeId: 'assignee',
  dueAt: 'due date',
  estimateMinutes: 'estimate',
  recurrence: 'repeat',
  workingHours: 'working hours',
  start: 'time',
  reminderMin: 'reminder',
  color: 'colour',
  timeZone: 'time zone',
};

/** The arguments whose values the user typed. */
const TEXT_FIELDS = ['title', 'name', 'displayName', 'text', 'description', 'notes'];

/** "New task", or "Task edited: title, due date". */
export function describeMutation({ type, args }: MutationInput): string {
  const label = MUTATION_LABELS[type] ?? 'Change';
  const fieldLabels = Object.entries(args).flatMap(([field, value]) =>
    value === undefined ? [] : (FIELD_LABELS[field] ?? []),
  );
  return type.startsWith('update') && fieldLabels.length > 0 ? `${label}: ${fieldLabels.join(', ')}` : label;
}

function listUnsavedTexts({ mutation, failure }: QueueEntry): string[] {
  const args: Record<string, unknown> = mutation.args;
  const unsavedFields = TEXT_FIELDS.filter((field) => failure?.kind !== 'superseded' || failure.fields.includes(field));
  return unsavedFields.map((field) => args[field]).filter((value) => typeof value === 'string');
}

/** Returns each typed text of the change that the server did not store, one a line; '' if there is none. */
export function getUnsavedText({ rootEntry, dependentEntries }: FailedChange): string {
  return [rootEntry, ...dependentEntries].flatMap(listUnsavedTexts).join('\n').trim();
}
