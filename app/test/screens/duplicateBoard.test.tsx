import { screen } from '@testing-library/react-native';
import { createBoards } from '@weeklane/dev/testing/createBoards';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { pressButton, typeText } from '../support/actions';
import { openBoardSettings } from '../support/boardActions';
import { API_URL } from '../support/renderApp';

test('Duplicate opens the new board with the copied tasks', async () => {
  await openBoardSettings((await createTeam(API_URL)).member);
  await pressButton('Duplicate board');

  await typeText('New board name', 'Client B');
  await pressButton('Duplicate');

  expect(await screen.findByRole('heading', { name: 'Client B' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Send draft, .*Jon O\./ })).toBeOnTheScreen();
});

test('Duplicate is disabled without a name', async () => {
  await openBoardSettings((await createTeam(API_URL)).owner);
  await pressButton('Duplicate board');

  await typeText('New board name', ' ');

  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeDisabled();
});

test('Duplicate board opens the Paywall at the board limit', async () => {
  const { owner } = await createTeam(API_URL);
  await createBoards(owner, 2);
  await openBoardSettings(owner);

  await pressButton('Duplicate board');

  expect(await screen.findByText(/^You’re using all 3 boards on Free\./)).toBeOnTheScreen();
});
