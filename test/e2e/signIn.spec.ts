import type { Page } from '@playwright/test';
import { clickButton, expect, openTab, signIn, test } from './fixtures';

/** Playwright's clock does not control the timeout of an XMLHttpRequest. A request without one still has none. */
function shortenRequestTimeouts(page: Page) {
  return page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      this.timeout /= 20;
      send.call(this, body);
    };
  });
}

test('a code sent over SMTP creates the account', async ({ page, backend }) => {
  const email = await signIn(page, backend);

  expect(
    await backend.database.selectFrom('users').select('email').execute(),
  ).toContainEqual({ email });
});

test('a third-party sign-in returns from its pop-up window', async ({
  page,
}) => {
  await page.goto('/sign-in');

  await clickButton(page, 'Continue with Test Login');

  await expect(page.getByRole('heading', { name: 'Build' })).toBeVisible();
});

test('a server that does not respond shows "Needs connection"', async ({
  page,
}) => {
  await page.route('**/auth/code', () => {});
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill('runner@example.com');
  await shortenRequestTimeouts(page);

  await clickButton(page, 'Email me a code');

  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('signing out in one tab signs the other tab out', async ({
  page,
  context,
  backend,
}) => {
  await signIn(page, backend);
  await openTab(page, 'Profile');
  const otherTab = await context.newPage();
  await otherTab.goto('/profile');

  await clickButton(otherTab, 'Sign out');

  await expect(page.getByText('Keep your tempo')).toBeVisible();
});
