import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSystemEvent } from '@weeklane/dev/app/deviceCalendars/buildSystemEvent';
import type { FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import { createPlannerTeam, createWednesdayEvent, PLANNER_NOW } from '@weeklane/dev/testing/createPlannerTeam';
import type { TestTeam } from '@weeklane/dev/testing/createTeam';
import type { CalendarEvent } from '@weeklane/domain';
import { openTab, pickDateOrTime, pressButton, pressControl, typeText } from '../support/actions';
import { createDeviceWithWorkCalendar } from '../support/createDeviceWithWorkCalendar';
import { startFakeClock, stopFakeClock } from '../support/fakeClock';
import { API_URL, createDevice, renderApp } from '../support/renderApp';
import { expectMemberToSee, openTeamTask } from '../support/taskActions';

let team: TestTeam;

beforeEach(async () => {
  team = await createPlannerTeam(API_URL);
  startFakeClock(PLANNER_NOW);
});

afterEach(stopFakeClock);

async function openPlanner(services = createDevice(team.owner)): Promise<FakeServices> {
  await renderApp(services);
  await openTab('Schedule');
  await pressButton('Plan my week');
  await screen.findByRole('heading', { name: / free$/ });
  return services;
}

async function expectStoredEvents(expectedEvents: Partial<CalendarEvent>[]): Promise<void> {
  await waitFor(async () => expect((await team.owner.downloadData()).events.listAll()).toMatchObject(expectedEvents));
}

test('blocks that are added offline reach the server', async () => {
  const { connectivity } = await openPlanner();
  await act(() => connectivity.setOnline(false));

  await pressButton('Add 1 block to my calendar');
  await screen.findByText('Your week is planned');
  await act(() => connectivity.setOnline(true));

  await expectStoredEvents([
    { taskId: team.task.taskId, start: '2027-08-11T07:00:00.000Z', end: '2027-08-11T11:00:00.000Z' },
  ]);
});

test('another member never downloads a block', async () => {
  await team.owner.createEvent({ taskId: team.task.taskId });

  const memberData = await team.member.downloadData();

  expect(memberData.events.listAll()).toEqual([]);
});

test('Undo removes every added block', async () => {
  await team.owner.applyMutations({ type: 'updateTask', args: { ...team.task, estimateMinutes: 600 } });
  await openPlanner();
  await pressButton('Add 2 blocks to my calendar');

  await pressButton('Undo');

  expect(
    screen.getByRole('checkbox', { name: 'Send draft, Today 14:00 – 16:00, Tomorrow 9:00 – 17:00' }),
  ).toBeChecked();
});

test('an unchecked suggestion is not added', async () => {
  await team.owner.createTask(team.boardId, { title: 'Price list', assigneeId: team.owner.id, estimateMinutes: 30 });
  await openPlanner();

  await pressControl('checkbox', /^Send draft/);
  await pressButton('Add 1 block to my calendar');

  await expectStoredEvents([{ title: 'Price list' }]);
});

test('an excluded day is still excluded after a restart', async () => {
  const services = await openPlanner();
  await pressControl('checkbox', /^Wednesday/);

  await screen.unmount();
  await openPlanner(services);

  expect(screen.getByRole('checkbox', { name: 'Wednesday, left out' })).not.toBeChecked();
});

test('"Didn’t get to it" plans the time of a past block again', async () => {
  await team.owner.createEvent({
    taskId: team.task.taskId,
    start: '2027-08-09T07:00:00.000Z',
    end: '2027-08-09T11:00:00.000Z',
  });
  await openPlanner();

  await pressButton('Didn’t get to it, Send draft, Yesterday 9:00 – 13:00');

  expect(screen.getByRole('checkbox', { name: 'Send draft, Tomorrow 9:00 – 13:00' })).toBeChecked();
});

test('an estimate chip turns a task into a suggestion', async () => {
  await team.owner.createTask(team.boardId, { title: 'Price list', assigneeId: team.owner.id });
  await openPlanner();

  await pressButton('Estimate 2 h, Price list');

  expect(screen.getByRole('checkbox', { name: 'Price list, Today 14:00 – 16:00' })).toBeChecked();
});

test('the block of a completed task takes no time', async () => {
  const { taskId } = await team.owner.createTask(team.boardId, { assigneeId: team.owner.id, status: 'done' });
  await team.owner.createEvent({ taskId, start: '2027-08-11T07:00:00.000Z', end: '2027-08-11T15:00:00.000Z' });

  await openPlanner();

  expect(screen.getByText('Everything fits')).toBeOnTheScreen();
});

test('a device calendar event takes time', async () => {
  const services = createDeviceWithWorkCalendar(team.owner);
  services.deviceCalendars.events = [
    buildSystemEvent({ calendarId: 'work', start: '2027-08-11T07:00:00.000Z', end: '2027-08-11T08:00:00.000Z' }),
  ];

  await openPlanner(services);

  expect(screen.getByRole('checkbox', { name: 'Send draft, Tomorrow 10:00 – 14:00' })).toBeChecked();
});

test('the banner on Home opens the shortfall of a task at risk', async () => {
  await createWednesdayEvent(team);
  await renderApp(createDevice(team.owner));

  await pressButton('Review 1 task at risk');

  expect(await screen.findByText('It needs 4 h and you have 3 h free before Wednesday 17:00.')).toBeOnTheScreen();
});

test('pull-to-refresh on Home counts a risk that a new device event causes', async () => {
  const { deviceCalendars } = await renderApp(createDeviceWithWorkCalendar(team.owner));
  const dueDay = await screen.findByRole('button', { name: 'Wednesday 11 August, 1 task' });
  deviceCalendars.events = [
    buildSystemEvent({ calendarId: 'work', start: '2027-08-11T07:00:00.000Z', end: '2027-08-11T15:00:00.000Z' }),
  ];

  await fireEvent(dueDay, 'refresh');

  expect(await screen.findByText('1 task at risk')).toBeOnTheScreen();
});

test('Home has no banner once no task has an estimate', async () => {
  await createWednesdayEvent(team);
  await renderApp(createDevice(team.owner));
  await screen.findByText('1 task at risk');

  await act(() => team.member.applyMutations({ type: 'updateTask', args: { ...team.task, estimateMinutes: null } }));

  await waitFor(() => expect(screen.queryByText('1 task at risk')).not.toBeOnTheScreen());
});

test('moving the deadline removes the risk', async () => {
  await createWednesdayEvent(team);
  await openPlanner();

  await pressButton('Move deadline, Send draft');
  await pressControl('radio', 'Next Monday');

  expect(screen.getByText('Everything fits')).toBeOnTheScreen();
});

test('Reassign on a risk card assigns the task to another member', async () => {
  await createWednesdayEvent(team);
  await openPlanner();

  await pressButton('Reassign, Send draft');
  await pressControl('radio', 'Jon O.');

  await expectMemberToSee(team, { assigneeId: team.member.id });
});

test('a risk card has no Reassign on a board with one member', async () => {
  await createWednesdayEvent(team);
  await team.member.applyMutations({ type: 'leaveBoard', args: { boardId: team.boardId } });

  await openPlanner();

  expect(screen.getByRole('button', { name: 'Move deadline, Send draft' })).toBeOnTheScreen();
  expect(screen.queryByText('Reassign')).toBeNull();
});

test('suggestions follow a change of working hours', async () => {
  await openPlanner();

  await pressButton('Working hours');
  await pressButton('End, 17:00');
  await pickDateOrTime('18:00');

  expect(screen.getByText('Today 14:00 – 18:00', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a custom estimate reaches another member', async () => {
  await openTeamTask(team);

  await pressButton('Estimate, 4 h');
  await pressControl('radio', 'Custom');
  await typeText('Minutes', '30');
  await pressButton('Save estimate');

  await expectMemberToSee(team, { estimateMinutes: 270 });
});

test('"Block time" adds the chosen slot to the task', async () => {
  await openTeamTask(team);

  await pressButton('Block time');
  await pressControl('radio', '1 h');
  await pressButton('Block Today 16:00 – 17:00');

  expect(await screen.findByRole('button', { name: 'Today 16:00 – 17:00, 1 h' })).toBeOnTheScreen();
});

test('"Block time" assigns an unassigned task to the user', async () => {
  await team.owner.applyMutations({ type: 'updateTask', args: { ...team.task, assigneeId: null } });
  await openTeamTask(team);

  await pressButton('Block time');
  await pressButton('Block Tomorrow 9:00 – 13:00');

  await expectMemberToSee(team, { assigneeId: team.owner.id });
});
