import { act, screen } from '@testing-library/react-native';
import type { FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import { createBoards } from '@weeklane/dev/testing/createBoards';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { buildTrelloExport } from '@weeklane/dev/testing/trelloExports';
import { createFeed, getFeed } from '../../src/services/api/feedApi';
import { openTab, pressButton, pressControl } from '../support/actions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

const CALENDAR_TEXT = `BEGIN:VCALENDAR
VERSION:2.0
BEGIN:VEVENT
UID:dentist
SUMMARY:Dentist
DTSTART:20270112T140000Z
DTEND:20270112T150000Z
END:VEVENT
END:VCALENDAR
`;

let user: TestUser;
let device: FakeServices;

beforeEach(async () => {
  user = await TestUser.signUp(API_URL);
  device = createDevice(user);
});

async function openSettingsRow(rowName: RegExp): Promise<void> {
  await renderApp(device);
  await openTab('Profile');
  await pressButton(/^Settings, /);
  await pressButton(rowName);
}

function chooseFile(content: Buffer): Promise<void> {
  device.files.queuePickedFile({ name: 'export', mimeType: 'application/octet-stream', content });
  return pressButton('Choose file');
}

test('a Trello list is imported into the column that the user picks', async () => {
  await openSettingsRow(/^Import from Trello/);
  await chooseFile(buildTrelloExport());

  await pressButton('Ideas, To Do, 1 card');
  await pressControl('radio', 'Review');
  await pressButton('Import 1 card');
  await screen.findByText('“Website relaunch” is ready');

  expect((await user.downloadData()).tasks.listAll()).toMatchObject([{ title: 'Logo', status: 'review' }]);
});

test('the Trello summary opens the imported board', async () => {
  await openSettingsRow(/^Import from Trello/);
  await chooseFile(buildTrelloExport());
  await pressButton('Import 1 card');

  await pressButton('Open board');

  expect(await screen.findByText('Logo')).toBeOnTheScreen();
});

test('a rejected file shows the reason from the server', async () => {
  await openSettingsRow(/^Import from Trello/);

  await chooseFile(Buffer.from(CALENDAR_TEXT));

  expect(await screen.findByText(/^This is a calendar file \(\.ics\)\. Choose the JSON export/)).toBeOnTheScreen();
});

test('reaching the board limit after the preview opens the Paywall', async () => {
  await openSettingsRow(/^Import from Trello/);
  await chooseFile(buildTrelloExport());
  await screen.findByText('Website relaunch');
  await act(() => createBoards(user, 3));

  await pressButton('Import 1 card');

  expect(await screen.findByText(/all 3 boards/)).toBeOnTheScreen();
});

test('Choose file is disabled while offline', async () => {
  await openSettingsRow(/^Import a calendar/);

  await act(() => device.connectivity.setOnline(false));

  expect(await screen.findByRole('button', { name: 'Choose file', disabled: true })).toBeOnTheScreen();
});

test('a calendar import reports the number of events', async () => {
  await openSettingsRow(/^Import a calendar/);

  await chooseFile(Buffer.from(CALENDAR_TEXT));

  expect(await screen.findByText('1 event imported')).toBeOnTheScreen();
});

test('a new feed URL can be copied', async () => {
  await openSettingsRow(/^Calendar feed/);
  await pressButton('Create feed address');

  await pressButton('Copy address');
  await screen.findByText('Address copied');

  expect(await getFeed(user.api)).toEqual({ url: device.sharingRecord.clipboardText });
});

test('Share sends the new feed URL after a replacement', async () => {
  await createFeed(user.api);
  await openSettingsRow(/^Calendar feed/);
  await pressButton('Replace address');
  await pressButton('Replace');
  await screen.findByText('Address replaced');

  await pressButton('Share address');

  expect(device.sharingRecord.sharedTexts).toEqual([(await getFeed(user.api)).url]);
});

test('turning the feed off deletes its URL', async () => {
  await createFeed(user.api);
  await openSettingsRow(/^Calendar feed/);

  await pressButton('Turn off feed');
  await pressButton('Turn off');
  await screen.findByRole('button', { name: 'Create feed address' });

  expect(await getFeed(user.api)).toEqual({ url: null });
});
