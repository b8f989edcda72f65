import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import { TEST_PASSWORD } from '@weeklane/dev/seed/testLogins';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { waitForEmailCode } from '@weeklane/dev/testing/mailbox';
import { createTestEmail, TestUser } from '@weeklane/dev/testing/TestUser';
import { uploadAttachment } from '@weeklane/dev/testing/uploadAttachment';
import { requestAccountDeletion } from '../../src/services/api/accountApi';
import { confirmEmail, signInWithPassword } from '../../src/services/api/authApi';
import { openTab, pressButton, pressControl, typeText } from '../support/actions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';
import { openTeamTask } from '../support/taskActions';

const TEXT_FILE = { name: 'notes.txt', mimeType: 'text/plain', content: Buffer.from('hello') };

async function openSettingsOnDevice(device: FakeServices): Promise<FakeServices> {
  await renderApp(device);
  await openTab('Profile');
  await pressButton(/^Settings, /);
  await screen.findByRole('switch', { name: 'Assignments' });
  return device;
}

function openSettings(user: TestUser): Promise<FakeServices> {
  return openSettingsOnDevice(createDevice(user));
}

async function submitEmailChange(email: string, currentPassword: string): Promise<void> {
  const user = await TestUser.signUp(API_URL);
  await confirmEmail(user.api, { email: user.email, code: await waitForEmailCode(API_URL, user.email) });
  await openSettings(user);
  await pressButton(/^E-mail, /);
  await typeText('New e-mail', email);
  await typeText('Current password', currentPassword);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await typeText('6-digit code', await waitForEmailCode(API_URL, email));
}

async function transferBoardOffline(owner: TestUser): Promise<FakeServices> {
  const device = await openSettings(owner);
  await pressButton('Delete account');
  await pressButton('Transfer Client A');
  await act(() => device.connectivity.setOnline(false));
  await pressButton('Jon O.');
  await pressButton('Make owner');
  return device;
}

/** Confirms in the same tick as the reconnection, while the queue is still unsent. */
async function deleteAccountOnReconnect(device: FakeServices): Promise<void> {
  await pressButton('Delete my account');
  const confirmButton = await screen.findByRole('button', { name: 'Delete and sign out' });
  device.connectivity.setOnline(true);
  await fireEvent.press(confirmButton);
}

test('a saved name shows in Settings', async () => {
  await openSettings(await TestUser.signUp(API_URL));

  await pressButton('Name, Mira K.');
  await typeText('Name', 'Mira Kowalski');
  await pressButton('Save name');

  expect(await screen.findByRole('button', { name: 'Name, Mira Kowalski' })).toBeVisible();
});

test('a time zone that is picked by city shows in Settings', async () => {
  await openSettings(await TestUser.signUp(API_URL));

  await pressButton('Time zone, Berlin');
  await typeText('Search time zones', 'tokyo');
  await pressControl('radio', 'Tokyo');

  expect(await screen.findByRole('button', { name: 'Time zone, Tokyo' })).toBeVisible();
});

test('the chosen appearance survives a restart', async () => {
  const device = await openSettings(await TestUser.signUp(API_URL));
  await pressControl('radio', 'Dark');

  await screen.unmount();
  await openSettingsOnDevice(device);

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('verifying the address removes the row that asks for it', async () => {
  const user = await TestUser.signUp(API_URL);
  await openSettings(user);

  await pressButton('Verify e-mail, Not verified');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await typeText('6-digit code', await waitForEmailCode(API_URL, user.email, 1));

  await screen.findByRole('button', { name: /^E-mail, / });
  expect(screen.queryByText('Not verified')).toBeNull();
});

test('the code that is sent to a new address changes the address', async () => {
  const email = createTestEmail();

  await submitEmailChange(email, TEST_PASSWORD);

  expect(await screen.findByRole('button', { name: `E-mail, ${email}` })).toBeVisible();
});

test('a wrong password returns an address change to its filled form', async () => {
  const email = createTestEmail();

  await submitEmailChange(email, 'wrong password');

  expect(await screen.findByText('That isn’t your current password.')).toBeVisible();
  expect(screen.getByLabelText('New e-mail')).toHaveDisplayValue(email);
});

test('a changed password signs in', async () => {
  const user = await TestUser.signUp(API_URL);
  await openSettings(user);

  await pressButton('Password, Change');
  await typeText('Current password', TEST_PASSWORD);
  await typeText('New password', 'a brand new password');
  await pressButton('Save password');
  await screen.findByText('Your new password is saved.');

  const auth = await act(() => signInWithPassword(user.api, user.email, 'a brand new password'));
  expect(auth.user.id).toBe(user.id);
});

test('storage used counts the uploads of a member to an owned board', async () => {
  const { owner, member, task } = await createTeam(API_URL);
  await uploadAttachment(member, task, { content: Buffer.alloc(1_500_000) });

  await openSettings(owner);

  expect(await screen.findByText('1.5 MB of 100 MB')).toBeVisible();
});

test('"Export my data" shares a zip', async () => {
  const device = await openSettings(await TestUser.signUp(API_URL));

  await pressButton(/^Export my data/);

  await waitFor(() => expect(device.files.sharedFiles[0]?.content.toString()).toMatch(/^PK.*account\.json/s));
});

test('signing out warns about an unsent change', async () => {
  const device = await openSettings(await TestUser.signUp(API_URL));
  await act(() => device.connectivity.setOnline(false));
  await pressControl('switch', 'Assignments');

  await pressButton('Sign out');

  expect(await screen.findByText('1 change not sent yet')).toBeVisible();
});

test('signing out warns about a queued upload', async () => {
  const { connectivity, files } = await openTeamTask(await createTeam(API_URL));
  await act(() => connectivity.setOnline(false));
  files.queuePickedFile(TEXT_FILE);
  await pressButton('Add file');
  await screen.findByText(/Uploads when online/);
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Profile');
  await pressButton(/^Settings, /);

  await pressButton('Sign out');

  expect(await screen.findByText('1 file not uploaded yet')).toBeVisible();
});

test('signing out warns about a rejected change', async () => {
  const { owner, member } = await createTeam(API_URL);
  await requestAccountDeletion(member.api);
  const device = await transferBoardOffline(owner);
  await act(() => device.connectivity.setOnline(true));
  await pressButton('Back');

  await pressButton('Sign out');

  expect(
    await within(screen.getByLabelText('Sign out and lose your changes?')).findByText('1 change couldn’t be saved'),
  ).toBeVisible();
});

test('signing out leaves no data or file of the user on the device', async () => {
  const user = await TestUser.signUp(API_URL);
  const device = await openSettings(user);
  device.files.createFile(TEXT_FILE, user.id);

  await pressButton('Sign out');
  await fireEvent.press(within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Sign in' });

  await waitFor(() => expect(device.files.listUserFileUris(user.id)).toEqual([]));
  expect([...device.storage.values].join()).not.toContain(user.id);
});

test('a queued transfer reaches the server before the deletion request', async () => {
  const { owner, member, boardId } = await createTeam(API_URL);
  const device = await transferBoardOffline(owner);

  await deleteAccountOnReconnect(device);
  await screen.findByText(/^Your account will be erased on /);

  expect((await member.downloadData()).boards.get(boardId)).toMatchObject({ ownerId: member.id });
});

test('a rejected transfer stops the deletion request', async () => {
  const { owner, member } = await createTeam(API_URL);
  await requestAccountDeletion(member.api);
  const device = await transferBoardOffline(owner);

  await deleteAccountOnReconnect(device);

  expect(await screen.findByText(/^You still own a board/)).toBeVisible();
});

test('signing in during the 14 days offers to keep the account', async () => {
  const { api, email } = await TestUser.signUp(API_URL);
  await requestAccountDeletion(api);
  const user = await TestUser.signIn(API_URL, email);
  await renderApp(createDevice(user));

  await pressButton('Keep my account');
  await screen.findByText('Welcome back. Your account won’t be deleted.');

  expect((await act(() => user.downloadData())).users.get(user.id)).toMatchObject({ deletionRequestedAt: null });
});
