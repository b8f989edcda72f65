import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  /** A string for a DOM element. */
  type: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Sets the value for dev/app/browser/reportFontScale.ts, and resolves after the app has rendered with it. */
function setReportedFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(async (scale) => {
    document.documentElement.dataset.fontScale = String(scale);
    visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);
  }, fontScale);
}

/**
 * Scales all text as the system font scale does on a device. react-native-web drops the two props that limit
 * scaling, so they are read from the components between each element and its parent element.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await setReportedFontScale(page, fontScale);
  await page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
      const fiber: unknown = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      let elementScale = scale;
      let component = (fiber as ReactFiber | undefined)?.return;
      while (component && typeof component.type !== 'string') {
        const { allowFontScaling = true, maxFontSizeMultiplier = scale } = component.memoizedProps ?? {};
        elementScale = Math.min(elementScale, allowFontScaling ? maxFontSizeMultiplier : 1);
        component = component.return;
      }
      element.style.setProperty('text-size-adjust', `${elementScale * 100}%`);
    }
  }, fontScale);
}
