import { expect, test } from 'vitest';
import { DEFAULT_WORKING_HOURS, moveWorkingHoursStart } from './workingHours';

test.each([
  [600, 720],
  [720, 900],
  [1380, 1440],
])('moving the start of 540 to 720 to startMinute=%i gives endMinute=%i', (startMinute, expectedEndMinute) => {
  const workingHours = { ...DEFAULT_WORKING_HOURS, startMinute: 540, endMinute: 720 };

  expect(moveWorkingHoursStart(workingHours, startMinute).endMinute).toBe(expectedEndMinute);
});
