import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { uploadAttachment } from '../../dev/testing/uploadAttachment';
import { getButton, openApp, openBoard } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { keepInViewport } from '../support/keepInViewport';

const IMAGE_CONTENT = readFileSync(join(import.meta.dirname, '../../app/assets/icon.png'));
const LONG_FILE_NAME = 'Budget for the spring campaign, with the changes from Monday’s call (final).csv';
const SLOW_UPLOAD_CONDITIONS = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 2000 };

async function openNewTask(page: Page) {
  const user = await TestUser.signUp(getTestApiUrl());
  const task = await user.createTask(await user.createBoard());
  await uploadAttachment(user, task, { fileName: 'App icon.png', mimeType: 'image/png', content: IMAGE_CONTENT });
  await uploadAttachment(user, task, { fileName: LONG_FILE_NAME, mimeType: 'text/csv', content: Buffer.alloc(48_200) });
  await openApp(page, user);
  await openBoard(page, 'Client A');
  await getButton(page, /^Send draft/).click();
  return { user, task };
}

async function pickFile(page: Page, buttonName: string, file: { name: string; mimeType: string; buffer: Buffer }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).click()]);
  await fileChooser.setFiles(file);
}

async function addPdf(page: Page, name: string, sizeBytes: number) {
  await pickFile(page, 'Add file', { name, mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes) });
  await keepInViewport(getButton(page, `Cancel uploading ${name}`));
}

test('upload states', async ({ page, context }) => {
  await openNewTask(page);
  await page.route(/\/attachments\?/, (route) => route.abort());
  await addPdf(page, 'Contract.pdf', 320_000);
  await expect(page.getByText('Upload failed')).toBeVisible();
  await expect(page.getByText(/^Couldn’t upload/)).toBeHidden();
  await captureScreen(page, 'attachments-failed');
  await page.unrouteAll();

  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', SLOW_UPLOAD_CONDITIONS);
  await addPdf(page, 'homepage-v2.pdf', 160_000);
  await addPdf(page, 'Pricing.pdf', 1_200_000);
  await keepInViewport(getButton(page, 'Cancel uploading homepage-v2.pdf'));
  await captureScreen(page, 'attachments-uploading');
});

test('attachment list', async ({ page, context }) => {
  const { user, task } = await openNewTask(page);
  await context.setOffline(true);
  await addPdf(page, 'Pricing.pdf', 1_200_000);
  await captureScreen(page, 'attachments-offline');

  await context.setOffline(false);
  await expect(getButton(page, /^Open Pricing/)).toBeVisible();
  await getButton(page, `Remove ${LONG_FILE_NAME}`).click();
  await captureScreen(page, 'attachments-remove');

  await getButton(page, 'Cancel').click();
  await user.applyMutations({ type: 'updateBoard', args: { boardId: task.boardId, archived: true } });
  await expect(getButton(page, 'Add file')).toBeHidden();
  await keepInViewport(getButton(page, /^Open Budget/));
  await captureScreen(page, 'attachments-archived');
});

test('image viewer', async ({ page, context }) => {
  const { user, task } = await openNewTask(page);
  await getButton(page, 'Add photo').click();
  await captureScreen(page, 'attachments-add-photo');

  await context.grantPermissions([]);
  await getButton(page, 'Take a photo').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'attachments-camera-denied');

  await getButton(page, 'Not now').click();
  await getButton(page, 'Add photo').click();
  await pickFile(page, 'Choose from library', { name: 'IMG_0042.png', mimeType: 'image/png', buffer: IMAGE_CONTENT });
  await getButton(page, /^Open IMG_0042\.jpg/).click();
  await captureScreen(page, 'attachments-viewer');

  await page.getByRole('img', { name: 'IMG_0042.jpg' }).dblclick({ delay: 30 });
  await captureScreen(page, 'attachments-viewer-zoomed');

  await uploadAttachment(user, task, { fileName: 'Scan.jpg', mimeType: 'image/jpeg' });
  await getButton(page, 'Next photo').click();
  await expect(page.getByText('This photo didn’t load')).toBeVisible();
  await captureScreen(page, 'attachments-viewer-failed');

  await user.applyMutations({ type: 'deleteTask', args: task });
  await expect(page.getByText('This photo is no longer available')).toBeVisible();
  await captureScreen(page, 'attachments-viewer-removed');
});
