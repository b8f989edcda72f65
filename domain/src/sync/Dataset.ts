import { getEventPeriodKey } from '../events/eventIndex';
import { getDatePart } from '../time/localDates';
import { COLLECTIONS, type Collection, type Rows, type RowSet } from './collections';
import { RowTable } from './RowTable';

/** The rows that rules and selectors read: everything on a device, and what one mutation needs on the server. */
export interface Dataset {
  users: RowTable<Rows['users']>;
  notificationPrefs: RowTable<Rows['notificationPrefs']>;
  events: RowTable<Rows['events'], keyof typeof eventIndexes>;
  boards: RowTable<Rows['boards'], 'boardId'>;
  members: RowTable<Rows['members'], 'boardId' | 'userId'>;
  tasks: RowTable<Rows['tasks'], keyof typeof taskIndexes>;
  checklistItems: RowTable<Rows['checklistItems'], 'boardId' | 'taskId'>;
  attachments: RowTable<Rows['attachments'], 'boardId' | 'taskId'>;
  activities: RowTable<Rows['activities'], 'boardId' | 'taskId'>;
  comments: RowTable<Rows['comments'], 'boardId' | 'taskId'>;
  notifications: RowTable<Rows['notifications']>;
}

const eventIndexes = {
  period: getEventPeriodKey,
  kind: ({ taskId }: Rows['events']) => (taskId === null ? null : 'timeBlock'),
};
const boardIndexes = { boardId: (row: { boardId: string }) => row.boardId };
const taskChildIndexes = { ...boardIndexes, taskId: (row: { taskId: string }) => row.taskId };
const taskIndexes = {
  ...boardIndexes,
  dueDate: ({ dueAt }: Rows['tasks']) => dueAt && getDatePart(dueAt),
  completedBy: ({ completedBy }: Rows['tasks']) => completedBy,
};

export function createDataset(): Dataset {
  return {
    users: new RowTable({}),
    notificationPrefs: new RowTable({}),
    events: new RowTable(eventIndexes),
    boards: new RowTable<Rows['boards'], 'boardId'>(boardIndexes),
    members: new RowTable({ ...boardIndexes, userId: (member: Rows['members']) => member.userId }),
    tasks: new RowTable<Rows['tasks'], keyof typeof taskIndexes>(taskIndexes),
    checklistItems: new RowTable<Rows['checklistItems'], 'boardId' | 'taskId'>(taskChildIndexes),
    attachments: new RowTable<Rows['attachments'], 'boardId' | 'taskId'>(taskChildIndexes),
    activities: new RowTable<Rows['activities'], 'boardId' | 'taskId'>(taskChildIndexes),
    comments: new RowTable<Rows['comments'], 'boardId' | 'taskId'>(taskChildIndexes),
    notifications: new RowTable({}),
  };
}

export function getTable<Name extends Collection>(data: Dataset, collection: Name): RowTable<Rows[Name]> {
  const tables: { [Key in Collection]: RowTable<Rows[Key]> } = data;
  return tables[collection];
}

export function addRows(data: Dataset, rowSet: RowSet): void {
  for (const collection of COLLECTIONS) {
    const table = getTable(data, collection);
    rowSet[collection]?.forEach((row) => table.set(row));
  }
}
