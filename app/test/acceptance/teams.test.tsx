import { screen, waitFor } from '@testing-library/react-native';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { openTab, pressButton, pressControl, typeText } from '../support/actions';
import { openBoard, openBoardSettings } from '../support/boardActions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

test('Acceptance check 6: Invite', async () => {
  const [team, invitee] = await Promise.all([createTeam(API_URL), TestUser.signUp(API_URL, 'Ada L.')]);
  const ownerDevice = await openBoardSettings(team.owner);
  await pressButton('Invite people');
  await pressButton('Create invite');
  await pressButton('Copy code');
  await screen.unmount();

  await renderApp(createDevice(invitee));
  await openTab('Boards');
  await pressButton('Enter code');
  await typeText('Invite code', ownerDevice.sharingRecord.clipboardText);
  await pressButton('Join board');
  await screen.findByRole('button', { name: 'Board settings' });
  await screen.unmount();

  await openBoard(team.owner);
  await pressButton(/^Send draft, \w+ priority/);
  await pressButton(/^Assignee, /);
  await pressControl('radio', 'Ada L.');

  await waitFor(async () => {
    const response = await invitee.api.get('/dev/push', { params: { userId: invitee.id } });
    expect(response.data).toMatchObject([{ kind: 'assigned', taskId: team.task.taskId }]);
  });
});

test('Acceptance check 11: Owner leaving', async () => {
  const { owner } = await createTeam(API_URL);
  await openBoardSettings(owner);

  await pressButton('Leave board');

  expect(await screen.findByText(/Transfer ownership or delete the board first/)).toBeVisible();
});
