import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BOARD_ID,
  buildBoard,
  buildDataset,
  buildEvent,
  buildTask,
  buildUser,
  createTestId,
  MEMBER_ID,
  NOW,
  OWNER_ID,
} from '../../test/builders';
import { BERLIN, buildSeries } from '../../test/seriesBuilders';
import { listAgendaDays } from '../agenda/days/agendaDays';
import { listTimelineRows } from '../agenda/timelineRows';
import { countAssignedTasks, listAssignedTasks } from '../boards/assignedTasks';
import { buildMember } from '../boards/members';
import { sortByPosition } from '../common/positions';
import { createDueTaskSelector, listPlanningOccurrences } from '../planner/plannerQueries';
import { getPlanningWindow } from '../planner/planWeek';
import { addMinutesToInstant } from '../time/durations';
import { COLLECTIONS, toCollectionRow } from './collections';
import { createDataset, getTable, type Dataset } from './Dataset';

const AGENDA_QUERY = { dateRange: { firstDate: '2027-01-11', lastDate: '2027-01-17' }, timeZone: BERLIN, now: NOW };

// There are few ids, so that most writes replace or delete an existing row.
const boardIds = fc.constantFrom(BOARD_ID, createTestId());
const taskIds = fc.constantFrom(createTestId(), createTestId(), createTestId());
const eventIds = fc.constantFrom(createTestId(), createTestId(), createTestId());
const names = fc.constantFrom('Ada', 'Jon');
const instants = fc.integer({ min: -3, max: 12 }).map((stepCount) => addMinutesToInstant(NOW, stepCount * 870));

const boards = fc.record({ id: boardIds, archived: fc.boolean() }).map((fields) => buildBoard(fields));
const members = names.map((displayName) => buildMember(BOARD_ID, buildUser({ displayName }), 'owner', NOW));
const tasks = fc
  .record({
    id: taskIds,
    boardId: boardIds,
    title: names,
    status: fc.constantFrom('todo', 'review', 'done'),
    assigneeId: fc.constantFrom(OWNER_ID, MEMBER_ID),
    dueAt: fc.option(instants),
  })
  .map((fields) => buildTask({ ...fields, estimateMinutes: 60 }));
const singleEvents = fc
  .record({ id: eventIds, title: names, start: instants, taskId: fc.option(taskIds) })
  .map((fields) => buildEvent({ ...fields, end: addMinutesToInstant(fields.start, 600) }));
const series = fc
  .record({ id: eventIds, title: names, start: instants })
  .map((fields) => buildSeries('FREQ=DAILY', fields));
const writes = fc.record({
  operation: fc.constantFrom('set', 'set', 'set', 'delete'),
  target: fc.oneof(
    boards.map((row) => toCollectionRow('boards', row)),
    members.map((row) => toCollectionRow('members', row)),
    tasks.map((row) => toCollectionRow('tasks', row)),
    fc.oneof(singleEvents, series).map((row) => toCollectionRow('events', row)),
  ),
});

/** The copy shares no row or array with `data`, so no cached value applies to it. */
function copyDataset(data: Dataset): Dataset {
  const copy = createDataset();
  for (const collection of COLLECTIONS) {
    for (const row of getTable(data, collection).listAll()) {
      getTable(copy, collection).set({ ...row });
    }
  }
  return copy;
}

test.each<{ name: string; selector: (data: Dataset) => unknown }>([
  { name: 'listAgendaDays', selector: (data) => listAgendaDays(data, AGENDA_QUERY) },
  { name: 'listTimelineRows', selector: (data) => listTimelineRows(listAgendaDays(data, AGENDA_QUERY), NOW, BERLIN) },
  { name: 'listPlanningOccurrences', selector: (data) => listPlanningOccurrences(data, NOW, BERLIN) },
  { name: 'listAssignedTasks', selector: (data) => sortByPosition(listAssignedTasks(data, OWNER_ID)) },
  { name: 'countAssignedTasks', selector: (data) => countAssignedTasks(data, OWNER_ID, NOW, BERLIN) },
  {
    name: 'the due task selector',
    selector: (data) => sortByPosition(createDueTaskSelector(OWNER_ID, getPlanningWindow(NOW, BERLIN))(data)),
  },
])('after each write, $name equals its result without caches', ({ selector }) => {
  const property = fc.property(fc.array(writes, { minLength: 20, maxLength: 30 }), (writeSequence) => {
    const data = buildDataset();
    const snapshots = writeSequence.map(({ operation, target: { collection, row } }) => {
      if (operation === 'delete') {
        getTable(data, collection).delete(row.id);
      } else {
        getTable(data, collection).set(row);
      }
      return { result: selector(data), copy: copyDataset(data) };
    });

    snapshots.forEach(({ result, copy }) => expect(result).toEqual(selector(copy)));
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
