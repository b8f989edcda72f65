import { isDeepStrictEqual } from 'node:util';
import { getTable, type Collection, type Dataset, type Mutation, type MutationType } from '@weeklane/domain';
import type { CommitLogEntry } from './commitLog';

interface ModelField {
  value: unknown;
  /** The server's write time lies between these, because it clamps a future `updatedAt`. */
  earliestWriteTime: string;
  latestWriteTime: string;
}

interface ModelRow {
  collection: Collection;
  id: string;
  /** Set when the fields are those of one exception of the event. */
  occurrenceKey: string | null;
  boardId: unknown;
  parentTaskId: unknown;
  isDeleted: boolean;
  /** Null for a task that a rule derived, whose first status the model did not see. */
  statusChangeCount: number | null;
  fields: Map<string, ModelField>;
}

/** The collection and the id argument of each mutation that writes fields, deletes or restores. */
const TARGETS: [Collection, string | null, MutationType[]][] = [
  ['users', null, ['updateUser']],
  ['notificationPrefs', null, ['updateNotificationPrefs']],
  ['events', 'eventId', ['createEvent', 'updateEvent', 'updateEventOccurrence', 'deleteEvent', 'restoreEvent']],
  ['boards', 'boardId', ['createBoard', 'duplicateBoard', 'updateBoard', 'deleteBoard']],
  ['tasks', 'taskId', ['createTask', 'updateTask', 'moveTask', 'deleteTask', 'restoreTask']],
  ['checklistItems', 'itemId', ['createChecklistItem', 'updateChecklistItem', 'deleteChecklistItem']],
  ['attachments', 'attachmentId', ['deleteAttachment']],
  ['comments', 'commentId', ['createComment', 'updateComment', 'deleteComment']],
];

/** The value of a field that an exception does not override. */
const INHERITED_VALUE = '(inherited)';

function listWrittenFields(mutation: Mutation): [string, unknown][] {
  const fields = Object.entries<unknown>(mutation.args).filter(
    ([field]) => field === 'assigneeId' || !field.endsWith('Id'),
  );
  if (mutation.type !== 'updateEventOccurrence') {
    return fields;
  }
  return [
    ...(mutation.args.inheritedFields ?? []).map((field): [string, unknown] => [field, INHERITED_VALUE]),
    ...fields.filter(([field]) => field !== 'occurrenceKey' && field !== 'inheritedFields'),
  ];
}

function listFieldViolations({ collection, id, fields }: ModelRow, serverFields: Record<string, unknown>): string[] {
  return [...fields]
    .filter(
      ([field, { value }]) =>
        value !== undefined && !isDeepStrictEqual(field in serverFields ? serverFields[field] : INHERITED_VALUE, value),
    )
    .map(
      ([field, { value }]) =>
        `${collection} id=${id} has ${field}=${JSON.stringify(serverFields[field])}, expected ${JSON.stringify(value)}`,
    );
}

/** Predicts each field from the accepted mutations in commit order. It shares no code with the rules in `domain`. */
export class FieldModel {
  private readonly rowsByKey = new Map<string, ModelRow>();
  private readonly mergeViolations: string[] = [];

  applyAcceptedMutation(mutation: Mutation, logEntry: CommitLogEntry): void {
    if (mutation.type === 'leaveBoard' || mutation.type === 'removeMember') {
      this.unassignTasks(
        mutation.args.boardId,
        mutation.type === 'leaveBoard' ? logEntry.userId : mutation.args.userId,
      );
    }
    const row = this.findTargetRow(mutation, logEntry.userId);
    if (!row) {
      return;
    }
    row.isDeleted = mutation.type.startsWith('delete');
    for (const [field, value] of listWrittenFields(mutation)) {
      this.writeField(row, field, value, mutation, logEntry);
    }
  }

  /** `serverData` holds every row that any user can read. */
  listViolations(serverData: Dataset): string[] {
    return [
      ...this.mergeViolations,
      ...[...this.rowsByKey.values()].flatMap((row) => this.compareRow(row, serverData)),
    ];
  }

  private findTargetRow(mutation: Mutation, userId: string): ModelRow | undefined {
    const [collection, idArgument] = TARGETS.find(([, , types]) => types.includes(mutation.type)) ?? [];
    if (!collection) {
      return undefined;
    }
    const args: Record<string, unknown> = mutation.args;
    const id = idArgument ? String(args[idArgument]) : userId;
    const occurrenceKey = mutation.type === 'updateEventOccurrence' ? mutation.args.occurrenceKey : null;
    const rowKey = occurrenceKey ? `${collection}:${id}:${occurrenceKey}` : `${collection}:${id}`;
    const row = this.rowsByKey.get(rowKey) ?? {
      collection,
      id,
      occurrenceKey,
      boardId: args.boardId,
      parentTaskId: args.boardId && args.taskId,
      isDeleted: false,
      statusChangeCount: mutation.type === 'createTask' ? 0 : null,
      fields: new Map<string, ModelField>(),
    };
    this.rowsByKey.set(rowKey, row);
    return row;
  }

  private writeField(
    row: ModelRow,
    field: string,
    value: unknown,
    { id, updatedAt }: Mutation,
    { result, transactionStart }: CommitLogEntry,
  ): void {
    const previous = row.fields.get(field);
    if (result.supersededFields?.includes(field)) {
      if (previous && updatedAt >= previous.latestWriteTime) {
        this.mergeViolations.push(`mutationId=${id} lost field=${field} to an earlier write`);
      }
      return;
    }
    if (previous && updatedAt < previous.earliestWriteTime) {
      this.mergeViolations.push(`mutationId=${id} overwrote a later write of field=${field}`);
    }
    if (field === 'status' && previous && previous.value !== value && row.statusChangeCount !== null) {
      row.statusChangeCount += 1;
    }
    const earliestWriteTime = updatedAt < transactionStart ? updatedAt : transactionStart;
    row.fields.set(field, { value, earliestWriteTime, latestWriteTime: updatedAt });
  }

  /** A deleted task is unassigned only if it is restored before the user joins again, so it gets no prediction. */
  private unassignTasks(boardId: string, userId: string): void {
    for (const row of this.rowsByKey.values()) {
      const assignee = row.fields.get('assigneeId');
      if (row.boardId === boardId && assignee?.value === userId) {
        assignee.value = row.isDeleted ? undefined : null;
      }
    }
  }

  private compareRow(row: ModelRow, serverData: Dataset): string[] {
    if (row.occurrenceKey !== null) {
      const event = serverData.events.get(row.id);
      return event ? listFieldViolations(row, event.exceptions[row.occurrenceKey] ?? {}) : [];
    }
    const name = `${row.collection} id=${row.id}`;
    const ancestors = [`boards:${String(row.boardId)}`, `tasks:${String(row.parentTaskId)}`];
    const shouldExist = !row.isDeleted && !ancestors.some((key) => this.rowsByKey.get(key)?.isDeleted);
    const serverRow: Record<string, unknown> | undefined = getTable(serverData, row.collection).get(row.id);
    if (!serverRow || !shouldExist) {
      return Boolean(serverRow) === shouldExist ? [] : [`${name} should have exists=${shouldExist}`];
    }

    const violations = listFieldViolations(row, serverRow);
    const statusActivityCount = serverData.activities
      .listBy('taskId', row.id)
      .filter(({ kind }) => kind === 'status').length;
    if (row.statusChangeCount !== null && statusActivityCount !== row.statusChangeCount) {
      violations.push(`${name} has statusActivityCount=${statusActivityCount}, expected ${row.statusChangeCount}`);
    }
    return violations;
  }
}
