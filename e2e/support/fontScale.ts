import type { Page } from '@playwright/test';

interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/** Scales the text now on screen as a phone's text size setting does, which browsers lack. */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(requestedScale => {
    const animationId = 'font-scale';

    // react-native-web drops the two scaling props, so they are read from the React tree.
    function getMaxScale(fiber: Fiber | null | undefined): number {
      if (!fiber) {
        return Infinity;
      }
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      return allowFontScaling ? (maxFontSizeMultiplier ?? getMaxScale(fiber.return)) : 1;
    }

    function getScaledStyle(element: Element): Keyframe {
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const scale = Math.min(requestedScale, getMaxScale(fiber));
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      };
    }

    // A finished animation overrides a style without changing it, and survives a re-render.
    document
      .getAnimations()
      .filter(({ id }) => id === animationId)
      .forEach(animation => animation.cancel());
    [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')]
      .map(element => ({ element, style: getScaledStyle(element) }))
      .forEach(({ element, style }) =>
        element.animate([style], { id: animationId, fill: 'forwards' }),
      );
  }, fontScale);
}
