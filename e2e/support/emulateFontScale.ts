import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Scales all text as the system font scale does on a device. react-native-web drops the two props that limit
 * scaling, so they are read from the Text or TextInput that rendered each element.
 */
export function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
      const fiber: unknown = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      let elementScale = scale;
      for (let ancestor = fiber as ReactFiber | null; ancestor; ancestor = ancestor.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier = scale } = ancestor.memoizedProps ?? {};
        elementScale = Math.min(elementScale, allowFontScaling ? maxFontSizeMultiplier : 1);
      }
      element.style.setProperty('text-size-adjust', `${elementScale * 100}%`);
    }
  }, fontScale);
}
