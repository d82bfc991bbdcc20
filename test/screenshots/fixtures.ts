import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test as e2eTest } from '../e2e/fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_TIMEOUT_MS = 450;

/** The last one is the viewport in which the scenes run. */
const VIEWPORTS = [
  { width: 1024, height: 768, insets: { top: 24, bottom: 20 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** A string outside a Text renders in a browser, but not on a phone. react-native-web gives each Text a `dir`. */
function findRawStrings(page: Page) {
  return page.locator('#root div:not([dir], [dir=auto] *)').evaluateAll(views =>
    views
      .flatMap(view => [...view.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .map(node => node.textContent),
  );
}

export const test = e2eTest.extend<{
  captureScreen(name: string): Promise<void>;
}>({
  /** Saves the current screen in both themes and every viewport, and fails on a raw string or a serious axe finding. */
  captureScreen: async ({ page }, provide) => {
    await page.addInitScript(() =>
      window.localStorage.setItem(
        'instep/appearance',
        '{"version":1,"value":"system"}',
      ),
    );
    const session = await page.context().newCDPSession(page);
    await provide(async name => {
      expect.soft(await findRawStrings(page), name).toEqual([]);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        for (const { insets, ...viewport } of VIEWPORTS) {
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await page.setViewportSize(viewport);
          await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}.${colorScheme}.png`,
          });
        }
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        const findings = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(findings, `${name} (${colorScheme})`).toEqual([]);
      }
    });
  },
});
