import { MAX_IMPORT_MEGABYTES } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { ScreenIntro } from '../layout/ScreenIntro';
import { FileStepLayout, type FileStepProps } from './FileStepLayout';
import type { HelpGuide } from './HelpCard';

const CHOOSE_ICS_STEP = `Send the .ics file to this phone and choose it here. It can be up to ${MAX_IMPORT_MEGABYTES} MB.`;

const GUIDES: HelpGuide[] = [
  {
    appName: 'Google',
    steps: [
      'On a computer, open Google Calendar’s Settings.',
      'Choose Import & export, then Export.',
      'Send the zip to this phone and choose it here. There’s no need to unpack it.',
    ],
  },
  {
    appName: 'Apple',
    steps: ['In Calendar on a Mac, select a calendar.', 'Choose File, Export, then Export.', CHOOSE_ICS_STEP],
  },
  {
    appName: 'Outlook',
    steps: [
      'In Outlook on the web, open Settings, Calendar, then Shared calendars.',
      'Publish your calendar with “Can view all details”, download its ICS link, then unpublish it.',
      CHOOSE_ICS_STEP,
    ],
  },
  {
    appName: 'Other',
    steps: [
      'Look for Export in your calendar app. In Thunderbird, right-click the calendar.',
      'Save it in the iCalendar format.',
      CHOOSE_ICS_STEP,
    ],
  },
];

export function CalendarFileStep(props: FileStepProps): ReactElement {
  return (
    <FileStepLayout {...props} guides={GUIDES}>
      <ScreenIntro
        icon="calendar-import"
        title="Bring your calendar along"
        message="Events keep their repeats, reminders and notes. Importing again adds no duplicates."
      />
    </FileStepLayout>
  );
}
