import type { HelpGuide } from '../imports/HelpCard';

const PASTE_STEP = 'Paste the address. Changes can take up to a day to show there.';

export const SUBSCRIPTION_GUIDES: HelpGuide[] = [
  {
    appName: 'Google',
    steps: ['In Google Calendar on a computer, choose + beside Other calendars, then From URL.', PASTE_STEP],
  },
  {
    appName: 'Apple',
    steps: ['In Calendar on an iPhone, tap Calendars, Add Calendar, then Add Subscription Calendar.', PASTE_STEP],
  },
  {
    appName: 'Outlook',
    steps: ['In Outlook on the web, choose Add calendar, then Subscribe from web.', PASTE_STEP],
  },
];
