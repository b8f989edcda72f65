import type { CDPSession, Locator } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** The share of the distance at each move event. Like a finger, the pointer slows down near its destination. */
const MOVE_RATIOS = [0.3, 0.6, 0.8, 0.92, 0.98, 1];

/** Waits until `target` has stopped moving and can receive a touch, and returns its center. */
export async function findTouchPoint(target: Locator): Promise<Point> {
  await target.hover({ trial: true });
  return target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** One touch that stays down between calls. Playwright's own touchscreen can only tap. */
export class TouchPointer {
  private constructor(
    private readonly devTools: CDPSession,
    private point: Point,
  ) {}

  private static async create(target: Locator): Promise<TouchPointer> {
    const page = target.page();
    return new TouchPointer(await page.context().newCDPSession(page), await findTouchPoint(target));
  }

  static async pressOn(target: Locator): Promise<TouchPointer> {
    const pointer = await TouchPointer.create(target);
    await pointer.dispatchEvent('touchStart', [pointer.point]);
    return pointer;
  }

  /** Sends the start and the movement together, so that a slow machine cannot turn the swipe into a long press. */
  static async swipeFrom(target: Locator, destination: Partial<Point>): Promise<void> {
    const pointer = await TouchPointer.create(target);
    await Promise.all([pointer.dispatchEvent('touchStart', [pointer.point]), pointer.moveTo(destination)]);
    await pointer.release();
  }

  async moveTo({ x = this.point.x, y = this.point.y }: Partial<Point>): Promise<void> {
    const start = this.point;
    this.point = { x, y };
    for (const ratio of MOVE_RATIOS) {
      const point = { x: start.x + (x - start.x) * ratio, y: start.y + (y - start.y) * ratio };
      await this.dispatchEvent('touchMove', [point]);
    }
  }

  release(): Promise<void> {
    return this.dispatchEvent('touchEnd', []);
  }

  private async dispatchEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]): Promise<void> {
    await this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
