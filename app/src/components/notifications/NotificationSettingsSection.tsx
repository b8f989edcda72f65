import type { NotificationToggles } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { useData } from '../../hooks/data/useData';
import { useMutate } from '../../hooks/data/useMutate';
import { Skeleton } from '../feedback/Skeleton';
import { Section } from '../layout/Section';
import { RowGroup } from '../rows/RowGroup';
import type { RowContentProps } from '../rows/RowLayout';
import { SwitchRow } from '../rows/SwitchRow';
import { PermissionBanner } from './PermissionBanner';

interface ToggleRow extends RowContentProps {
  name: keyof NotificationToggles;
}

function listToggleRows(isEmailVerified: boolean): ToggleRow[] {
  return [
    {
      name: 'assigned',
      icon: 'account-arrow-left-outline',
      label: 'Assignments',
      detail: 'When a task is given to you',
    },
    { name: 'dueSoon', icon: 'clock-outline', label: 'Due soon', detail: 'A day before your task is due' },
    { name: 'statusChange', icon: 'swap-horizontal', label: 'Status changes', detail: 'When one of your tasks moves' },
    {
      name: 'comment',
      icon: 'comment-outline',
      label: 'Comments and mentions',
      detail: 'On your tasks, or with your name',
    },
    {
      name: 'eventReminder',
      icon: 'calendar-clock-outline',
      label: 'Event reminders',
      detail: 'Before an event starts',
    },
    {
      name: 'unreadEmail',
      icon: 'email-outline',
      label: 'Missed assignments and mentions',
      detail: isEmailVerified ? 'By e-mail, if unread for 10 minutes' : 'By e-mail, once you verify your address',
    },
  ];
}

export function NotificationSettingsSection(): ReactElement {
  const user = useCurrentUser();
  const prefs = useData((data) => data.notificationPrefs.get(user.id));
  const mutate = useMutate();

  return (
    <Section label="Notifications">
      <PermissionBanner />
      {prefs ? (
        <RowGroup>
          {listToggleRows(user.emailVerified).map(({ name, ...content }) => (
            <SwitchRow
              key={name}
              {...content}
              value={prefs[name]}
              onChange={(isEnabled) => mutate({ type: 'updateNotificationPrefs', args: { [name]: isEnabled } })}
            />
          ))}
        </RowGroup>
      ) : (
        <Skeleton />
      )}
    </Section>
  );
}
