import { expect, type Page } from '@playwright/test';
import type { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp, openBoard } from './app';
import { findTouchPoint, TouchPointer } from './TouchPointer';
import { getCard } from './workspace';

const DRAG_STEP_DISTANCE = 10;

/** Loads the app and opens a task in the To Do column of the board "Client A". */
export async function openTask(page: Page, user: TestUser, title = 'Send draft'): Promise<void> {
  await openApp(page, user);
  await openBoard(page, 'Client A');
  await getCard(page, title).click();
  await expect(getField(page, 'Title')).toHaveValue(title);
}

/** Returns the touch that holds the item. Each step is awaited, or Chromium would coalesce them into one event. */
export async function dragChecklistItem(page: Page, text: string, distanceY: number): Promise<TouchPointer> {
  const handle = getButton(page, `Reorder ${text}`);
  const start = await findTouchPoint(handle);
  const pointer = await TouchPointer.pressOn(handle);
  for (let distance = DRAG_STEP_DISTANCE; distance <= Math.abs(distanceY); distance += DRAG_STEP_DISTANCE) {
    await pointer.moveTo({ y: start.y + Math.sign(distanceY) * distance });
  }
  return pointer;
}
