import { FakeLocalNotifications } from '@weeklane/dev/app/notifications/FakeLocalNotifications';
import { expect, test } from 'vitest';
import { getPermissionStore } from './PermissionStore';

test.each([
  { permission: 'undetermined', expectedPromptCount: 1 },
  { permission: 'granted', expectedPromptCount: 0 },
  { permission: 'denied', expectedPromptCount: 0 },
] as const)(
  'requestPermission prompts $expectedPromptCount times when the permission is $permission',
  async ({ permission, expectedPromptCount }) => {
    const localNotifications = new FakeLocalNotifications(permission);

    await getPermissionStore(localNotifications).requestPermission();

    expect(localNotifications.promptCount).toBe(expectedPromptCount);
  },
);
