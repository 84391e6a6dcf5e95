import type { Page } from '@playwright/test';

/**
 * Emulates the phone's font size setting, which React Native for Web ignores. Like a phone, it
 * honours `allowFontScaling` and `maxFontSizeMultiplier`, which it reads from React's fiber tree.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    interface Fiber {
      return: Fiber | null;
      memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
    }
    const scaledElements = new WeakSet<Element>();

    function getScale(element: Element): number {
      const [, firstFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (let fiber = firstFiber as Fiber | null; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier)
          return Math.min(scale, fiber.memoizedProps.maxFontSizeMultiplier);
      }
      return scale;
    }

    function scaleNewElements(): void {
      for (const element of document.querySelectorAll<HTMLElement>(
        '[dir=auto], [dir=auto] span, input, textarea',
      )) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * getScale(element)}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * getScale(element)}px`;
      }
    }

    scaleNewElements();
    new MutationObserver(scaleNewElements).observe(document.body, { childList: true, subtree: true });
  }, fontScale);
}
