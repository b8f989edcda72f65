import { act, screen } from '@testing-library/react-native';
import type { FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import { buildJpegHeader } from '@weeklane/dev/testing/buildJpegHeader';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openTab, pressButton } from '../support/actions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

async function openProfile(user: TestUser): Promise<FakeServices> {
  const device = await renderApp(createDevice(user));
  await openTab('Profile');
  return device;
}

async function addAvatar(device: FakeServices): Promise<void> {
  device.files.queuePickedFile({ name: 'Photo.jpg', mimeType: 'image/jpeg', content: buildJpegHeader(512, 512) });
  await pressButton('Add profile photo');
  await pressButton('Choose from library');
  await screen.findByText('Photo updated');
}

test('a task completed on a board that the user has left is counted', async () => {
  const { member, boardId, task } = await createTeam(API_URL);
  await member.applyMutations(
    { type: 'moveTask', args: { ...task, status: 'done' } },
    { type: 'leaveBoard', args: { boardId } },
  );

  await openProfile(member);

  expect(await screen.findByLabelText('All time, 1 completed')).toBeOnTheScreen();
});

test('selecting a team member lists only the shared boards', async () => {
  const { owner } = await createTeam(API_URL);
  await owner.createBoard({ name: 'Bookkeeping' });
  await openProfile(owner);

  await pressButton('Jon O., 1 board in common');

  expect(await screen.findByRole('button', { name: /, Member$/ })).toHaveAccessibleName('Client A, Member');
});

test('a picked photo becomes the avatar', async () => {
  const device = await openProfile(await TestUser.signUp(API_URL));

  await addAvatar(device);

  expect(await screen.findByRole('button', { name: 'Change profile photo' })).toBeOnTheScreen();
});

test('a horizontal swipe dismisses a toast', async () => {
  await addAvatar(await openProfile(await TestUser.signUp(API_URL)));

  await act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('toast-swipe'), [{ state: State.END, translationX: -100 }]),
  );

  expect(screen.queryByText('Photo updated')).toBeNull();
});

test('opening a sheet dismisses a toast', async () => {
  await addAvatar(await openProfile(await TestUser.signUp(API_URL)));

  await pressButton('Change profile photo');

  expect(screen.queryByText('Photo updated')).toBeNull();
});

test('the avatar is removed after a confirmation', async () => {
  await addAvatar(await openProfile(await TestUser.signUp(API_URL)));

  await pressButton('Change profile photo');
  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Add profile photo' })).toBeOnTheScreen();
});

test('a denied camera permission offers the system settings', async () => {
  const device = await openProfile(await TestUser.signUp(API_URL));
  device.files.isCameraDenied = true;

  await pressButton('Add profile photo');
  await pressButton('Take a photo');
  await pressButton('Open system settings');

  expect(device.sharingRecord.systemSettingsOpenCount).toBe(1);
});
