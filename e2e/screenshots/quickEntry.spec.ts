import { createTeam } from '../../dev/testing/createTeam';
import { addNewMembers } from '../../dev/testing/invites';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { getButton, getField, openApp, openBoard, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('event with a typed date', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await getButton(page, 'New event').click();

  await getField(page, 'Title').fill('Dentist tomorrow 3pm');
  await captureScreen(page, 'entry-event');

  await getField(page, 'Title').fill('Workshop on Wednesday, September 22 from 10:30am to 12:15pm');
  await captureScreen(page, 'entry-event-range');
});

test('task with typed fields', async ({ page }) => {
  const team = await createTeam(getTestApiUrl());
  await addNewMembers(team, ['Maximiliane Wolfeschlegelsteinhausen Jr.']);
  await openApp(page, team.owner);
  await openBoard(page, 'Client A');
  await getButton(page, 'Add task to To Do').click();
  await captureScreen(page, 'entry-task-empty');

  await getField(page, 'New task title').fill('Send invoice fri @jon !high');
  await captureScreen(page, 'entry-task');

  await getButton(page, 'Add task').click();
  await getField(page, 'New task title').fill('Renew the contract 28 Feb 2030 10:30am @max !urgent');
  await captureScreen(page, 'entry-task-long');
});
