import { randomUUID } from 'node:crypto';
import {
  expect,
  test as baseTest,
  type FileChooser,
  type Page,
} from '@playwright/test';
import { startBackend, type Backend } from './startBackend';

export { expect };

/** Chromium logs the first for an HTTP error, and the second when the sortable grid cancels a move that `touch-action` already keeps from scrolling. */
const CHROMIUM_NOTICES =
  /^(?:Failed to load resource|Ignored attempt to cancel a touchmove event)/;

export const test = baseTest.extend<object, { backend: Backend }>({
  backend: [
    async ({ browserName: _browserName }, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ backend }, provide) => provide(backend.url),

  // An error in the page fails the test.
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    page.on('console', message => {
      // React reports an error that the error boundary caught to the console.
      if (
        message.type() === 'error' &&
        !CHROMIUM_NOTICES.test(message.text())
      ) {
        errors.push(new Error(message.text()));
      }
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Completes the open Sign-in screen with the emailed code, by default as a new user. */
export async function completeSignIn(
  page: Page,
  { mailbox }: Backend,
  email = `${randomUUID().slice(0, 8)}@example.com`,
) {
  const codeInput = page.getByLabel('Six-digit code');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await clickButton(page, 'Email me a code');
  await codeInput.waitFor();
  await codeInput.fill(mailbox.getLatestCode(email));
  await codeInput.waitFor({ state: 'detached' });
  return email;
}

/** Loads the app, signs in and ends on the Build tab. Returns the email address. */
export async function signIn(page: Page, backend: Backend, email?: string) {
  await page.goto('/sign-in');
  return completeSignIn(page, backend, email);
}

/** Presses the button that opens the file picker, and picks `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await chooser).setFiles(files);
}
