import type { BoardColumns, TaskStatus } from '@weeklane/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildTask } from '../../../../../domain/test/builders';
import type { ColumnList } from './dragGeometry';
import { DragSession, PAGING_DELAY_MS, type DragState } from './DragSession';

const CARD_HEIGHT = 100;
const FRAME_DURATION_MS = 16;
const AT_ORIGIN = { x: 0, y: 0 };
const AT_LEFT_EDGE = { x: -190, y: 0 };
const AT_RIGHT_EDGE = { x: 190, y: 0 };
const AT_TOP = { x: 0, y: -150 };
const AT_BOTTOM = { x: 0, y: 350 };

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', (callback: (timeMs: number) => void) =>
    setTimeout(() => callback(Date.now()), FRAME_DURATION_MS),
  );
  vi.stubGlobal('cancelAnimationFrame', clearTimeout);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

/** Lifts the second of 20 cards in a pager that is 400 wide and 500 high. */
function startDrag(status: TaskStatus = 'todo', startX = 200) {
  const task = buildTask({ status });
  const tasks = Array.from({ length: 20 }, (_, index) => (index === 1 ? task : buildTask({ status })));
  const columns: BoardColumns = { todo: [], in_progress: [], review: [], done: [], [status]: tasks };
  const scrollOffsets = { todo: 0, in_progress: 0, review: 0, done: 0 };
  const states: (DragState | null)[] = [];
  const onPage = vi.fn();
  const onDrop = vi.fn();

  function getList(listStatus: TaskStatus): ColumnList {
    const listTasks = (states.at(-1)?.columns ?? columns)[listStatus];
    return {
      tasks: listTasks,
      getCardLayout: (index) => ({ y: index * CARD_HEIGHT, height: CARD_HEIGHT }),
      getViewportHeight: () => 500,
      getContentHeight: () => listTasks.length * CARD_HEIGHT,
      getScrollOffset: () => scrollOffsets[listStatus],
      scrollToOffset: (offset) => (scrollOffsets[listStatus] = offset),
    };
  }

  const session = new DragSession({
    task,
    columns,
    startPoint: { x: startX, y: 150 },
    pagerWidth: 400,
    getList,
    onStateChange: (state) => states.push(state),
    onPage,
    onDrop,
  });
  return { session, states, scrollOffsets, onPage, onDrop };
}

test('pointer movement changes the rendered state only when the drop index changes', () => {
  const { session, states } = startDrag();

  for (let y = 0; y <= 140; y += 1) {
    session.moveCard({ x: 0, y });
  }

  expect(states.map((state) => state?.target.index)).toEqual([1, 2]);
});

test('a drop at the origin moves nothing', () => {
  const { session, onDrop } = startDrag();

  session.moveCard({ x: 30, y: 30 });
  session.dropCard();

  expect(onDrop).not.toHaveBeenCalled();
});

test('a dropped card settles on its placeholder', () => {
  const { session, states } = startDrag();

  session.moveCard({ x: 0, y: 170 });
  session.dropCard();

  expect(states.at(-1)?.settleTranslationY).toBe(200);
});

test.each([
  ['todo', AT_RIGHT_EDGE, 'in_progress'],
  ['done', AT_LEFT_EDGE, 'review'],
] as const)('holding a card from %s at %j pages to %s and no further', (status, edge, expectedStatus) => {
  const { session, onPage } = startDrag(status);

  for (const translation of [edge, AT_ORIGIN, edge]) {
    session.moveCard(translation);
    vi.advanceTimersByTime(5 * PAGING_DELAY_MS);
  }

  expect(onPage.mock.calls).toEqual([[expectedStatus]]);
});

test('holding at the opposite edge pages back to the original column', () => {
  const { session, onPage } = startDrag('review');

  for (const translation of [AT_RIGHT_EDGE, AT_LEFT_EDGE]) {
    session.moveCard(translation);
    vi.advanceTimersByTime(5 * PAGING_DELAY_MS);
  }

  expect(onPage.mock.calls).toEqual([['done'], ['review']]);
});

test('leaving an edge before the delay does not page', () => {
  const { session, onPage } = startDrag();

  for (const translation of [AT_RIGHT_EDGE, AT_ORIGIN]) {
    session.moveCard(translation);
    vi.advanceTimersByTime(PAGING_DELAY_MS - 1);
  }

  expect(onPage).not.toHaveBeenCalled();
});

test('a card that is lifted at an edge does not page while it moves vertically', () => {
  const { session, onPage } = startDrag('todo', 360);

  session.moveCard({ x: 5, y: 100 });
  vi.advanceTimersByTime(PAGING_DELAY_MS);

  expect(onPage).not.toHaveBeenCalled();
});

test('holding at the bottom scrolls until the last index is the target', () => {
  const { session, onDrop } = startDrag();

  session.moveCard(AT_BOTTOM);
  vi.advanceTimersByTime(5000);
  session.dropCard();

  expect(onDrop).toHaveBeenCalledWith({ status: 'todo', index: 19 });
});

test('holding at the top scrolls back to the start', () => {
  const { session, scrollOffsets } = startDrag();
  scrollOffsets.todo = 800;

  session.moveCard(AT_TOP);
  vi.advanceTimersByTime(5000);

  expect(scrollOffsets.todo).toBe(0);
});

test('a cancelled drag returns to the original column and index', () => {
  const { session, states, onPage } = startDrag();
  session.moveCard(AT_RIGHT_EDGE);
  vi.advanceTimersByTime(PAGING_DELAY_MS);

  session.cancelDrag();

  expect(onPage).toHaveBeenLastCalledWith('todo');
  expect(states.at(-1)).toMatchObject({ target: { status: 'todo', index: 1 }, settleTranslationY: 0 });
});
