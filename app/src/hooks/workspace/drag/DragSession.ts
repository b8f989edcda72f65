import {
  canDragToStatus,
  findAdjacentStatus,
  previewMove,
  type BoardColumns,
  type ColumnDirection,
  type DropTarget,
  type Task,
  type TaskStatus,
} from '@weeklane/domain';
import { AutoScroller } from './AutoScroller';
import { clampValue, findDropSlot, findPagingEdge, type ColumnList, type Point } from './dragGeometry';

export const PAGING_DELAY_MS = 350;
export const SETTLE_DURATION_MS = 270;

/** A card that is lifted near an edge neither pages nor scrolls until it has moved this far along that axis. */
const MIN_EDGE_TRANSLATION = 20;

/** What React renders during a drag. The pointer's position is not part of it. */
export interface DragState {
  task: Task;
  /** The columns at the time of the lift, with `task` at `target`. Later data changes do not affect them. */
  columns: BoardColumns;
  target: DropTarget;
  /** The card's offset in the list's viewport at the time of the lift. */
  liftTop: number;
  cardHeight: number;
  /** The edge at which the paging timer is running. */
  pagingEdge: ColumnDirection | null;
  /** Set on release: the vertical translation at which the card covers its placeholder. */
  settleTranslationY: number | null;
}

interface DragOptions {
  task: Task;
  columns: BoardColumns;
  /** `x` is relative to the pager, and `y` to the list's viewport. */
  startPoint: Point;
  pagerWidth: number;
  getList: (status: TaskStatus) => ColumnList;
  /** Receives null when the card has settled. */
  onStateChange: (state: DragState | null) => void;
  onPage: (status: TaskStatus) => void;
  /** Not called when the card is dropped at its origin. */
  onDrop: (target: DropTarget) => void;
}

/** One drag from lift to release: tracks the drop target, and pages and scrolls at the edges. */
export class DragSession {
  private state: DragState;
  private readonly origin: DropTarget;
  private readonly originScrollOffset: number;
  private translationY = 0;
  private isPagingEnabled = false;
  private isScrollEnabled = false;
  private pointerEdge: ColumnDirection | null = null;
  private pagingTimer: ReturnType<typeof setTimeout> | undefined;
  private autoScroller: AutoScroller;

  constructor(private readonly options: DragOptions) {
    const { task, columns, getList } = options;
    const list = getList(task.status);
    this.origin = { status: task.status, index: columns[task.status].indexOf(task) };
    this.originScrollOffset = list.getScrollOffset();
    this.autoScroller = this.createAutoScroller(task.status);

    const { y, height } = list.getCardLayout(this.origin.index);
    this.state = {
      task,
      columns,
      target: this.origin,
      liftTop: y - this.originScrollOffset,
      cardHeight: height,
      pagingEdge: null,
      settleTranslationY: null,
    };
    options.onStateChange(this.state);
  }

  moveCard(translation: Point): void {
    const { startPoint, pagerWidth } = this.options;
    this.translationY = translation.y;
    this.isPagingEnabled ||= Math.abs(translation.x) >= MIN_EDGE_TRANSLATION;
    this.isScrollEnabled ||= Math.abs(translation.y) >= MIN_EDGE_TRANSLATION;

    this.updateTarget(this.state.target.status);
    if (this.isPagingEnabled) {
      this.setPointerEdge(findPagingEdge(startPoint.x + translation.x, pagerWidth));
    }
    if (this.isScrollEnabled) {
      this.autoScroller.setPointerY(startPoint.y + translation.y);
    }
  }

  /** A release over the adjacent column's edge drops the card there without waiting for the paging timer. */
  dropCard(): void {
    this.pageToEdge();
    const slotTop = this.updateTarget(this.state.target.status);
    const { target, liftTop } = this.state;
    this.settleCard(slotTop - liftTop);
    if (!isSameTarget(target, this.origin)) {
      this.options.onDrop(target);
    }
  }

  cancelDrag(): void {
    const { columns, getList, onPage } = this.options;
    if (this.state.target.status !== this.origin.status) {
      onPage(this.origin.status);
    }
    getList(this.origin.status).scrollToOffset(this.originScrollOffset);
    this.setState({ columns, target: this.origin });
    this.settleCard(0);
  }

  stopTimers(): void {
    clearTimeout(this.pagingTimer);
    this.autoScroller.stop();
  }

  private createAutoScroller(status: TaskStatus): AutoScroller {
    return new AutoScroller(this.options.getList(status), () => this.updateTarget(status));
  }

  /** Returns the top of the target's slot in the viewport. */
  private updateTarget(status: TaskStatus): number {
    const { task, liftTop, cardHeight } = this.state;
    const list = this.options.getList(status);
    const cardTop = clampValue(
      liftTop + this.translationY,
      Math.min(liftTop, 0),
      list.getViewportHeight() - cardHeight / 4,
    );
    const slot = findDropSlot(list, task.id, cardTop);
    const target = { status, index: slot.index };
    if (!isSameTarget(target, this.state.target)) {
      this.setState({ target, columns: previewMove(this.options.columns, task, target) });
    }
    return slot.top;
  }

  /** Entering an edge pages once. The pointer must leave the edge before it can page again. */
  private setPointerEdge(edge: ColumnDirection | null): void {
    if (edge === this.pointerEdge) {
      return;
    }
    this.pointerEdge = edge;
    clearTimeout(this.pagingTimer);
    const pagingEdge = this.findReachableStatus(edge) ? edge : null;
    if (pagingEdge) {
      this.pagingTimer = setTimeout(() => this.pageToEdge(), PAGING_DELAY_MS);
    }
    if (pagingEdge !== this.state.pagingEdge) {
      this.setState({ pagingEdge });
    }
  }

  private findReachableStatus(edge: ColumnDirection | null): TaskStatus | null {
    const status = edge && findAdjacentStatus(this.state.target.status, edge);
    return status && canDragToStatus(this.state.task, status) ? status : null;
  }

  private pageToEdge(): void {
    const status = this.findReachableStatus(this.state.pagingEdge);
    if (status) {
      this.autoScroller.stop();
      this.autoScroller = this.createAutoScroller(status);
      this.setState({ pagingEdge: null });
      this.updateTarget(status);
      this.options.onPage(status);
    }
  }

  private settleCard(settleTranslationY: number): void {
    this.stopTimers();
    this.setState({ settleTranslationY, pagingEdge: null });
    setTimeout(() => this.options.onStateChange(null), SETTLE_DURATION_MS);
  }

  private setState(changes: Partial<DragState>): void {
    this.state = { ...this.state, ...changes };
    this.options.onStateChange(this.state);
  }
}

function isSameTarget(left: DropTarget, right: DropTarget): boolean {
  return left.status === right.status && left.index === right.index;
}
