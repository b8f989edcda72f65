import { ERASURE_DELAY_DAYS, RESTORE_PERIOD_DAYS } from '@weeklane/domain';
import type { IconName } from '../styles/icons';

interface PrivacyTopic {
  label: string;
  facts: { icon: IconName; title: string; description: string }[];
}

/** Describes server/src/database/migrations. Update it when a migration stores a new kind of personal data. */
export const PRIVACY_TOPICS: PrivacyTopic[] = [
  {
    label: 'What we store',
    facts: [
      {
        icon: 'account-outline',
        title: 'Your account',
        description:
          'Your e-mail address, name, photo, time zone, plan and settings. Passwords and sign-in codes are stored only in a scrambled form.',
      },
      {
        icon: 'view-column-outline',
        title: 'Your work',
        description:
          'Events, boards, tasks, checklists, comments, files and notifications, who changed a task and when, and the addresses you invite. Our server can read these: they aren’t end-to-end encrypted.',
      },
      {
        icon: 'key-outline',
        title: 'Your sign-ins',
        description:
          'When and how each device signed in, and where to send its notifications. The server’s logs record IP addresses.',
      },
      {
        icon: 'cellphone',
        title: 'On this phone',
        description:
          'A copy of your data and the files you open, so that the app works offline. Signing out removes it.',
      },
      {
        icon: 'calendar-lock-outline',
        title: 'Your phone’s calendars',
        description: 'If you choose to show them, they’re read on this phone and never sent to us or anyone else.',
      },
    ],
  },
  {
    label: 'Who sees it',
    facts: [
      {
        icon: 'account-multiple-outline',
        title: 'People on your boards',
        description:
          'They see your name, your photo and everything on that board, your comments included. They don’t see your calendar.',
      },
      {
        icon: 'link-variant',
        title: 'Other people',
        description:
          'An invite you e-mail shows your name and the board’s. Anyone who is given the link to your photo can open it.',
      },
      {
        icon: 'calendar-export-outline',
        title: 'Your calendar feed',
        description:
          'It’s off until you turn it on. Anyone who has its secret address can then read your deadlines, with each task’s title, description and board, without signing in.',
      },
    ],
  },
  {
    label: 'How long we keep it',
    facts: [
      {
        icon: 'delete-clock-outline',
        title: 'What you delete',
        description: `Deleted tasks and events are erased after ${RESTORE_PERIOD_DAYS} days. Deleted boards and removed files are erased straight away.`,
      },
      {
        icon: 'account-remove-outline',
        title: 'A deleted account',
        description: `It’s erased ${ERASURE_DELAY_DAYS} days after you ask, with the boards you own. What you added to other boards, such as comments, stays there under “Deleted user”, which also replaces your name in @mentions.`,
      },
    ],
  },
];
