import { clickButton, completeSignIn } from '../e2e/fixtures';
import { test } from './fixtures';

test('profile', async ({ page, backend, captureScreen }) => {
  await page.goto('/profile');
  await captureScreen('profile-signed-out');

  await clickButton(page, 'Sign in');
  await completeSignIn(page, backend, 'runner@example.com');
  await captureScreen('profile');

  await clickButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen('delete-account');
});
