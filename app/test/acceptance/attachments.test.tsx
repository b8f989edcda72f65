import { act, screen, waitFor } from '@testing-library/react-native';
import { createNetworkError } from '@weeklane/dev/testing/SimulatedDevice';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { uploadAttachment } from '@weeklane/dev/testing/uploadAttachment';
import { pressButton } from '../support/actions';
import { openBoard } from '../support/boardActions';
import { API_URL } from '../support/renderApp';
import { openCard } from '../support/taskActions';

const PDF_FILE = { name: 'brief.pdf', mimeType: 'application/pdf', content: Buffer.from('hello') };
const PHOTO_FILE = { name: 'sketch.jpg', mimeType: 'image/jpeg', content: Buffer.from('photo') };

/** Signs up a Free user and opens a task that has `attachedFiles`. */
async function openNewTask(attachedFiles: (typeof PDF_FILE)[] = []) {
  const user = await TestUser.signUp(API_URL);
  const task = await user.createTask(await user.createBoard());
  for (const file of attachedFiles) {
    await uploadAttachment(user, task, { ...file, fileName: file.name });
  }
  const { files, connectivity } = await openBoard(user);
  await openCard('Send draft');
  return { user, files, connectivity };
}

test('Acceptance check 10: Attachment size', async () => {
  const { files } = await openNewTask();
  const uploadFile = jest.spyOn(files, 'uploadFile');
  files.queuePickedFile({ ...PDF_FILE, content: Buffer.alloc(15_000_000) });

  await pressButton('Add file');

  expect(await screen.findByText(/^Files can be up to 10 MB on Free\. Get Pro/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Get Pro' })).toBeOnTheScreen();
  expect(uploadFile).not.toHaveBeenCalled();
});

test('a photo added offline uploads after reconnecting', async () => {
  const { files, connectivity } = await openNewTask();
  await act(() => connectivity.setOnline(false));
  files.queuePickedFile(PHOTO_FILE);
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByText('5 B · Uploads when online');

  await act(() => connectivity.setOnline(true));

  expect(await screen.findByRole('button', { name: 'Open sketch.jpg, 5 B, Mira K.' })).toBeOnTheScreen();
});

test('Retry sends a failed upload again', async () => {
  const { files } = await openNewTask();
  jest.spyOn(files, 'uploadFile').mockRejectedValueOnce(createNetworkError());
  files.queuePickedFile(PDF_FILE);
  await pressButton('Add file');

  await pressButton('Retry uploading brief.pdf');

  expect(await screen.findByRole('button', { name: /^Open brief\.pdf/ })).toBeOnTheScreen();
});

test('an upload shows its progress', async () => {
  const { files } = await openNewTask();
  jest.spyOn(files, 'uploadFile').mockImplementation(({ onProgress }) => new Promise(() => onProgress?.(0.64)));
  files.queuePickedFile(PDF_FILE);

  await pressButton('Add file');

  expect(await screen.findByRole('progressbar', { name: 'Uploading brief.pdf' })).toHaveAccessibilityValue({ now: 64 });
});

test('a denied camera permission offers the system settings', async () => {
  const { files } = await openNewTask();
  files.isCameraDenied = true;

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

test('a document opens through the system', async () => {
  const { files } = await openNewTask([PDF_FILE]);

  await pressButton(/^Open brief\.pdf/);

  await waitFor(() => expect(files.openedFiles).toEqual([PDF_FILE]));
});

test('the image viewer pages through images and skips other files', async () => {
  await openNewTask([PHOTO_FILE, PDF_FILE, { ...PHOTO_FILE, name: 'logo.jpg' }]);
  await pressButton(/^Open sketch\.jpg/);

  await pressButton('Next photo');

  expect(await screen.findByRole('img', { name: 'logo.jpg' })).toBeOnTheScreen();
});

test('a confirmed removal deletes the attachment on the server', async () => {
  const { user } = await openNewTask([PDF_FILE]);

  await pressButton('Remove brief.pdf');
  await pressButton('Remove file');

  await waitFor(async () => expect((await user.downloadData()).attachments.listAll()).toEqual([]));
});
