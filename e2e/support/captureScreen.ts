import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { emulateFontScale } from './emulateFontScale';
import { expectAccessibleControls } from './expectAccessibleControls';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');

const VARIANTS = [
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark', fontScale: 1 },
  { name: '360-dark', width: 360, height: 640, colorScheme: 'dark', fontScale: 1 },
  { name: '360-light', width: 360, height: 640, colorScheme: 'light', fontScale: 1 },
  { name: '360-large', width: 360, height: 640, colorScheme: 'light', fontScale: 2 },
] as const;
const DEFAULT_VARIANT = { name: '390-light', width: 390, height: 844, colorScheme: 'light', fontScale: 1 } as const;

async function applyVariant(
  page: Page,
  { width, height, colorScheme, fontScale }: (typeof VARIANTS)[number] | typeof DEFAULT_VARIANT,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await emulateFontScale(page, fontScale);
}

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({ intervals: [100], timeout: 20_000 });
  return image;
}

/**
 * Writes screenshots/<screenName>.<variant>.png for each variant, and leaves the page in the default one.
 * It also checks the controls, because only the screenshot tests open every sheet and dialog.
 */
export async function captureScreen(page: Page, screenName: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await page.evaluate(() => document.fonts.ready);
  for (const variant of [DEFAULT_VARIANT, ...VARIANTS]) {
    await applyVariant(page, variant);
    await writeFile(join(OUTPUT_DIRECTORY, `${screenName}.${variant.name}.png`), await takeStableScreenshot(page));
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await expectAccessibleControls(page, screenName);
}
