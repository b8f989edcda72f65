import { act, screen, waitFor } from '@testing-library/react-native';
import { addComment } from '@weeklane/dev/testing/addComment';
import { createTeam, type TestTeam } from '@weeklane/dev/testing/createTeam';
import { listUnreadNotifications } from '@weeklane/domain';
import { pressButton, pressControl, typeText } from '../support/actions';
import { openBoard } from '../support/boardActions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';
import { openCard, openTeamTask } from '../support/taskActions';

let team: TestTeam;

beforeEach(async () => {
  team = await createTeam(API_URL);
});

async function expectMemberToSeeComments(expectedTexts: string[]): Promise<void> {
  await waitFor(async () => {
    const comments = (await team.member.downloadData()).comments.listAll();
    expect(comments.map((comment) => comment.text)).toEqual(expectedTexts);
  });
}

async function pressCommentOption(optionName: string): Promise<void> {
  await pressButton('Options for your comment');
  await pressButton(optionName);
}

test('a picked suggestion is stored as the member’s id', async () => {
  await openTeamTask(team);
  await typeText('Comment', 'Over to @jo');

  await pressButton('Mention Jon O.');
  await pressButton('Send comment');

  await expectMemberToSeeComments([`Over to <@${team.member.id}>`]);
});

test('a comment that is sent offline appears at once', async () => {
  const { connectivity } = await openTeamTask(team);
  await act(() => connectivity.setOnline(false));

  await typeText('Comment', 'Looks good');
  await pressButton('Send comment');

  expect(screen.getByText('Looks good')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
});

test('an unsent draft is still there when the task is opened again', async () => {
  await openTeamTask(team);
  await typeText('Comment', '@Jon O. could you');

  await pressButton('Back');
  await openCard('Send draft');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('@Jon O. could you');
});

test('the author edits a comment', async () => {
  await addComment(team.owner, team.task, 'Looks good');
  await openTeamTask(team);

  await pressCommentOption('Edit comment');
  await typeText('Comment', 'Looks great');
  await pressButton('Save comment');

  await expectMemberToSeeComments(['Looks great']);
});

test('cancelling an edit returns to the draft of the new comment', async () => {
  await addComment(team.owner, team.task, 'Looks good');
  await openTeamTask(team);
  await typeText('Comment', 'One more thing');
  await pressCommentOption('Edit comment');

  await pressButton('Cancel editing');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('One more thing');
});

test('the author deletes a comment after confirming', async () => {
  await addComment(team.owner, team.task, 'Looks good');
  await openTeamTask(team);

  await pressCommentOption('Delete comment');
  await pressButton('Delete');

  await expectMemberToSeeComments([]);
});

test('the comment of another member can only be copied', async () => {
  await addComment(team.member, team.task, 'Looks good');
  await openTeamTask(team);

  await pressButton('Options for the comment by Jon O.');

  expect(await screen.findByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete) comment$/ })).not.toBeOnTheScreen();
});

test('a card shows its comment count', async () => {
  await addComment(team.owner, team.task, 'Ready?');
  await addComment(team.member, team.task, 'Yes');

  await openBoard(team.owner);

  expect(await screen.findByRole('button', { name: /^Send draft, .*2 comments/ })).toBeOnTheScreen();
});

test('a link in a comment opens', async () => {
  await addComment(team.member, team.task, `<@${team.owner.id}> see example.com/draft`);
  const { sharingRecord } = await openTeamTask(team);

  await pressControl('link', 'example.com/draft');

  expect(sharingRecord.openedUrls).toEqual(['https://example.com/draft']);
});

test('the draft of a task that another member deletes can be copied from Unsent changes', async () => {
  const { sharingRecord } = await openTeamTask(team);
  await typeText('Comment', '@Jon O. wait');

  await act(() => team.member.applyMutations({ type: 'deleteTask', args: team.task }));
  await pressButton(/1 change/);
  await pressButton(/^Copy/);

  expect(sharingRecord.clipboardText).toBe('@Jon O. wait');
});

test('the inbox entry of a mention opens its comment, even one that would be collapsed', async () => {
  await addComment(team.owner, team.task, `<@${team.member.id}> ready?`);
  for (let index = 0; index < 10; index += 1) {
    await addComment(team.owner, team.task, `Note ${index}`);
  }
  await renderApp(createDevice(team.member));
  await pressButton('Inbox, 1 unread');

  await pressButton(/^Send draft, Mira K. mentioned you: “@Jon O. ready\?”/);

  expect(await screen.findByText('@Jon O. ready?')).toBeOnTheScreen();
});

test('opening a task marks all its notifications as read', async () => {
  await addComment(team.owner, team.task, `<@${team.member.id}> ready?`);
  await addComment(team.owner, team.task, `<@${team.member.id}> and now?`);
  await renderApp(createDevice(team.member));
  await pressButton('Inbox, 2 unread');

  await pressButton(/mentioned you: “@Jon O. ready\?”/);

  await waitFor(async () => expect(listUnreadNotifications(await team.member.downloadData())).toEqual([]));
});
