import { isTaskOverdue, type AgendaItem } from '@weeklane/domain';
import type { ColorName } from '../../styles/theme';

const MAX_DOT_COUNT = 4;

export function getItemColor(item: AgendaItem, now: string): ColorName {
  if (item.kind !== 'deadline') {
    return item.occurrence.color;
  }
  return isTaskOverdue(item.deadline.task, now) ? 'danger' : item.deadline.board.color;
}

/** Overdue tasks come first, so that MAX_DOT_COUNT never hides them. */
export function listDotColors(items: readonly AgendaItem[], now: string): ColorName[] {
  return items
    .map((item) => getItemColor(item, now))
    .sort((left, right) => Number(right === 'danger') - Number(left === 'danger'))
    .slice(0, MAX_DOT_COUNT);
}
