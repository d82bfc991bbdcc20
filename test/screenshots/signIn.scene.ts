import { clickButton } from '../e2e/fixtures';
import { test } from './fixtures';

test('sign-in', async ({ page, backend, captureScreen }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: /Continue with/ }).waitFor();
  await captureScreen('sign-in');

  await page.getByRole('textbox', { name: 'Email' }).fill('runner@example.com');
  await clickButton(page, 'Email me a code');
  await page.getByLabel('Six-digit code').fill('481903');
  await page.getByText("That code isn't right").waitFor();
  await captureScreen('sign-in-refused');

  await page.setContent(backend.mailbox.messages.at(-1)!.html);
  await captureScreen('sign-in-email');
});
