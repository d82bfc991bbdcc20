import { clickButton, signIn } from '../e2e/fixtures';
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

test('sign-in with Apple and Google', async ({ page, captureScreen }) => {
  const providers = [
    { id: 'apple', name: 'Apple' },
    { id: 'google', name: 'Google' },
  ];
  await page.route('**/auth/providers', route =>
    route.fulfill({ json: { providers } }),
  );
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Continue with Apple' }).waitFor();
  await captureScreen('sign-in-providers');
});

test('sign-in before a deletion', async ({ page, backend, captureScreen }) => {
  await page.goto('/delete-account');
  await page.getByText('Which account?').waitFor();
  await captureScreen('delete-account-guest');

  await signIn(page, backend);
  await page.evaluate(() => window.localStorage.removeItem('instep-tokens'));
  await page.goto('/profile');
  await page.getByText('Your sign-in has expired').waitFor();
  await clickButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete account');
  await page.getByText('Using another account').waitFor();
  await captureScreen('sign-in-expired');
});
