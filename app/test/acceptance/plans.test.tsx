import { act, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import { createBoards } from '@weeklane/dev/testing/createBoards';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { fetchSubscription } from '../../src/services/api/planApi';
import { createBillingServices } from '../../src/services/billing/createBillingServices';
import { openTab, pressButton, typeText } from '../support/actions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

async function openPaywall(device: FakeServices): Promise<void> {
  await renderApp(device);
  await openTab('Profile');
  await pressButton(/^Get Pro, /);
  await screen.findByRole('heading', { name: 'Plans' });
}

test('Acceptance check 7: Free limit', async () => {
  const user = await TestUser.signUp(API_URL);
  await createBoards(user, 3);
  await renderApp(createDevice(user));
  await openTab('Boards');
  await screen.findByText('Board 3');

  await pressButton('New board');

  expect(await screen.findByText(/^You’re using all 3 boards on Free\./)).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByText(/^3 boards/)).toBeOnTheScreen();
  expect((await user.downloadData()).boards.listAll()).toHaveLength(3);
});

test('a purchase activates Pro', async () => {
  const user = await TestUser.signUp(API_URL);
  await openPaywall(createDevice(user));

  await pressButton('Get Pro');

  expect(await screen.findByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Pro, current plan')).toBeOnTheScreen();
  expect(await fetchSubscription(user.api)).toMatchObject({ plan: 'pro' });
});

test('Retry creates a rejected board after a purchase', async () => {
  const user = await TestUser.signUp(API_URL);
  await createBoards(user, 2);
  const { connectivity } = await renderApp(createDevice(user));
  await openTab('Boards');
  await screen.findByText('Board 2');
  await act(() => connectivity.setOnline(false));
  await pressButton('New board');
  await typeText('Board name', 'Client D');
  await pressButton('Create board');
  await act(() => user.createBoard());
  await act(() => connectivity.setOnline(true));

  await pressButton('Get Pro');
  await screen.findByRole('heading', { name: 'Welcome to Pro' });
  await pressButton('1 change not saved');
  await screen.findByText('You have room for it now that you’re on Pro.');
  await pressButton('Retry');

  await waitFor(async () =>
    expect((await user.downloadData()).boards.listAll()).toContainEqual(expect.objectContaining({ name: 'Client D' })),
  );
});

test.each([
  ['purchase_cancelled', 'Purchase cancelled'],
  ['purchase_failed', 'We couldn’t finish your purchase'],
] as const)('errorCode=%s shows "%s"', async (errorCode, expectedText) => {
  const device = createDevice(await TestUser.signUp(API_URL));
  device.billing.errorCode = errorCode;
  await openPaywall(device);

  await pressButton('Get Pro');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('with the production billing service, Request Pro opens an e-mail to support', async () => {
  const device = { ...createDevice(await TestUser.signUp(API_URL)), ...createBillingServices() };
  await openPaywall(device);

  await pressButton('Get Pro');
  await pressButton('Request Pro');

  expect(device.sharingRecord.openedUrls).toEqual([expect.stringContaining('mailto:support@weeklane.example?')]);
});

test('a restore without a purchase reports that there is nothing to restore', async () => {
  await openPaywall(createDevice(await TestUser.signUp(API_URL)));

  await pressButton('Restore purchases');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('opening the Paywall submits a purchase that the server has not received', async () => {
  const device = createDevice(await TestUser.signUp(API_URL));
  device.billing.subscription = { plan: 'pro', proExpiresAt: '2999-06-15T12:00:00.000Z' };

  await openPaywall(device);

  expect(await screen.findByText('Pro plan until 15 Jun 2999')).toBeOnTheScreen();
});
