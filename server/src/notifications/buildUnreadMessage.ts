import { decodeMentions, toExcerpt } from '@weeklane/domain';
import type { MailMessage } from '../mail/Mailer';
import type { UnreadEmailItem } from './unreadEmailItems';

const MAX_SECTION_ITEMS = 20;
const MAX_EXCERPT_LENGTH = 300;

function formatItem({ taskTitle, boardName, actorName, commentText, mentionedMembers }: UnreadEmailItem): string {
  const line = `• ${taskTitle} (${boardName}), from ${actorName}`;
  if (commentText === null) {
    return line;
  }
  return `${line}\n  “${toExcerpt(decodeMentions(commentText, mentionedMembers), MAX_EXCERPT_LENGTH)}”`;
}

/** Returns no paragraphs when `items` is empty. */
function buildSection(heading: string, items: UnreadEmailItem[]): string[] {
  const lines = items.slice(0, MAX_SECTION_ITEMS).map(formatItem);
  if (items.length > lines.length) {
    lines.push(`…and ${items.length - lines.length} more`);
  }
  return items.length > 0 ? [heading, lines.join('\n')] : [];
}

function buildSubject(dueItem: UnreadEmailItem, assignmentCount: number, mentionCount: number): string {
  const itemCount = assignmentCount + mentionCount;
  if (itemCount === 1) {
    const action = dueItem.kind === 'mention' ? 'mentioned you in' : 'assigned you';
    return `${dueItem.actorName} ${action} “${dueItem.taskTitle}”`;
  }
  if (mentionCount === 0) {
    return `You have ${itemCount} new tasks in Weeklane`;
  }
  return `You have ${itemCount} new ${assignmentCount === 0 ? 'mentions' : 'notifications'} in Weeklane`;
}

/** `items` includes `dueItem`. A task that was assigned more than once is listed once. */
export function buildUnreadMessage(dueItem: UnreadEmailItem, items: UnreadEmailItem[]): MailMessage {
  const assignmentsByTaskId = new Map(
    items.filter((item) => item.kind === 'assigned').map((item) => [item.taskId, item]),
  );
  const mentions = items.filter((item) => item.kind === 'mention');
  return {
    to: dueItem.email,
    subject: buildSubject(dueItem, assignmentsByTaskId.size, mentions.length),
    text: [
      ...buildSection('Assigned to you in Weeklane:', [...assignmentsByTaskId.values()]),
      ...buildSection('You were mentioned in Weeklane:', mentions),
      'Open Weeklane and tap the bell to see more.',
      'To stop these e-mails, turn off “Missed assignments and mentions” in Settings.',
    ].join('\n\n'),
  };
}
