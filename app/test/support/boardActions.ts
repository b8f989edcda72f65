import type { FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import type { TestUser } from '@weeklane/dev/testing/TestUser';
import { openTab, pressButton } from './actions';
import { createDevice, renderApp } from './renderApp';

/** Starts the app as `user` and opens the board "Client A". */
export async function openBoard(user: TestUser): Promise<FakeServices> {
  const device = await renderApp(createDevice(user));
  await openTab('Boards');
  await pressButton(/^Client A, .*open task/);
  return device;
}

export async function openBoardSettings(user: TestUser): Promise<FakeServices> {
  const device = await openBoard(user);
  await pressButton('Board settings');
  return device;
}
