import { act, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import { TEST_PASSWORD } from '@weeklane/dev/seed/testLogins';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { addNewMembers, createTestInvite } from '@weeklane/dev/testing/invites';
import { createTestEmail, TestUser } from '@weeklane/dev/testing/TestUser';
import type { Board } from '@weeklane/domain';
import { listOpenInvites } from '../../src/services/api/inviteApi';
import { openTab, pressButton, pressControl, typeText } from '../support/actions';
import { openBoardSettings } from '../support/boardActions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

async function openInviteScreen(owner: TestUser): Promise<FakeServices> {
  const device = await openBoardSettings(owner);
  await pressButton('Invite people');
  return device;
}

async function joinAsNewUser(codeText: string): Promise<FakeServices> {
  const device = await renderApp(createDevice(await TestUser.signUp(API_URL)));
  await openTab('Boards');
  await pressButton('Enter code');
  await typeText('Invite code', codeText);
  await pressButton('Join board');
  return device;
}

async function expectServerBoards(user: TestUser, expectedBoards: Partial<Board>[]): Promise<void> {
  await waitFor(async () => expect((await user.downloadData()).boards.listAll()).toMatchObject(expectedBoards));
}

describe('joining', () => {
  test('a pasted link joins its board', async () => {
    const { code } = await createTestInvite(await createTeam(API_URL));

    await joinAsNewUser(`https://weeklane.example/join/${code}`);

    expect(await screen.findByText('You’re a member of “Client A”')).toBeOnTheScreen();
  });

  test('a new member is asked for notification permission', async () => {
    const { code } = await createTestInvite(await createTeam(API_URL));

    const device = await joinAsNewUser(code);

    await waitFor(() => expect(device.localNotifications.promptCount).toBe(1));
  });

  test('an unknown code shows an inline error', async () => {
    await joinAsNewUser('zzzz-zzzz');

    expect(await screen.findByText('Invite no longer valid')).toBeVisible();
  });

  test('a link opened while signed out survives a restart and a sign-up with another address', async () => {
    const { code } = await createTestInvite(await createTeam(API_URL), createTestEmail());
    const device = await renderApp(createDevice());
    await screen.findByRole('button', { name: 'Sign in' });
    await act(() => device.emitIncomingLink(`weeklane://join/${code}`));
    await screen.unmount();

    await renderApp(device);
    await pressButton('Create an account');
    await typeText('E-mail', createTestEmail());
    await typeText('Password', TEST_PASSWORD);
    await pressButton('Sign up');
    await pressButton('Skip for now');
    await pressButton('Get started');
    await pressButton('Join board');

    expect(await screen.findByText('You’re a member of “Client A”')).toBeOnTheScreen();
  });
});

describe('inviting', () => {
  test('the shared text holds the link and says that it works for one person', async () => {
    const device = await openInviteScreen((await createTeam(API_URL)).owner);
    await pressButton('Create invite');

    await pressButton('Share invite');

    expect(device.sharingRecord.sharedTexts).toEqual([
      expect.stringMatching(/example\/join\/\w{8}\s.*works for one person/s),
    ]);
  });

  test('after a rejected address the field keeps only the unsent ones', async () => {
    const team = await createTeam(API_URL);
    const rateLimitedEmail = createTestEmail();
    await Promise.all(Array.from({ length: 10 }, () => createTestInvite(team, rateLimitedEmail)));
    await openInviteScreen(team.owner);

    await typeText('E-mail addresses', `${createTestEmail()} ${rateLimitedEmail} lea@example.com`);
    await pressButton('Send invites');

    expect(await screen.findByDisplayValue(`${rateLimitedEmail}, lea@example.com`)).toBeVisible();
  });

  test('revoking removes the invite from the server', async () => {
    const team = await createTeam(API_URL);
    await createTestInvite(team);
    await openInviteScreen(team.owner);

    await pressButton(/^Revoke invite/);
    await pressButton('Revoke');

    await waitFor(async () => expect(await listOpenInvites(team.owner.api, team.boardId)).toEqual([]));
  });

  test('an invite for a full board opens the Paywall', async () => {
    const team = await createTeam(API_URL);
    await addNewMembers(team, ['Ada L.', 'Teo S.', 'Lea B.']);
    await openInviteScreen(team.owner);

    await pressButton('Create invite');

    expect(await screen.findByRole('heading', { name: 'Plans' })).toBeVisible();
  });
});

describe('Board settings', () => {
  test('a member receives the new name', async () => {
    const { owner, member } = await createTeam(API_URL);
    await openBoardSettings(owner);

    await pressButton('Rename Client A');
    await typeText('Board name', 'Client B');
    await pressButton('Save name');

    await expectServerBoards(member, [{ name: 'Client B' }]);
  });

  test('a member receives the new color', async () => {
    const { owner, member } = await createTeam(API_URL);
    await openBoardSettings(owner);

    await pressControl('radio', 'Teal');

    await expectServerBoards(member, [{ color: 'teal' }]);
  });

  test('a removed member loses the board', async () => {
    const { owner, member } = await createTeam(API_URL);
    await openBoardSettings(owner);

    await pressButton('Jon O., Member');
    await pressButton('Remove from board');
    await pressButton('Remove');

    await expectServerBoards(member, []);
  });

  test('the open screen of a removed member says why it closed', async () => {
    const { owner, member, boardId } = await createTeam(API_URL);
    await openBoardSettings(member);

    await act(() => owner.applyMutations({ type: 'removeMember', args: { boardId, userId: member.id } }));

    expect(await screen.findByText('This board is no longer available')).toBeVisible();
  });

  test('the owner can leave after a transfer', async () => {
    const { owner } = await createTeam(API_URL);
    await openBoardSettings(owner);
    await pressButton('Transfer ownership');
    await pressButton('Jon O.');
    await pressButton('Make owner');

    await pressButton('Leave board');
    await pressButton('Leave');

    await expectServerBoards(owner, []);
  });

  test('deletion is disabled until the name is typed', async () => {
    await openBoardSettings((await createTeam(API_URL)).owner);

    await pressButton('Delete board');

    expect(screen.getByRole('button', { name: 'Delete for everyone' })).toBeDisabled();
  });

  test('a confirmed deletion removes the board for every member', async () => {
    const { owner, member } = await createTeam(API_URL);
    await openBoardSettings(owner);

    await pressButton('Delete board');
    await typeText('Type the board’s name to confirm', 'client a');
    await pressButton('Delete for everyone');

    await expectServerBoards(member, []);
  });

  test('an archived board moves to the Archived list', async () => {
    await openBoardSettings((await createTeam(API_URL)).owner);

    await pressButton('Archive board');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Archived, 1');

    expect(await screen.findByRole('button', { name: 'Client A, 1 open task' })).toBeVisible();
  });
});
