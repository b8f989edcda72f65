import { listInboxEntries, listUnreadNotifications, toLocalDate, type InboxEntry } from '@weeklane/domain';
import { useMemo } from 'react';
import { useSession } from '../../context/SessionContext';
import { useAccountTime, type AccountTime } from '../../context/TimeContext';
import { describeInboxEntry } from '../../services/notifications/notificationText';
import { useData } from '../data/useData';
import { useMutate } from '../data/useMutate';

export interface InboxItem extends InboxEntry {
  description: string;
  timeText: string;
  /** Set on the first item of each day. */
  dayHeading: string | null;
}

interface Inbox {
  items: InboxItem[];
  unreadCount: number;
  markRead: (entry: InboxEntry) => void;
  markAllRead: () => void;
}

function buildInboxItems(entries: InboxEntry[], accountTime: AccountTime): InboxItem[] {
  const { formatter, timeZone } = accountTime;
  const getEntryDate = (entry: InboxEntry): string => toLocalDate(entry.notification.createdAt, timeZone);
  return entries.map((entry, index) => {
    const date = getEntryDate(entry);
    const previousEntry = entries[index - 1];
    const isFirstOfDay = !previousEntry || getEntryDate(previousEntry) !== date;
    return {
      ...entry,
      description: describeInboxEntry(entry, accountTime),
      timeText: formatter.formatTime(entry.notification.createdAt),
      dayHeading: isFirstOfDay ? (formatter.findRelativeDayName(date) ?? formatter.formatLongDate(date)) : null,
    };
  });
}

export function useInbox(): Inbox {
  const { data } = useSession().engine.database;
  const accountTime = useAccountTime();
  const mutate = useMutate();
  const entries = useData(listInboxEntries);
  const items = useMemo(() => buildInboxItems(entries, accountTime), [entries, accountTime]);
  const unreadCount = entries.filter((entry) => entry.notification.readAt === null).length;

  function markRead({ notification }: InboxEntry): void {
    if (notification.readAt === null) {
      mutate({ type: 'markNotificationsRead', args: { notificationIds: [notification.id] } });
    }
  }

  function markAllRead(): void {
    const notificationIds = listUnreadNotifications(data).map((notification) => notification.id);
    mutate({ type: 'markNotificationsRead', args: { notificationIds } });
  }

  return { items, unreadCount, markRead, markAllRead };
}
