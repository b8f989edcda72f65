import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './app';
import { TouchPointer } from './TouchPointer';

export function getCard(page: Page, title: string): Locator {
  return getButton(page, new RegExp(`^${title}, \\w+ priority`));
}

/** Long-presses a card, and returns the touch that holds it. */
export async function liftCard(page: Page, title: string): Promise<TouchPointer> {
  const pointer = await TouchPointer.pressOn(getCard(page, title));
  await expect(page.getByTestId('drop-placeholder')).toBeVisible();
  return pointer;
}
