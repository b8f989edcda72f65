import { calculateScrollVelocity, clampValue, type ColumnList } from './dragGeometry';

/** Limits the jump after a dropped frame. */
const MAX_FRAME_DURATION_MS = 50;

/** Scrolls one list on every frame while the pointer is near its top or bottom. */
export class AutoScroller {
  private velocity = 0;
  private frameId: number | null = null;

  constructor(
    private readonly list: ColumnList,
    private readonly onScroll: () => void,
  ) {}

  setPointerY(pointerY: number): void {
    this.velocity = calculateScrollVelocity(pointerY, this.list.getViewportHeight());
    if (this.velocity === 0) {
      this.stop();
    } else if (this.frameId === null) {
      this.scheduleFrame(this.list.getScrollOffset());
    }
  }

  stop(): void {
    if (this.frameId !== null) {
      cancelAnimationFrame(this.frameId);
      this.frameId = null;
    }
  }

  /** `offset` is passed from frame to frame, because the list reports its own offset asynchronously. */
  private scheduleFrame(offset: number, previousTimeMs?: number): void {
    this.frameId = requestAnimationFrame((timeMs) => {
      const elapsedMs = Math.min(timeMs - (previousTimeMs ?? timeMs), MAX_FRAME_DURATION_MS);
      const maxOffset = this.list.getContentHeight() - this.list.getViewportHeight();
      const nextOffset = clampValue(offset + this.velocity * elapsedMs, 0, maxOffset);
      this.list.scrollToOffset(nextOffset);
      this.scheduleFrame(nextOffset, timeMs);
      this.onScroll();
    });
  }
}
