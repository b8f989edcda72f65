import { expect, test } from 'vitest';
import { ENTRY_CONTEXT } from '../../test/entryContext';
import { parseEventEntry } from './parseEventEntry';
import { parseTaskEntry } from './parseTaskEntry';

const MONTH_TITLES = [
  'Review March figures',
  'Call May',
  'Lunch with April',
  'Invoice for June',
  'March 2027 newsletter',
  'Print 10 March flyers',
  'Order 2 may be late',
  'Send March first draft',
  'March first draft',
  'Ask Jan about the Dec report',
  'Minutes of 3 May',
  'Launch 31 February',
];

const WEEKDAY_TITLES = [
  'Buy sun cream',
  'Sit in the sun',
  'Get some sun',
  'Essay on the sun',
  'SAT prep',
  'Book SAT',
  'Fix sat nav',
  'Sunday roast',
  'Black Friday campaign',
  'Plan Black Friday',
  'Export from monday.com',
  'Read Friday’s report',
  "Print tomorrow's agenda",
  'Notes from Monday',
  'Follow up last Tuesday',
  'Move the review to Thursday',
  'Water plants every Monday',
  'Opening hours mon-fri',
  'Holiday Monday to Friday',
  'Holiday mon - fri',
  'Call Thursday or Friday',
  'Conference 12-14 March',
  'Weekend plans',
  'Plan next week’s menu',
];

const NUMBER_TITLES = [
  'Fix v2.10',
  'Release 2.10',
  'Upgrade to 1.2.3',
  'Release 3.12.25',
  '1:1 with Jon',
  'Crop video 16:9',
  'Read John 3:16',
  'Set up 24/7 support',
  'Blog post 2/3',
  'Buy 1/2 pint of cream',
  'Read chapters 3-4',
  'Look at 3 options',
  'Sell at 2.50',
  'Book room 3a',
  'Budget 2027',
  'Q3 report',
  'Fix 404 page',
  'Call 020 7946 0958',
  'Swim 400m',
  '5 minute talk',
  'Table for 2',
  'Task 12',
];

const TIME_WORD_TITLES = [
  'Second draft',
  'Do it now',
  'Wait a second',
  'Take the minutes',
  'Morning run',
  'Film night',
  'Midnight release notes',
  'Summarise yesterday',
  'Year in review',
  'Goals for this year',
  'Day off',
  'Book the 3pm train',
  'Watch the Today programme',
  'All day breakfast',
  'Call Ada 3pm EST',
];

const SYMBOL_TITLES = [
  'E-mail jon@example.com',
  'Write to friday@example.com',
  'Reply to @unknown',
  'Upgrade @mira/tokens',
  'Ship it!',
  'Remove !important',
  'Aim high!',
  'Read https://example.com/2027/01/15/today',
];

const PLAIN_TITLES = [...MONTH_TITLES, ...WEEKDAY_TITLES, ...NUMBER_TITLES, ...TIME_WORD_TITLES, ...SYMBOL_TITLES];

test.each(PLAIN_TITLES)('"%s" stays the title of a task', (title) => {
  expect(parseTaskEntry(title, ENTRY_CONTEXT)).toEqual({ title });
});

test.each(PLAIN_TITLES)('"%s" stays the title of an event', (title) => {
  expect(parseEventEntry(title, ENTRY_CONTEXT)).toEqual({ title, spans: [] });
});
