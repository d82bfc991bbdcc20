import { clickButton } from '../e2e/fixtures';
import { test } from './fixtures';

test('tempo', async ({ page, context, captureScreen }) => {
  await page.goto('/');
  await captureScreen('build-tempo');

  await page.getByRole('radio', { name: 'Bell' }).click();
  await captureScreen('build-bell');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Fade' }).click();
  await clickButton(page, 'About shapes');
  await clickButton(page, 'Generate');
  await captureScreen('build-offline');
});

test('run', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Run' }).click();
  await captureScreen('build-run');

  await clickButton(page, /Your stride/);
  await captureScreen('build-run-stride');
  await clickButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await page.getByLabel('Goal time').fill('1:45');
  await page.getByLabel('Goal time').blur();
  await clickButton(page, /Your stride/);
  await clickButton(page, /^Height/);
  await page.getByLabel('Centimetres').fill('1.80');
  await clickButton(page, 'Save');
  await captureScreen('build-run-errors');
});

test('golf methods', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Golf' }).click();
  await clickButton(page, 'Measure');
  await captureScreen('build-golf-methods');
});
