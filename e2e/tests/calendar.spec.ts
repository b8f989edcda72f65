import { expect, type Locator, type Page } from '@playwright/test';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, openApp, openTab } from '../support/app';
import { test } from '../support/fixtures';

const SWIPE_STEP_COUNT = 10;

test.use({ viewport: { width: 360, height: 640 } });

/** August 2027 has six rows. Today is Wednesday the 11th, and each day of that week has four events. */
test.beforeEach(async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  for (const title of ['Trade fair', 'Office move', 'On call', 'School holidays']) {
    await user.createEvent({ title, allDay: true, start: '2027-08-09', end: '2027-08-15' });
  }
  await page.clock.install({ time: '2027-08-11T09:41:00+02:00' });
  await openApp(page, user);
  await expect(getButton(page, 'Wednesday 11 August, 4 events')).toBeVisible();
});

async function swipeFrom(element: Locator, distanceX: number, distanceY: number): Promise<void> {
  const { x, y } = await element.evaluate((node) => {
    const { left, top, width, height } = node.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });
  const devTools = await element.page().context().newCDPSession(element.page());
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const point = { x: x + (distanceX * step) / SWIPE_STEP_COUNT, y: y + (distanceY * step) / SWIPE_STEP_COUNT };
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function getEventRows(page: Page, dayNumber: number): Locator {
  return getButton(page, new RegExp(`Day ${dayNumber} of 7$`));
}

test('the list of the day is usable under a month of six rows', async ({ page }) => {
  const eventRows = getEventRows(page, 3);
  await expect(getButton(page, 'Tuesday 31 August')).toBeInViewport({ ratio: 1 });
  await expect(eventRows.first()).toBeInViewport({ ratio: 1 });

  await swipeFrom(eventRows.first(), 0, -330);

  await expect(eventRows.last()).toBeInViewport({ ratio: 1 });
});

test('a swipe to the left shows the next month', async ({ page }) => {
  await swipeFrom(getButton(page, 'Saturday 21 August'), -200, 0);

  await expect(getButton(page, 'September 2027')).toBeVisible();
});

test('Schedule opens at today', async ({ page }) => {
  await openTab(page, 'Schedule');

  await expect(getEventRows(page, 3)).toHaveCount(4);
  for (const eventRow of await getEventRows(page, 3).all()) {
    await expect(eventRow).toBeInViewport({ ratio: 1 });
  }
});

test('the week strip scrolls the timeline to the tapped day', async ({ page }) => {
  await openTab(page, 'Schedule');
  await expect(page.getByRole('heading', { name: 'Wednesday 11 August, today' })).toBeInViewport();

  await getButton(page, 'Saturday 14 August, 4 events').click();

  await expect(page.getByRole('heading', { name: 'Saturday 14 August' })).toBeInViewport();
});

test('the timeline keeps its scroll offset while another screen covers it', async ({ page }) => {
  await openTab(page, 'Schedule');

  await getEventRows(page, 3).first().click();
  await getButton(page, 'Close').click();

  await expect(getEventRows(page, 3).last()).toBeInViewport({ ratio: 1 });
});
