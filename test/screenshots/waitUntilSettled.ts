import type { Page } from '@playwright/test';

/** A screen that animates continuously is captured after this time. */
const SETTLE_TIMEOUT_MS = 450;

/** Waits until `frameCount` consecutive frames have had no DOM mutation and no running CSS animation. */
export function waitUntilSettled(page: Page, frameCount = 4) {
  return page.evaluate(
    async ([minIdleFrameCount, timeoutMs]) => {
      const deadlineMs = performance.now() + timeoutMs;
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => {
        idleFrameCount = 0;
      });
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      while (
        idleFrameCount < minIdleFrameCount &&
        performance.now() < deadlineMs
      ) {
        await new Promise(requestAnimationFrame);
        const isAnimating = document
          .getAnimations()
          .some(({ playState }) => playState === 'running');
        idleFrameCount = isAnimating ? 0 : idleFrameCount + 1;
      }
      observer.disconnect();
    },
    [frameCount, SETTLE_TIMEOUT_MS],
  );
}
