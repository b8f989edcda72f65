import {
  listCurrentMembers,
  parseTaskEntry,
  type ParsedTaskEntry,
  type TaskPriority,
  type TextSpan,
} from '@weeklane/domain';
import { useSession } from '../../context/SessionContext';
import { useData } from '../data/useData';
import { useEntryContext } from './useEntryContext';

export interface TaskEntry {
  /** Arguments for `createTask`. A field that the text does not state is absent, so spread these over the defaults. */
  fields: { title: string; dueAt?: string; assigneeId?: string; priority?: TaskPriority };
  tokens: Omit<ParsedTaskEntry, 'title'>;
  ignoreSpans: (spans: TextSpan[]) => void;
}

/** Parses a due date, "@name" and "!priority" from `text`. Pass the result to TaskEntryChips. */
export function useTaskEntry(text: string, boardId: string): TaskEntry {
  const { userId } = useSession();
  const members = useData((data) => listCurrentMembers(data, boardId));
  const { context, ignoreSpans } = useEntryContext(text);
  const { title, ...tokens } = parseTaskEntry(text, { ...context, members, userId });
  const fields = {
    title,
    ...(tokens.dueAt && { dueAt: tokens.dueAt.value }),
    ...(tokens.assignee && { assigneeId: tokens.assignee.value.userId }),
    ...(tokens.priority && { priority: tokens.priority.value }),
  };
  return { fields, tokens, ignoreSpans };
}
