import type { Activity } from '@weeklane/domain';
import { expect, test } from 'vitest';
import { DateFormatter } from '../../services/formatting/DateFormatter';
import { describeActivity } from './describeActivity';

const formatter = new DateFormatter({
  timeZone: 'Europe/Berlin',
  today: '2027-01-12',
  uses24HourClock: true,
  isDayBeforeMonth: true,
});

test('a due date is absolute even when it is tomorrow', () => {
  const activity: Activity = {
    id: 'activity',
    boardId: 'board',
    taskId: 'task',
    actorId: 'actor',
    kind: 'due',
    fromValue: null,
    toValue: '2027-01-13T16:00:00.000Z',
    at: '2027-01-09T10:00:00.000Z',
  };

  const description = describeActivity(activity, { formatter, getMemberName: () => 'Mira K.' });

  expect(description).toBe('set the due date to 13 Jan, 17:00');
});
