import {
  buildInstantProperty,
  buildTextProperty,
  serializeCalendar,
  type JcalComponent,
  type JcalProperty,
} from '../ical/serializeCalendar';
import type { FeedDeadline } from './feedQueries';

const FEED_NAME = 'Weeklane deadlines';
const REFRESH_INTERVAL = 'PT1H';

/** Each RFC 7986 property is followed by the older extension that Google, Apple and Outlook read. */
const FEED_PROPERTIES: JcalProperty[] = [
  ['name', {}, 'unknown', FEED_NAME],
  ['x-wr-calname', {}, 'unknown', FEED_NAME],
  ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
  ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
];

/** RFC 5545 requires at least one component, also in a feed without deadlines. */
const UTC_TIME_ZONE: JcalComponent = [
  'vtimezone',
  [['tzid', {}, 'text', 'UTC']],
  [
    [
      'standard',
      [
        ['dtstart', {}, 'date-time', '1970-01-01T00:00:00'],
        ['tzoffsetfrom', {}, 'utc-offset', '+00:00'],
        ['tzoffsetto', {}, 'utc-offset', '+00:00'],
      ],
      [],
    ],
  ],
];

function buildDeadlineComponent(deadline: FeedDeadline): JcalComponent {
  const properties: JcalProperty[] = [
    buildTextProperty('uid', `deadline-${deadline.taskId}@weeklane`),
    buildInstantProperty('dtstamp', deadline.updatedAt),
    buildInstantProperty('last-modified', deadline.updatedAt),
    buildInstantProperty('dtstart', deadline.dueAt),
    ['duration', {}, 'duration', 'PT0S'],
    buildTextProperty('summary', `${deadline.title} (${deadline.boardName})`),
    buildTextProperty('transp', 'TRANSPARENT'),
  ];
  if (deadline.description) {
    properties.push(buildTextProperty('description', deadline.description));
  }
  return ['vevent', properties, []];
}

/** Writes VEVENTs, because Google Calendar and Outlook ignore VTODOs in a subscription. */
export function serializeDeadlines(deadlines: FeedDeadline[]): string {
  return serializeCalendar(FEED_PROPERTIES, [UTC_TIME_ZONE, ...deadlines.map(buildDeadlineComponent)]);
}
