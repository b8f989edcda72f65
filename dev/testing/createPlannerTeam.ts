import { createTeam, type TestTeam } from './createTeam';

/** Tuesday 13:50 in the test time zone. */
export const PLANNER_NOW = '2027-08-10T11:50:00.000Z';

/** The owner's task needs 4 h by Wednesday 17:00. At PLANNER_NOW, Tuesday has 3 h free and Wednesday has 8 h. */
export async function createPlannerTeam(apiUrl: string): Promise<TestTeam> {
  const team = await createTeam(apiUrl);
  await team.owner.applyMutations({
    type: 'updateTask',
    args: { ...team.task, assigneeId: team.owner.id, estimateMinutes: 240, dueAt: '2027-08-11T15:00:00.000Z' },
  });
  return team;
}

/** Fills Wednesday's working hours, which leaves the task 1 h short. */
export async function createWednesdayEvent({ owner }: TestTeam): Promise<void> {
  await owner.createEvent({ title: 'Workshop', start: '2027-08-11T07:00:00.000Z', end: '2027-08-11T15:00:00.000Z' });
}
