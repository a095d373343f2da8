import type { Page } from '@playwright/test';

/** Scales all text as a phone does at 200% font size, up to each text's `maxFontSizeMultiplier`. */
export function emulateLargeText(page: Page) {
  return page.addInitScript(() => {
    const FONT_SCALE = 2;
    const scaledElements = new WeakSet();

    // react-native-web drops the prop, so read it from the nearest React component that has it.
    function getMaxFontScale(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined)
        fiber = fiber.return;
      return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
    }

    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], textarea, input')) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const scale = Math.min(FONT_SCALE, getMaxFontScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  });
}
