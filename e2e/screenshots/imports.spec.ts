import { expect, type Page } from '@playwright/test';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { buildTrelloComment, buildTrelloExport } from '../../dev/testing/trelloExports';
import { getButton, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LIST_NAMES = ['Backlog', 'Ideas for the spring campaign and the newsletter', 'Doing', 'Client review', 'Shipped'];

const TRELLO_EXPORT = buildTrelloExport({
  lists: LIST_NAMES.map((name) => ({ name })),
  cards: [
    { desc: 'Two sizes, light and dark.', labels: [{ name: 'Design' }], idMembers: ['member1'] },
    { name: 'Rewrite the pricing page so that it answers every question. '.repeat(3) },
    { closed: true },
    ...Array.from({ length: 22 }, (_, index) => ({ name: `Page ${index + 1}`, idList: `list${(index % 5) + 1}` })),
  ],
  checklists: [{ checkItems: [{ name: 'SVG', state: 'complete' }, { name: 'PNG' }] }],
  actions: [buildTrelloComment('The second draft is the one.')],
});

function buildCalendarFile(startValues: string[]): Buffer {
  const events = startValues.map((start) => `BEGIN:VEVENT\nUID:${start}\nSUMMARY:Yoga\nDTSTART:${start}\nEND:VEVENT\n`);
  return Buffer.from(`BEGIN:VCALENDAR\nVERSION:2.0\n${events.join('')}END:VCALENDAR\n`);
}

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (await fileChooser).setFiles({ name: 'website-relaunch.json', mimeType: 'application/json', buffer });
}

async function captureWhenVisible(page: Page, text: string, screenName: string): Promise<void> {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, screenName);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, await TestUser.signUp(getTestApiUrl()));
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
});

test('Trello import', async ({ page }) => {
  await getButton(page, /^Import from Trello/).click();
  await captureScreen(page, 'import-trello');

  await chooseFile(page, Buffer.from('%PDF-1.7\n'));
  await captureWhenVisible(page, 'This is a PDF document', 'import-trello-wrong-file');

  await chooseFile(page, TRELLO_EXPORT);
  await captureWhenVisible(page, 'Where each list goes', 'import-trello-mapping');

  await getButton(page, /^Ideas for/).click();
  await captureWhenVisible(page, 'Column for', 'import-trello-column');
  await page.getByRole('radio', { name: 'Review' }).click();

  await getButton(page, 'Import 24 cards').click();
  await captureWhenVisible(page, 'What was imported', 'import-trello-summary');
});

test('import progress', async ({ page }) => {
  await page.route('**/imports/trello/preview', () => undefined);
  await getButton(page, /^Import from Trello/).click();
  await chooseFile(page, TRELLO_EXPORT);
  await captureWhenVisible(page, 'website-relaunch.json', 'import-progress');
});

test('calendar import', async ({ page, context }) => {
  await getButton(page, /^Import a calendar/).click();
  await captureScreen(page, 'import-calendar');

  await page.getByRole('radio', { name: 'Outlook' }).click();
  await captureScreen(page, 'import-calendar-outlook');

  await chooseFile(page, buildCalendarFile(['20270112T140000Z', '20270113T140000Z', 'invalid']));
  await captureWhenVisible(page, '2 events imported', 'import-calendar-summary');

  await getButton(page, 'Import another file').click();
  await chooseFile(page, buildCalendarFile([]));
  await captureWhenVisible(page, 'No events imported', 'import-calendar-empty');

  await getButton(page, 'Import another file').click();
  await context.setOffline(true);
  await captureWhenVisible(page, 'Connect to the internet', 'import-calendar-offline');
});

test('calendar feed while it loads', async ({ page }) => {
  await page.route('**/me/feed', () => undefined);
  await getButton(page, /^Calendar feed/).click();
  await captureScreen(page, 'feed-loading');
});

test('calendar feed', async ({ page, context }) => {
  await getButton(page, /^Calendar feed/).click();
  await captureWhenVisible(page, 'Create feed address', 'feed-off');

  await getButton(page, 'Create feed address').click();
  await captureWhenVisible(page, 'Your feed address', 'feed-on');

  await context.setOffline(true);
  await getButton(page, 'Replace address').click();
  await getButton(page, 'Replace').click();
  await captureWhenVisible(page, 'We can’t reach Weeklane', 'feed-replace-offline');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Calendar feed/).click();
  await captureWhenVisible(page, 'Your feed couldn’t be loaded', 'feed-offline');
});
