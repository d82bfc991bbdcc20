import { clickButton, completeSignIn, openTab, signIn } from '../e2e/fixtures';
import { test } from './fixtures';

test('profile', async ({ page, backend, captureScreen }) => {
  await page.goto('/profile');
  await captureScreen('profile-signed-out');

  await clickButton(page, /Height/);
  await page.getByLabel('Centimetres').fill('18');
  await clickButton(page, 'Save');
  await captureScreen('profile-height');
  await clickButton(page, 'Close');
  await captureScreen('profile-height-unsaved');
  await clickButton(page, 'Discard');

  await clickButton(page, 'Sign in');
  await completeSignIn(page, backend, 'runner@example.com');
  await captureScreen('profile');

  await clickButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen('delete-account');
});

test('licences', async ({ page, captureScreen }) => {
  await page.goto('/profile');
  await clickButton(page, 'Licences');
  await page.getByRole('button', { name: /^FFmpeg/ }).waitFor();
  await captureScreen('licences');

  await clickButton(page, /^FFmpeg/);
  await captureScreen('licence');
});

test('expired sign-in', async ({ page, backend, captureScreen }) => {
  await signIn(page, backend);
  await clickButton(page, 'Generate');
  await page.evaluate(() => window.localStorage.removeItem('instep-tokens'));
  await clickButton(page, 'Save');
  await page.goto('/shelf');
  await page.getByText(/Your sign-in has expired/).waitFor();
  await captureScreen('shelf-expired');

  await openTab(page, 'Profile');
  await captureScreen('profile-expired');
});
