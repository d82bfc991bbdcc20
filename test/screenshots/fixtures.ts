import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test as e2eTest } from '../e2e/fixtures';
import { installFontScale, scaleText, setFontScale } from './largeText';
import { waitUntilSettled } from './waitUntilSettled';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LARGE_FONT_SCALE = 2;
/** Longer than the debounce of a search field. */
const STATE_IDLE_FRAME_COUNT = 20;
/** The only axe rules whose result depends on the theme. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** The last one is the viewport in which the scenes run. */
const VIEWPORTS = [
  { width: 1024, height: 768, insets: { top: 24, bottom: 20 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** A string outside a Text renders in a browser, but not on a phone. react-native-web gives each Text a `dir`. */
function findRawStrings(page: Page) {
  return page.locator('div:not([dir], [dir=auto] *)').evaluateAll(views =>
    views
      .flatMap(view => [...view.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .map(node => node.textContent),
  );
}

async function findSeriousViolations(page: Page, runOnly?: string[]) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

export const test = e2eTest.extend<{
  captureScreen(name: string): Promise<void>;
}>({
  /**
   * Saves the current screen in both themes and every viewport, and with large text. Fails on a raw
   * string or a serious axe finding.
   */
  captureScreen: async ({ page, context }, provide) => {
    await page.addInitScript(() =>
      window.localStorage.setItem(
        'instep/appearance',
        '{"version":1,"value":"system"}',
      ),
    );
    await installFontScale(context);
    const session = await context.newCDPSession(page);

    async function saveScreenshot(name: string, variant: string) {
      await waitUntilSettled(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${page.viewportSize()!.width}.${variant}.png`,
      });
    }

    async function captureTheme(name: string, colorScheme: 'light' | 'dark') {
      await page.emulateMedia({ colorScheme });
      for (const { insets, ...viewport } of VIEWPORTS) {
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize(viewport);
        await saveScreenshot(name, colorScheme);
      }
    }

    async function applyFontScale(fontScale: number) {
      await setFontScale(page, fontScale);
      await waitUntilSettled(page);
      await scaleText(page, fontScale);
    }

    await provide(async name => {
      await waitUntilSettled(page, STATE_IDLE_FRAME_COUNT);
      expect.soft(await findRawStrings(page), name).toEqual([]);
      await captureTheme(name, 'light');
      expect
        .soft(await findSeriousViolations(page, COLOR_RULES), `${name} (light)`)
        .toEqual([]);
      await captureTheme(name, 'dark');
      expect
        .soft(await findSeriousViolations(page), `${name} (dark)`)
        .toEqual([]);
      await applyFontScale(LARGE_FONT_SCALE);
      await saveScreenshot(name, 'large');
      await applyFontScale(1);
    });
  },
});
