/**
 * Emulates a phone's font scale. react-native-web reports a constant `fontScale` and ignores
 * `maxFontSizeMultiplier`. `adjustsFontSizeToFit` is not emulated.
 */
import type { BrowserContext, Page } from '@playwright/test';

interface Fiber {
  return: Fiber;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
  type: unknown;
}

/** Makes Dimensions read the `fontScale` that `setFontScale` stores. */
export function patchFontScale(script: string) {
  return script.replaceAll(
    'fontScale:1,',
    'fontScale:globalThis.fontScale??1,',
  );
}

export async function installFontScale(context: BrowserContext) {
  await context.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const body = patchFontScale(await response.text());
    await route.fulfill({ response, body });
  });
}

/** Changes the layouts that depend on `fontScale`. Call `scaleText` after they have rendered. */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(value => {
    Object.assign(globalThis, { fontScale: value });
    window.visualViewport!.dispatchEvent(new Event('resize'));
  }, fontScale);
}

/** Scales each rendered Text and TextInput within the limit that its props set. */
export function scaleText(page: Page, fontScale: number) {
  return page.evaluate(scale => {
    function getMaxScale(element: Element): number {
      const [, hostFiber] = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )!;
      let fiber: Fiber = hostFiber.return;
      while (fiber && typeof fiber.type !== 'string') {
        const { allowFontScaling, maxFontSizeMultiplier } =
          fiber.memoizedProps ?? {};
        const maxScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
        if (maxScale) {
          return maxScale;
        }
        fiber = fiber.return;
      }
      const parentText = element.parentElement!.closest('[dir=auto]');
      return parentText ? getMaxScale(parentText) : Infinity;
    }

    // An animation overrides a style without changing what React has set.
    const ANIMATION_ID = 'fontScale';
    document
      .getAnimations()
      .filter(({ id }) => id === ANIMATION_ID)
      .forEach(animation => animation.cancel());
    if (scale === 1) {
      return;
    }
    // A nested Text inherits its size, so every size is read before any is set.
    const scaledTexts = Array.from(
      document.querySelectorAll('[dir=auto], [dir=auto] span'),
      element => {
        const style = getComputedStyle(element);
        const factor = Math.min(scale, getMaxScale(element));
        const scaleLength = (length: string) =>
          length.replace(/[\d.]+/, value => String(Number(value) * factor));
        return {
          element,
          fontSize: scaleLength(style.fontSize),
          lineHeight: scaleLength(style.lineHeight),
        };
      },
    );
    for (const { element, ...keyframe } of scaledTexts) {
      element.animate([keyframe], { id: ANIMATION_ID, fill: 'forwards' });
    }
  }, fontScale);
}
