import { expect, test } from 'vitest';
import { parseAdminCommand } from './parseAdminCommand';

test('parseAdminCommand normalizes the e-mail address', () => {
  const command = parseAdminCommand(['set-plan', 'Mira@Example.com', 'pro']);

  expect(command).toEqual({ name: 'set-plan', email: 'mira@example.com', plan: 'pro' });
});

test.each([
  ['grant', 'Usage:'],
  ['reset-sync now', 'Usage:'],
  ['set-plan mira@example.com pro 2030-01-01 extra', 'Usage:'],
  ['set-plan mira@example.com', 'plan is missing'],
  ['set-plan mira pro', 'email=mira is invalid'],
  ['set-plan mira@example.com gold', 'plan=gold is invalid'],
  ['set-plan mira@example.com pro 2030-02-30', 'expiryDate=2030-02-30 is invalid'],
  ['set-plan mira@example.com free 2030-01-01', 'expiryDate=2030-01-01 requires plan=pro'],
])('parseAdminCommand rejects "%s"', (commandLine, expectedMessage) => {
  expect(() => parseAdminCommand(commandLine.split(' '))).toThrow(expectedMessage);
});
