import type { Locator } from '@playwright/test';

/** Centers `target` now and after each resize, so that every variant of a screenshot shows it. The last call wins. */
export function keepInViewport(target: Locator): Promise<void> {
  return target.evaluate((element) => {
    const observer = new ResizeObserver(() => element.scrollIntoView({ block: 'center' }));
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      observer.observe(ancestor);
    }
    dispatchEvent(new Event('scrolltargetchange'));
    addEventListener('scrolltargetchange', () => observer.disconnect(), { once: true });
  });
}
