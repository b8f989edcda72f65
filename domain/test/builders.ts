import {
  addRows,
  applyMutation,
  buildMember,
  buildNewTask,
  createDataset,
  DEFAULT_WORKING_HOURS,
  getTable,
  type Board,
  type CalendarEvent,
  type Dataset,
  type MutationInput,
  type RowSet,
  type RuleContext,
  type RuleResult,
  type Task,
  type User,
} from '../src';

export const NOW = '2027-01-12T09:00:00.000Z';

let lastIdNumber = 0;

/** Returns valid UUIDs in ascending order. */
export function createTestId(): string {
  lastIdNumber += 1;
  return `00000000-0000-4000-8000-${String(lastIdNumber).padStart(12, '0')}`;
}

export const OWNER_ID = createTestId();
export const MEMBER_ID = createTestId();
export const BOARD_ID = createTestId();

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: OWNER_ID,
    email: 'mira@example.com',
    emailVerified: true,
    hasPassword: true,
    hasProfile: true,
    displayName: 'Mira K.',
    avatarUrl: null,
    timeZone: 'Europe/Berlin',
    workingHours: DEFAULT_WORKING_HOURS,
    plan: 'free',
    proExpiresAt: null,
    leftBoardCompletions: {},
    createdAt: NOW,
    updatedAt: NOW,
    deletionRequestedAt: null,
    ...fields,
  };
}

export function buildBoard({ id = BOARD_ID, ...fields }: Partial<Board> = {}): Board {
  return {
    id,
    boardId: id,
    ownerId: OWNER_ID,
    name: 'Client A',
    color: 'violet',
    archived: false,
    createdAt: NOW,
    updatedAt: NOW,
    ...fields,
  };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  const context = { actorId: OWNER_ID, mutationId: createTestId(), writeTime: NOW };
  return buildNewTask(context, {
    id: createTestId(),
    boardId: BOARD_ID,
    title: 'Send draft',
    status: 'todo',
    position: 1000,
    ...fields,
  });
}

export function buildEvent(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    id: createTestId(),
    ownerId: OWNER_ID,
    title: 'Dentist',
    start: '2027-01-12T14:00:00.000Z',
    end: '2027-01-12T15:00:00.000Z',
    allDay: false,
    notes: null,
    reminderMin: null,
    taskId: null,
    recurrence: null,
    exceptions: {},
    color: 'green',
    updatedAt: NOW,
    ...fields,
  };
}

/** The owner's view of one board that has a second member, plus `rows`. */
export function buildDataset(rows: RowSet = {}): Dataset {
  const data = createDataset();
  const owner = buildUser();
  const member = buildUser({ id: MEMBER_ID, displayName: 'Jon O.' });
  const members = [buildMember(BOARD_ID, owner, 'owner', NOW), buildMember(BOARD_ID, member, 'member', NOW)];
  addRows(data, { users: [owner], boards: [buildBoard()], members });
  addRows(data, rows);
  return data;
}

/** Applies a mutation as the owner, and stores its writes in `data`. */
export function runMutation(data: Dataset, mutation: MutationInput, context: Partial<RuleContext> = {}): RuleResult {
  const result = applyMutation(
    { data, deletedRows: [], actorId: OWNER_ID, mutationId: createTestId(), writeTime: NOW, now: NOW, ...context },
    mutation,
  );
  for (const { operation, collection, row } of result.writes) {
    if (operation === 'delete') {
      getTable(data, collection).delete(row.id);
    } else {
      getTable(data, collection).set(row);
    }
  }
  return result;
}
