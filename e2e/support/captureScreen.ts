import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');

/** The last variant is the default, so the page is left as it was. */
const VARIANTS = [
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 360, height: 640, colorScheme: 'dark' },
  { width: 360, height: 640, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'light' },
] as const;

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({ intervals: [100], timeout: 20_000 });
  return image;
}

/** Writes screenshots/<screenName>.<width>-<scheme>.png for each variant. */
export async function captureScreen(page: Page, screenName: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await page.evaluate(() => document.fonts.ready);
  for (const { width, height, colorScheme } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await writeFile(
      join(OUTPUT_DIRECTORY, `${screenName}.${width}-${colorScheme}.png`),
      await takeStableScreenshot(page),
    );
  }
}
