import type { TaskEntryContext } from '../src';
import { MEMBER_ID, NOW, OWNER_ID } from './builders';

/** Tuesday 12 January 2027, 10:00 in the account's time zone. */
export const ENTRY_CONTEXT: TaskEntryContext = {
  now: NOW,
  timeZone: 'Europe/Berlin',
  isDayBeforeMonth: true,
  ignoredPhrases: [],
  userId: OWNER_ID,
  members: [
    { userId: OWNER_ID, displayName: 'Mira K.' },
    { userId: MEMBER_ID, displayName: 'Jon O.' },
    { userId: 'jonas', displayName: 'Jonas Berg' },
    { userId: 'zoe', displayName: 'Zoë O’Neil' },
    { userId: 'samAdams', displayName: 'Sam Adams' },
    { userId: 'samLee', displayName: 'Sam Lee' },
  ],
};
