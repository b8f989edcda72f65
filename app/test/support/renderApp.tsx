import { render } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import { listSessionEntries } from '@weeklane/dev/testing/listSessionEntries';
import { getTestApiUrl } from '@weeklane/dev/testing/spawnTestServer';
import { TEST_TIME_ZONE } from '@weeklane/dev/testing/testTimeZone';
import type { TestUser } from '@weeklane/dev/testing/TestUser';
import { App } from '../../App';

export const API_URL = getTestApiUrl();

/** The services of a new device. With a `user` it is already signed in. */
export function createDevice(user?: TestUser): FakeServices {
  const services = createFakeServices(API_URL, user?.auth.user.timeZone ?? TEST_TIME_ZONE);
  for (const [key, value] of user ? listSessionEntries(user) : []) {
    services.storage.values.set(key, value);
  }
  return services;
}

/** Renders the whole app against the real server. Unmounting it and rendering the same device again is a restart. */
export async function renderApp(services: FakeServices): Promise<FakeServices> {
  await render(<App services={services} />);
  return services;
}
