import { screen } from '@testing-library/react-native';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { openTab, pressButton, typeText } from '../support/actions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

test('Acceptance check 2: Create board', async () => {
  await renderApp(createDevice(await TestUser.signUp(API_URL)));
  await openTab('Boards');

  await pressButton('New board');
  await typeText('Board name', 'Client A');
  await pressButton('Create board');

  for (const columnName of ['To Do', 'In Progress', 'Review', 'Done']) {
    expect(await screen.findByRole('heading', { name: columnName })).toBeVisible();
    expect(screen.getByRole('radio', { name: `${columnName} 0` })).toBeVisible();
  }
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^Client A, 0 open tasks/ })).toBeVisible();
});
